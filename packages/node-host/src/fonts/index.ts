import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { FontFace, Fonts } from '@facing/engine/typesetting';

export const FONT_FOLDERS: Record<FontFace, string> = {
    NunitoSans_400Regular: 'nunito-sans/400Regular',
    NunitoSans_700Bold: 'nunito-sans/700Bold',
    NotoSansJP_400Regular: 'noto-sans-jp/400Regular',
    NotoSansSC_400Regular: 'noto-sans-sc/400Regular',
    NotoSansTC_400Regular: 'noto-sans-tc/400Regular',
    NotoSansKR_400Regular: 'noto-sans-kr/400Regular',
};

export const nodeFonts: Fonts = {
    read: face => readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/${FONT_FOLDERS[face]}/${face}.ttf`)),
};
