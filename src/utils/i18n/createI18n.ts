// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../settings';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a key that is missing from a translation a compile error. */
const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
  fr: { translation: fr },
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With bundled resources, init and changeLanguage complete synchronously.
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
