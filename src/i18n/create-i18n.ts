// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';

import { getTranslation, type Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation<'en'> };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { ja: { translation: getTranslation('ja') }, en: { translation: getTranslation('en') } },
    initAsync: false,
    // React Native renders text as text, and the report escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
