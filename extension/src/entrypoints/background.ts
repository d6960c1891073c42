import { type Browser, browser } from 'wxt/browser';
import { defineBackground } from 'wxt/utils/define-background';

import type { Answer, InboxMessage, Request } from '../requests';
import { pause } from '../waiting';

/** Chromium allows two screenshots a second. */
const SCREENSHOT_INTERVAL_MS = 550;
/** Safari ignores this name: its messages go to the app that holds the extension. */
const NATIVE_APP = 'app.facingpage.translator';

let lastScreenshotAt = 0;

async function screenshotOf(tabId: number): Promise<string> {
    await pause(Math.max(0, lastScreenshotAt + SCREENSHOT_INTERVAL_MS - Date.now()));
    const { active, windowId } = await browser.tabs.get(tabId);
    if (!active) throw new Error('The tab is not in front.');
    lastScreenshotAt = Date.now();
    return browser.tabs.captureVisibleTab(windowId, { format: 'png' });
}

async function passToApp(message: InboxMessage): Promise<string> {
    const reply: { done?: boolean; error?: string } | undefined = await browser.runtime.sendNativeMessage(NATIVE_APP, message);
    if (!reply?.done) throw new Error(reply?.error ?? 'The app did not answer.');
    return '';
}

function answer(request: Request, tabId: number): Promise<Answer> {
    const work = request.kind === 'screenshot' ? screenshotOf(tabId) : passToApp(request.message);
    return work.then(
        value => ({ value }),
        error => ({ error: String(error) }),
    );
}

export default defineBackground({
    persistent: false,
    main() {
        const action = browser.action ?? browser.browserAction;

        async function startCapture({ id: tabId }: Browser.tabs.Tab): Promise<void> {
            if (tabId === undefined) return;
            try {
                await browser.scripting.executeScript({ target: { tabId }, files: ['/capture.js'] });
            } catch {
                // The browser's own pages take no script, so there is nowhere to show the panel.
                await action.setTitle({ tabId, title: browser.i18n.getMessage('closedPage') });
                await action.setBadgeText({ tabId, text: '!' });
            }
        }

        action.onClicked.addListener(startCapture);
        browser.runtime.onMessage.addListener((request: Request, { tab }, reply) => {
            if (tab?.id === undefined) return false;
            answer(request, tab.id).then(reply);
            return true;
        });
    },
});
