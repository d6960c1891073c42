import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { usePalette } from '../theme';

/** The product's picture: a page in vertical script facing its translation. */
export function FacingPages({ width = 176 }: { width?: number }): ReactElement {
    const palette = usePalette();
    return (
        <Svg width={width} height={width * 0.68} viewBox="0 0 176 120" aria-hidden>
            <Rect x={94} y={8} width={80} height={108} fill={palette['lime-haze']} />
            <Rect x={3} y={4} width={80} height={108} rx={2} fill={palette.surface} stroke={palette.line} strokeWidth={2} />
            <Rect x={89} y={3} width={80} height={108} rx={2} fill={palette.lime} />
            <Path d="M15 16h56v62H42L28 96V78H15z" fill="none" stroke={palette['ink-faint']} strokeWidth={2} />
            <Path d="M57 27v42M43 27v31M29 27v20" stroke={palette['ink-soft']} strokeWidth={7} strokeDasharray="7 4" />
            <Path d="M101 16h56v62h-29l-14 18V78h-13z" fill="none" stroke={palette['on-lime']} strokeWidth={2} />
            <Path d="M115 34h28M110 47h38M118 60h22" stroke={palette['on-lime']} strokeWidth={5} />
        </Svg>
    );
}
