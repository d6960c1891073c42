import { Platform, View } from 'react-native';
import type { ReactElement } from 'react';

import { usePage } from '@/entities/document';

import { useLettering, useWideFace } from '../model/lettering';
import type { PagePicture } from '../model/page-picture';
import { useStage } from '../model/stage';
import { Artwork } from './Artwork';
import { BlockTargets } from './BlockTargets';
import { Lettering } from './Lettering';

/** Phones keep each SVG as a bitmap, whose memory grows with the square of this. Browsers redraw it at any zoom. */
const MAX_SHARPNESS = Platform.OS === 'web' ? 1 : 2;

interface PageFaceProps {
    index: number;
    picture: PagePicture;
    width: number;
    height: number;
    translated: boolean;
}

/** One copy of a page: its artwork, the translations if it shows them, and a button for each block. */
export function PageFace({ translated, ...artwork }: PageFaceProps): ReactElement {
    const { index, picture, width } = artwork;
    const { document, zoom } = useStage();
    const page = usePage(document.id, index);
    const { own, carried } = useLettering(document, index, picture);
    const hasWideFace = useWideFace(document.targetLang);
    const scale = width / picture.width;
    const sharpness = Math.min(MAX_SHARPNESS, Math.ceil(zoom.settledScale));
    return (
        <>
            <Artwork {...artwork} />
            {translated && (
                <View key={String(hasWideFace)} className="absolute inset-0 overflow-hidden" style={{ pointerEvents: 'none' }} aria-hidden>
                    <Lettering blocks={carried} scale={scale} sharpness={sharpness} />
                    <Lettering blocks={own} scale={scale} sharpness={sharpness} />
                </View>
            )}
            {page && <BlockTargets page={page} set={translated ? own : null} scale={scale} />}
        </>
    );
}
