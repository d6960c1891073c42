import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { SquareButton } from './SquareButton';
import { TextPlace } from './text-size';

const TALLEST_SHARE = 0.88;

export interface SheetProps {
    open: boolean;
    title: string;
    onClose: () => void;
    children: ReactNode;
    /** Stays in view under the scrolling content. */
    footer?: ReactNode;
    /** The content brings its own list, and gets the sheet's full height. */
    list?: boolean;
}

/** A bottom sheet. Its content is mounted only while it is open, and outside the navigator: use `router`, not navigation hooks. */
export function Sheet({ open, title, onClose, children, footer, list }: SheetProps): ReactElement | null {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const tallest = (useWindowDimensions().height - insets.top) * TALLEST_SHARE;
    if (!open) return null;
    return (
        <Portal>
            <Modal
                visible
                onDismiss={onClose}
                overlayAccessibilityLabel={t('dismiss')}
                style={{ justifyContent: 'flex-end', marginBottom: 0 }}
                contentContainerStyle={{ flexShrink: 1 }}
            >
                <KeyboardAvoidingView behavior="padding" style={{ flexShrink: 1 }}>
                    <View
                        role="dialog"
                        aria-label={title}
                        className="w-full max-w-column shrink self-center border-t-2 border-lime bg-surface"
                        style={{ paddingBottom: insets.bottom, maxHeight: tallest, height: list ? tallest : undefined }}
                    >
                        <TextPlace place="frame">
                            <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
                                <AppText variant="heading" role="heading" numberOfLines={2} fill>
                                    {title}
                                </AppText>
                                <SquareButton icon="close" label={t('close')} onPress={onClose} borderless />
                            </View>
                        </TextPlace>
                        {list ? (
                            <View className="flex-1">{children}</View>
                        ) : (
                            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4">
                                {children}
                            </ScrollView>
                        )}
                        <TextPlace place="frame">{footer && <View className="gap-2 border-t border-line p-4">{footer}</View>}</TextPlace>
                    </View>
                </KeyboardAvoidingView>
            </Modal>
        </Portal>
    );
}
