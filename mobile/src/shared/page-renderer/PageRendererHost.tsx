import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import PageRendererView from './PageRendererView';
import { phoneDispatcher } from './phone-dispatcher';

/** Mounted once, at the root. It holds a hidden web view while PDF or DjVu pages are being read. */
export function PageRendererHost(): ReactElement | null {
    const viewKey = useSyncExternalStore(phoneDispatcher.subscribe, phoneDispatcher.viewKey);
    if (viewKey === null) return null;
    return (
        <View style={styles.hidden} pointerEvents="none" accessibilityElementsHidden importantForAccessibility="no-hide-descendants">
            <PageRendererView key={viewKey} {...phoneDispatcher.calls} />
        </View>
    );
}

// The system pauses a web view that has no size or is off the screen.
const styles = StyleSheet.create({ hidden: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0.01 } });
