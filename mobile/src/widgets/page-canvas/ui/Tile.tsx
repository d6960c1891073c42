import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { placedAt } from '../lib/targets';
import type { TileProps } from '../model/types';

export function Tile({ uri, box, zoom }: TileProps): ReactElement {
    return <Image source={uri} contentFit="fill" cachePolicy="none" accessibilityLabel="" allowDownscaling={zoom === 1} style={placedAt(box)} />;
}
