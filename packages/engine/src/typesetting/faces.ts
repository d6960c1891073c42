import type { LanguageCode } from '@facing/contract';

/** Each is one TrueType file of the @expo-google-fonts packages, and also its family name in the app. */
export type FontFace = LatinFace | 'NotoSansJP_400Regular' | 'NotoSansSC_400Regular' | 'NotoSansTC_400Regular' | 'NotoSansKR_400Regular';

export type LatinFace = 'NunitoSans_400Regular' | 'NunitoSans_700Bold';

/** The font files that exports embed. */
export interface Fonts {
    read(face: FontFace): Promise<Uint8Array>;
}

export const CJK_FACES = {
    ja: 'NotoSansJP_400Regular',
    zh: 'NotoSansSC_400Regular',
    'zh-TW': 'NotoSansTC_400Regular',
    ko: 'NotoSansKR_400Regular',
} as const satisfies Partial<Record<LanguageCode, FontFace>>;
