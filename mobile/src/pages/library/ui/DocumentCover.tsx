import { View } from 'react-native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { Glyph } from '@/shared/ui';

import { type LibraryDocument, useFileUri } from '@/entities/document';

export function DocumentCover({ document }: { document: LibraryDocument }): ReactElement {
    const uri = useFileUri(document.thumbnailPath).data;
    return (
        <View aria-hidden className="h-20 w-14 items-center justify-center overflow-hidden rounded border border-line bg-well">
            {uri ? (
                // No disk cache: it would keep a copy of a deleted document's cover.
                <Image
                    source={uri}
                    recyclingKey={document.id}
                    cachePolicy="none"
                    accessibilityLabel=""
                    contentFit="cover"
                    contentPosition="top"
                    style={{ width: '100%', height: '100%' }}
                />
            ) : (
                <Glyph name={document.layout === 'flowing' ? 'book-outline' : 'image-outline'} size={24} colour="ink-faint" />
            )}
        </View>
    );
}
