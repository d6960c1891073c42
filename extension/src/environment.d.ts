import 'wxt/vite-builder-env';

import type messages from '../public/_locales/en/messages.json';

// WXT generates these too, but only once it has run.
declare module 'wxt/browser' {
    interface WxtI18n {
        getMessage(name: keyof typeof messages, substitution?: string): string;
    }
}
