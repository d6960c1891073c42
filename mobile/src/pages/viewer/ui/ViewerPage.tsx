import { View } from 'react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GoneView } from '@/shared/ui';

import { useOpenedDocument } from '@/entities/document';

import { Viewer } from './Viewer';

export function ViewerPage(): ReactElement {
    const document = useOpenedDocument(useLocalSearchParams<{ id: string }>().id);
    if (document === null) return <GoneView />;
    return document ? <Viewer key={document.id} document={document} /> : <View className="flex-1 bg-well" />;
}
