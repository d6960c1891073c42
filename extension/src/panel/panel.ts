import { browser } from 'wxt/browser';

import { adoptStyle, loadFonts, STYLE } from './style';

export const PANEL_TAG = 'facing-page-capture';
const BRAND = 'Facing Page';
const BUSY = 'data-busy';

interface Action {
    label: string;
    run(): void;
}

interface Result {
    heading: string;
    hint: string;
    warnings?: string[];
    action: Action;
}

function element<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, className: string, ...children: (Node | string)[]): HTMLElementTagNameMap[Tag] {
    const made = Object.assign(document.createElement(tag), { className });
    made.append(...children);
    return made;
}

function button({ label, run }: Action, className = ''): HTMLButtonElement {
    const made = element('button', className, label);
    // The page's own scripts can reach the button too.
    made.addEventListener('click', event => event.isTrusted && run());
    return made;
}

/** The sheet at the foot of the page. A shadow root keeps the site's styles out of it. */
export class Panel {
    private readonly host = document.createElement(PANEL_TAG);
    private readonly sheet = element('section', '');
    private readonly heading = element('h2', '');
    private readonly progress = element('progress', '');

    static isBusy(): boolean {
        return document.querySelector(`${PANEL_TAG}[${BUSY}]`) !== null;
    }

    constructor() {
        document.querySelector(PANEL_TAG)?.remove();
        loadFonts();
        this.sheet.setAttribute('aria-label', browser.i18n.getMessage('name'));
        this.progress.setAttribute('aria-label', browser.i18n.getMessage('name'));
        const [root, style] = [this.host.attachShadow({ mode: 'open' }), element('style', '', STYLE)];
        root.append(style, this.sheet);
        document.documentElement.append(this.host);
        if (!style.sheet) adoptStyle(root);
    }

    get top(): number {
        return this.host.isConnected ? Math.min(this.sheet.getBoundingClientRect().top, innerHeight) : innerHeight;
    }

    showWork(heading: string, hint: string, cancel: () => void): void {
        this.host.toggleAttribute(BUSY, true);
        this.showProgress(heading, 0);
        const words = element('div', '', element('p', 'brand', BRAND), this.heading, element('p', '', hint));
        this.sheet.replaceChildren(element('div', 'row', words, button({ label: browser.i18n.getMessage('cancel'), run: cancel })), this.progress);
    }

    showProgress(heading: string, share: number): void {
        this.heading.textContent = heading;
        this.progress.value = share;
    }

    showResult({ heading, hint, warnings = [], action }: Result): void {
        this.host.toggleAttribute(BUSY, false);
        this.heading.textContent = heading;
        const words = element('div', '', this.heading, ...warnings.map(warning => element('p', 'warning', warning)), element('p', '', hint));
        words.setAttribute('role', 'alert');
        const close = button({ label: browser.i18n.getMessage('close'), run: () => this.remove() });
        this.sheet.replaceChildren(element('p', 'brand', BRAND), words, element('div', 'row choices', close, button(action, 'main')));
    }

    remove(): void {
        this.host.remove();
    }
}
