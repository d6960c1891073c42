import type { HandOff } from './types';

export const handOff: HandOff = async ({ uri, name }) => Object.assign(document.createElement('a'), { href: uri, download: name }).click();
