import { View } from 'react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../routes';
import { EmptyView } from './EmptyView';

/** For a link to nothing, or to a document that was deleted. */
export function GoneView(): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="flex-1 bg-page">
            <EmptyView message={t('notFound')} action={{ label: t('toLibrary'), onPress: () => router.dismissTo(ROUTES.library) }} />
        </View>
    );
}
