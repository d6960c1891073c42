import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { type Href, router, usePathname } from 'expo-router';

import { usePreferences } from '@/shared/preferences';
import { ROUTES } from '@/shared/routes';

import { useAbility } from '@/entities/entitlement';

import { runInbox } from '../model/run-inbox';
import { KeptCapturesSheet } from './KeptCapturesSheet';

/** Mounted once, beside the navigator: it takes in everything that arrives from outside. */
export function Inbox(): ReactElement {
    const pathname = usePathname();
    const onboarded = usePreferences(state => state.onboarded);
    const opensCaptures = useAbility('capture');

    const show = useEffectEvent((route: Href) => {
        // Results do not pile up, and Back from a capture that was just paid for does not return to Plans.
        if (pathname.startsWith(ROUTES.shortcutResult('')) || pathname === ROUTES.unlock) router.replace(route);
        else router.push(route);
    });
    // Entries wait for both, so a change in either is a reason to look again.
    useEffect(() => runInbox(route => show(route)), [onboarded, opensCaptures]);

    return <KeptCapturesSheet />;
}
