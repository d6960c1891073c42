import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { growBox } from '@facing/engine/page';
import type { FontFace, TypesetBlock } from '@facing/engine/typesetting';
import Svg, { Polygon, Text, type TextProps, TSpan } from 'react-native-svg';

import { clustersOf } from '../lib/clusters';
import { placedAt, scaledBox } from '../lib/targets';

/** Accents and halos reach past a line's box; in ems. */
const BLEED = 0.3;
/** In points. A page that is scaled down blurs its letters past their covers. */
const COVER_RIM = 1.5;

const familyOf = (face: FontFace): string => `${face}, sans-serif`;

function linesOf({ lines, fontSize, centred }: TypesetBlock, paint: TextProps): ReactElement[] {
    return lines.map(({ text, runs, box, baseline, angle, pivot }, at) => (
        <Text
            key={at}
            x={centred ? box.x + box.w / 2 : box.x}
            y={baseline}
            textAnchor={centred ? 'middle' : 'start'}
            transform={angle ? `rotate(${angle} ${pivot.x} ${pivot.y})` : undefined}
            fontFamily={familyOf(runs[0].face)}
            fontSize={fontSize}
            {...paint}
        >
            {runs.length === 1
                ? text
                : runs.map((run, index) => (
                      <TSpan key={index} fontFamily={familyOf(run.face)}>
                          {run.text}
                      </TSpan>
                  ))}
        </Text>
    ));
}

const coversOf = ({ covers, background }: TypesetBlock, scale: number): ReactElement[] =>
    covers.map((cover, at) => (
        <Polygon key={at} points={cover.map(({ x, y }) => `${x},${y}`).join(' ')} fill={background} stroke={background} strokeWidth={COVER_RIM / scale} />
    ));

const haloOf = (block: TypesetBlock): ReactElement[] =>
    block.halo > 0 ? linesOf(block, { fill: block.background, stroke: block.background, strokeWidth: 2 * block.halo, strokeLinejoin: 'round' }) : [];

interface LetteringProps {
    blocks: TypesetBlock[];
    /** Screen points to a pixel of the page. */
    scale: number;
    /** Draws this many times larger and scales back down, to stay sharp under a zoom. */
    sharpness: number;
}

/** The translations, over covers that hide the source lettering. */
export const Lettering = memo(function Lettering({ blocks, scale, sharpness }: LetteringProps): ReactElement[] {
    const set = blocks.filter(block => block.lines.length > 0);
    return clustersOf(set, block => growBox(block.bounds, block.fontSize * BLEED)).map(({ box, items }, at) => {
        const place = scaledBox(box, scale);
        const drawn = { ...place, w: place.w * sharpness, h: place.h * sharpness };
        return (
            <View key={at} style={[placedAt(drawn), { transformOrigin: [0, 0, 0], transform: [{ scale: 1 / sharpness }] }]}>
                <Svg width={drawn.w} height={drawn.h} viewBox={`${box.x} ${box.y} ${box.w} ${box.h}`}>
                    {items.map(block => coversOf(block, scale))}
                    {items.map(haloOf)}
                    {items.map(block => linesOf(block, { fill: block.ink }))}
                </Svg>
            </View>
        );
    });
});
