import { shareAsync } from 'expo-sharing';

import type { HandOff } from './types';

export const handOff: HandOff = ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name });
