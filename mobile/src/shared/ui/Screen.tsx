import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '../routes';
import { AppText } from './AppText';
import { SquareButton } from './SquareButton';
import { TextPlace } from './text-size';

interface ScreenProps {
    /** Small capitals over the title. */
    label: string;
    title: string;
    children: ReactNode;
    /** Beside the title. */
    aside?: ReactNode;
    footer?: ReactNode;
    /** In the tab bar, which keeps clear of the home bar itself. Other screens get a back button. */
    place?: 'tab' | 'stack' | 'alone';
    /** The content brings its own list. */
    list?: boolean;
}

export function Screen({ label, title, children, aside, footer, place = 'stack', list }: ScreenProps): ReactElement {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    return (
        <View
            className="flex-1 bg-page"
            style={{ paddingTop: insets.top, paddingBottom: place === 'tab' ? 0 : insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
        >
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                <View className="w-full max-w-column flex-1 self-center">
                    <TextPlace place="frame">
                        <View className="flex-row items-center gap-3 p-4">
                            {place === 'stack' && <SquareButton icon="chevron-back" label={t('back')} onPress={goBack} />}
                            <View className="flex-1">
                                <AppText variant="label" colour="lime-ink" numberOfLines={1}>
                                    {label}
                                </AppText>
                                <AppText variant={place === 'stack' ? 'heading' : 'title'} role="heading">
                                    {title}
                                </AppText>
                            </View>
                            {aside}
                        </View>
                    </TextPlace>
                    {list ? (
                        <View className="flex-1">{children}</View>
                    ) : (
                        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-6 px-4 pb-6">
                            {children}
                        </ScrollView>
                    )}
                    <TextPlace place="frame">{footer && <View className="gap-2 border-t border-line p-4">{footer}</View>}</TextPlace>
                </View>
            </KeyboardAvoidingView>
        </View>
    );
}
