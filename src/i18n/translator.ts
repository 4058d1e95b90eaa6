// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { memoize } from 'es-toolkit';
import { createInstance, type PostProcessorModule, type TFunction } from 'i18next';

import type { Language } from '@/lib/settings/languages';

import type { en } from './catalogues/en';
import { loadCatalogue } from './loadCatalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;

const NAMESPACE = 'translation';

/**
 * i18next fills placeholders one at a time, so a title that contains `{{date}}` would receive the
 * message's date. This noncharacter replaces each `{` of a value until interpolation is complete.
 */
const ESCAPED_BRACE = '\uFDD0';

const braceUnescaper: PostProcessorModule = {
  type: 'postProcessor',
  name: 'unescapeBraces',
  process: (text) => text.replaceAll(ESCAPED_BRACE, '{'),
};

const i18n = createInstance().use(braceUnescaper);
void i18n.init({
  resources: {},
  lng: 'en',
  // The `Catalogue` type rules out a missing key.
  fallbackLng: false,
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escape: (value) => value.replaceAll('{', ESCAPED_BRACE) },
  postProcess: braceUnescaper.name,
});

type TranslateKey = (key: string, values?: { count?: number }) => string;

/**
 * Each edit repeats about 100 messages, and i18next takes up to 0.1 ms for each on Hermes. A message
 * with values other than `count` is not cached, because those values are unbounded.
 */
function cacheMessages(translateKey: TranslateKey): TranslateKey {
  const getMessageCache = memoize((key: string) =>
    memoize((count?: number) => translateKey(key, { count })),
  );
  return (key, values = {}) =>
    Object.keys(values).every((name) => name === 'count')
      ? getMessageCache(key)(values.count)
      : translateKey(key, values);
}

/** `localeTag` is `language` with an optional region, which selects the digit grouping. */
export function getTranslator(language: Language, localeTag: string = language): Translator {
  if (!i18n.hasResourceBundle(language, NAMESPACE)) {
    i18n.addResourceBundle(language, NAMESPACE, loadCatalogue(language));
  }
  return cacheMessages(i18n.getFixedT(localeTag) as TranslateKey) as Translator;
}
