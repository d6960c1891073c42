import type { Box } from '@facing/engine/page';
import type { Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

import type { PageRange, Position } from '@/entities/document';

export interface PagesInView extends PageRange {
    /** The one being read. */
    page: number;
}

/** A way of moving through pages: scrolling or turning. */
export interface FlowHandle {
    seek(page: number): void;
    /** For a zoomed pan that has reached the edge of the screen. */
    scrollBy(distance: number): void;
}

export interface FlowProps {
    ref: Ref<FlowHandle>;
    /** Read once, when the flow appears. */
    start: Position;
    onMove: (position: Position, view: PagesInView) => void;
    onScroll?: ScrollViewProps['onScroll'];
}

/** A band of a page's picture. */
export interface TileProps {
    uri: string;
    box: Box;
    zoom: number;
    /** In the picture's own pixels. */
    sourceWidth: number;
}
