import { View } from 'react-native';
import type { GlossaryRow } from '@facing/contract/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/ui';

/** What the book says of a name: how often it occurs, the gender that it suggests, and a line with it. */
export function NameFacts({ row }: { row: GlossaryRow }): ReactElement {
    const { t } = useTranslation('glossary');
    const line = row.example || row.speakerHint;
    return (
        <View className="gap-2">
            <AppText variant="caption" colour="ink-faint">
                {t('mentions', { count: row.count })} · {t(`detected.${row.detectedGender}`)}
            </AppText>
            {!!line && (
                <View className="border-l-2 border-line pl-3">
                    <AppText variant="small" colour="ink-soft" numberOfLines={3} style={{ letterSpacing: 0 }}>
                        {line}
                    </AppText>
                </View>
            )}
        </View>
    );
}
