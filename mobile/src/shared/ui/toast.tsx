import type { ReactElement } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import { create } from 'zustand';

import { describeFault } from '../i18n';
import { METRICS } from '../theme';

const SHOWN_MS = 4_000;
const CLEAR_OF_BARS = 72;

const useToast = create<{ message: string | null }>(() => ({ message: null }));

export function toast(message: string): void {
    useToast.setState({ message });
}

/** For `.catch` on work that has no place of its own to show a failure. */
export function toastFault(error: unknown): void {
    toast(describeFault(error));
}

export function Toasts(): ReactElement | null {
    const message = useToast(state => state.message);
    if (message === null) return null;
    return (
        <Portal>
            <Snackbar
                key={message}
                visible
                duration={SHOWN_MS}
                onDismiss={() => useToast.setState({ message: null })}
                wrapperStyle={{ bottom: CLEAR_OF_BARS, maxWidth: METRICS.column, alignSelf: 'center', pointerEvents: 'none' }}
            >
                {message}
            </Snackbar>
        </Portal>
    );
}
