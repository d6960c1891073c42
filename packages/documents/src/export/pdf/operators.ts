import type { Box, Point } from '@facing/engine/page';
import { channelsOf } from '@facing/engine/typesetting';

/** PDF numbers have no exponent. */
export const numbers = (...values: number[]): string => values.map(value => Number(value.toFixed(5))).join(' ');

export const colour = (hex: string): string => `${numbers(...channelsOf(hex))} rg ${numbers(...channelsOf(hex))} RG`;

export const clip = ({ x, y, w, h }: Box): string => `${numbers(x, y, w, h)} re W n`;

export const path = (contour: Point[]): string => `${contour.map(({ x, y }, at) => `${x.toFixed(1)} ${y.toFixed(1)} ${at ? 'l' : 'm'}`).join(' ')} h`;
