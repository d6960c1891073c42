import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const ROWS = [0, 1, 2, 3];

export function LoadingRows(): ReactElement {
    const { t } = useTranslation();
    return (
        <View accessible role="progressbar" aria-label={t('loading')} className="gap-2 px-4">
            {ROWS.map(row => (
                <View key={row} className="flex-row gap-3 rounded border border-line bg-surface p-3">
                    <View className="h-20 w-14 bg-well" />
                    <View className="flex-1 gap-3 pt-1">
                        <View className="h-4 w-3/4 bg-well" />
                        <View className="h-3 w-1/2 bg-well" />
                    </View>
                </View>
            ))}
        </View>
    );
}
