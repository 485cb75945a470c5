// Hermes has no Intl.PluralRules, and i18next reads it while initialising.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import { type Language, type LanguagePreference, LANGUAGES } from '../domain/language';
import { en } from './locales/en';
import { hi } from './locales/hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES: Record<Language, { translation: object }> = {
  en: { translation: en },
  hi: { translation: hi },
};

/** `system` selects the first of `deviceLanguages` that the app supports, or English. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguages: string[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguages.find(isLanguage) ?? 'en';
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
