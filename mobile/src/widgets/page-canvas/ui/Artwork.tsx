import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useQuery } from '@tanstack/react-query';

import { files } from '@/shared/device';
import { PdfOriginalPage, SHOWS_NATIVE_PDF } from '@/shared/page-renderer';

import { type LibraryDocument, storedFileOf } from '@/entities/document';

import type { PagePicture } from '../model/page-picture';
import { useStage } from '../model/stage';
import { Tile } from './Tile';

/** Tiles overlap by this much, so that no seam shows between them. */
const SEAM = 0.5;

interface ArtworkProps {
    index: number;
    picture: PagePicture;
    width: number;
    height: number;
}

async function locatePdf(document: LibraryDocument): Promise<{ uri: string; password?: string }> {
    const { paths, password } = await storedFileOf(document);
    return { uri: await files.uri(paths[0]), password };
}

/** Lies over the tiles, which show again if the system cannot draw the page. */
function SystemPdfPage({ index, width, height }: ArtworkProps): ReactElement | null {
    const { document } = useStage();
    const [failed, setFailed] = useState(false);
    const { data } = useQuery({ queryKey: ['pdf-file', document.id], queryFn: () => locatePdf(document), gcTime: 0 });
    return data && !failed ? <PdfOriginalPage {...data} pageIndex={index} width={width} height={height} onError={() => setFailed(true)} /> : null;
}

export function Artwork(props: ArtworkProps): ReactElement {
    const { picture, width, height } = props;
    const { document, display, zoom } = useStage();
    const scale = height / picture.height;
    return (
        <View className="absolute inset-0" aria-hidden>
            {picture.tiles.map(tile => (
                <Tile
                    key={tile.top}
                    uri={tile.uri}
                    box={{ x: 0, y: tile.top * scale, w: width, h: tile.height * scale + SEAM }}
                    zoom={zoom.settledScale}
                    sourceWidth={picture.width}
                />
            ))}
            {SHOWS_NATIVE_PDF && document.kind === 'pdf' && display === 'original' && zoom.settledScale === 1 && <SystemPdfPage {...props} />}
        </View>
    );
}
