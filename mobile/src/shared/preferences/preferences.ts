import { getLocales } from 'expo-localization';
import { type LanguageCode, languageOfTag } from '@facing/contract';

import type { InterfaceLanguage } from '../i18n';
import type { Scheme } from '../theme';
import { persistedStore } from './persisted';

export type EngineChoice = 'local' | 'online';
export type ReadingMode = 'translated' | 'original' | 'bilingual';
export type BilingualLayout = 'side' | 'interleaved';
export type PageFlow = 'scroll' | 'left-to-right' | 'right-to-left';

export interface Preferences {
    onboarded: boolean;
    targetLang: LanguageCode;
    defaultEngine: EngineChoice;
    readingMode: ReadingMode;
    bilingualLayout: BilingualLayout;
    pageFlow: PageFlow;
    theme: Scheme | 'system';
    interfaceLanguage: InterfaceLanguage | 'system';
}

export const usePreferences = persistedStore<Preferences>('preferences', {
    onboarded: false,
    targetLang: languageOfTag(getLocales()[0].languageTag) ?? 'en',
    defaultEngine: 'local',
    readingMode: 'translated',
    bilingualLayout: 'side',
    pageFlow: 'scroll',
    theme: 'system',
    interfaceLanguage: 'system',
});

export function prefer(change: Partial<Preferences>): void {
    usePreferences.setState(change);
}
