import { router } from 'expo-router';

export const ROUTES = {
    library: '/',
    /** Plans over the screen whose lock opened it. */
    unlock: '/unlock',
    testSettings: '/test-settings',
    shortcutHelp: '/shortcut',
    shortcutLimit: '/screen/limit',
    shortcutResult: (documentId: string) => `/screen/${documentId}` as const,
    viewer: (documentId: string) => `/viewer/${documentId}` as const,
    book: (documentId: string) => `/book/${documentId}` as const,
    glossary: (documentId: string) => `/glossary/${documentId}` as const,
    review: (documentId: string) => `/review/${documentId}` as const,
} as const;

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace(ROUTES.library);
}

export function openPlans(): void {
    router.push(ROUTES.unlock);
}
