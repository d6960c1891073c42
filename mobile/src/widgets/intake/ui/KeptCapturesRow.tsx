import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/shared/ui';

import { useKeptCaptures } from '@/entities/inbox-entry';
import { useImporting } from '@/features/import-document';

/** Leads back to the captures that wait. With none, it takes no room. */
export function KeptCapturesRow(): ReactElement | null {
    const { t } = useTranslation('inbox');
    const captures = useKeptCaptures();
    if (captures.length === 0) return null;
    return (
        <View className="px-4 pb-4">
            <LinkRow icon="albums-outline" title={t('capture.kept', { count: captures.length })} onPress={() => useImporting.setState({ showsKept: true })} />
        </View>
    );
}
