import { browser } from 'wxt/browser';

/** What the Safari target's handler does with a file in the app's inbox. `data` is base64. */
export type InboxMessage = { stem: string } & ({ action: 'append'; offset: number; data: string } | { action: 'finish' | 'discard' });

/** What the page's script cannot do by itself, and asks of the background. */
export type Request = { kind: 'screenshot' } | { kind: 'inbox'; message: InboxMessage };
export type Answer = { value: string } | { error: string };

export async function askBackground(request: Request): Promise<string> {
    const answer: Answer | undefined = await browser.runtime.sendMessage(request);
    if (!answer || 'error' in answer) throw new Error(answer?.error ?? 'The background did not answer.');
    return answer.value;
}
