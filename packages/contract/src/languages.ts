export type Script = 'latin' | 'japanese' | 'chinese' | 'korean' | 'cyrillic';

export interface Language {
    /** As the translators' prompts name it. */
    englishName: string;
    ownName: string;
    script: Script;
}

export const LANGUAGES = {
    en: { englishName: 'English', ownName: 'English', script: 'latin' },
    ja: { englishName: 'Japanese', ownName: '日本語', script: 'japanese' },
    zh: { englishName: 'Chinese', ownName: '简体中文', script: 'chinese' },
    'zh-TW': { englishName: 'Traditional Chinese', ownName: '繁體中文', script: 'chinese' },
    ko: { englishName: 'Korean', ownName: '한국어', script: 'korean' },
    ru: { englishName: 'Russian', ownName: 'Русский', script: 'cyrillic' },
    uk: { englishName: 'Ukrainian', ownName: 'Українська', script: 'cyrillic' },
    es: { englishName: 'Spanish', ownName: 'Español', script: 'latin' },
    pt: { englishName: 'Portuguese', ownName: 'Português', script: 'latin' },
    fr: { englishName: 'French', ownName: 'Français', script: 'latin' },
    de: { englishName: 'German', ownName: 'Deutsch', script: 'latin' },
    it: { englishName: 'Italian', ownName: 'Italiano', script: 'latin' },
    nl: { englishName: 'Dutch', ownName: 'Nederlands', script: 'latin' },
    pl: { englishName: 'Polish', ownName: 'Polski', script: 'latin' },
    cs: { englishName: 'Czech', ownName: 'Čeština', script: 'latin' },
    tr: { englishName: 'Turkish', ownName: 'Türkçe', script: 'latin' },
    id: { englishName: 'Indonesian', ownName: 'Bahasa Indonesia', script: 'latin' },
} as const satisfies Record<string, Language>;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as [LanguageCode, ...LanguageCode[]];

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** The supported language that a tag such as `pt-BR`, `zh_Hant` or `JA` means. */
export function languageOfTag(tag: string): LanguageCode | null {
    const [primary, ...subtags] = tag.trim().toLowerCase().split(/[-_]/);
    if (primary === 'zh' && !subtags.includes('hans') && subtags.some(subtag => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag))) return 'zh-TW';
    return LANGUAGE_CODES.find(code => code === primary) ?? null;
}
