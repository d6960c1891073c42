import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/shared/routes';
import { AppText, Glyph, SquareButton, Touchable } from '@/shared/ui';

interface TopBarProps {
    title: string;
    subtitle: string;
    actions: ReactNode;
    onChapters?: () => void;
    onOptions: () => void;
}

export function TopBar({ title, subtitle, actions, onChapters, onOptions }: TopBarProps): ReactElement {
    const { t } = useTranslation(['viewer', 'common']);
    const heading = (
        <>
            <View className="flex-row items-center gap-1">
                <AppText variant="strong" role="heading" numberOfLines={1} style={{ flexShrink: 1 }}>
                    {title}
                </AppText>
                {onChapters && <Glyph name="chevron-down" size={16} />}
            </View>
            <AppText variant="label" colour="ink-faint" numberOfLines={1}>
                {subtitle}
            </AppText>
        </>
    );
    return (
        <View className="flex-row items-center gap-2 p-2">
            <SquareButton icon="chevron-back" label={t('common:back')} onPress={goBack} />
            {onChapters ? (
                <Touchable aria-label={t('openChapters', { title, subtitle })} onPress={onChapters} className="flex-1 justify-center px-1">
                    {heading}
                </Touchable>
            ) : (
                <View className="flex-1 px-1">{heading}</View>
            )}
            {actions}
            <SquareButton icon="options-outline" label={t('options')} onPress={onOptions} />
        </View>
    );
}
