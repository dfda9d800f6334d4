// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { ptBR } from './locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type Language = 'en' | 'pt-BR';

/** Maps a BCP 47 `languageTag` to a supported language; every Portuguese tag gives `pt-BR`. */
export function resolveLanguage(languageTag: string): Language {
  return /^pt($|[-_])/i.test(languageTag) ? 'pt-BR' : 'en';
}

/** Initializes i18next synchronously, so that the first render already has its texts. */
export function initializeI18n(languageTag: string): void {
  i18next.use(initReactI18next).init({
    lng: resolveLanguage(languageTag),
    fallbackLng: 'en',
    resources: { en, 'pt-BR': ptBR },
    defaultNS: 'common',
    initAsync: false,
    // Values are rendered by Text, never as markup.
    interpolation: { escapeValue: false },
  });
}

/** Returns the active language, for example for the Accept-Language header. */
export function getLanguage(): Language {
  return resolveLanguage(i18next.language);
}
