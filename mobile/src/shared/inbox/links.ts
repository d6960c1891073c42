import { knock } from './door';

/** The shortcut's and Safari's link, the share extension's, and the two systems' "Open with". */
const SIGNALS = [
    /^\w+:\/\/\/?inbox\/?$/,
    /^\w+:\/\/dataUrl=\w+(\?nonce=[\w-]+)?#(media|file|text|weburl)$/i,
    /^file:.*\/Documents\/Inbox\/[^/]+$/,
    /^content:/,
];
const MEANT_FOR_INBOX = /^(\w+:\/*(inbox|dataUrl)\b|file:|content:)/i;

/** A link only says that something has arrived: no part of it is ever used as a path. Null leaves the screen as it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
    if (!MEANT_FOR_INBOX.test(path)) return path;
    knock(SIGNALS.some(signal => signal.test(path)) ? undefined : { refusal: 'bad-link' });
    return initial ? '/' : null;
}
