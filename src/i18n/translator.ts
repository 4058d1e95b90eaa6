// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/lib/settings/languages';

import { en } from './catalogues/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // The output is never HTML.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): Translator {
  return i18n.getFixedT(language);
}
