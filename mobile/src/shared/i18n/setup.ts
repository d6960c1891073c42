// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './locales/en';
import es from './locales/es';
import ptBR from './locales/pt-BR';

export const RESOURCES = { en, es, 'pt-BR': ptBR };

export type InterfaceLanguage = keyof typeof RESOURCES;

export const INTERFACE_LANGUAGES: Record<InterfaceLanguage, string> = { en: 'English', es: 'Español', 'pt-BR': 'Português (Brasil)' };

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

function systemLanguage(): InterfaceLanguage {
    const offered = Object.keys(RESOURCES) as InterfaceLanguage[];
    const matches = getLocales().map(locale => offered.find(language => language.split('-')[0] === locale.languageCode));
    return matches.find(Boolean) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources: RESOURCES,
    lng: systemLanguage(),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native draws strings as text, never as markup.
    interpolation: { escapeValue: false },
});

export function speak(language: InterfaceLanguage | 'system'): void {
    void i18n.changeLanguage(language === 'system' ? systemLanguage() : language);
}
