import type { Language } from '@/lib/settings/languages';

import type { en } from './catalogues/en';

/** The categories that `Intl.PluralRules` reports for each language. */
interface PluralCategories {
  en: 'one' | 'other';
  ko: 'other';
  ja: 'other';
  'zh-Hans': 'other';
  'zh-Hant': 'other';
  es: 'one' | 'many' | 'other';
  fr: 'one' | 'many' | 'other';
  de: 'one' | 'other';
  it: 'one' | 'many' | 'other';
  'pt-BR': 'one' | 'many' | 'other';
  ru: 'one' | 'few' | 'many' | 'other';
  vi: 'other';
  th: 'other';
  id: 'other';
}

/** Maps a plural key to one key per `Category`, and any other key to itself. */
type TranslatedKey<Key, Category extends string> = Key extends `${infer Stem}_${'one' | 'other'}`
  ? `${Stem}_${Category}`
  : Key;

type TranslatedSection<Section, Category extends string> = {
  readonly [Key in keyof Section as TranslatedKey<Key, Category>]: Section[Key] extends string
    ? string
    : TranslatedSection<Section[Key], Category>;
};

/** The keys of the English catalogue, with the plural forms of `CatalogueLanguage`. */
export type Catalogue<CatalogueLanguage extends Language> = TranslatedSection<
  typeof en,
  PluralCategories[CatalogueLanguage]
>;
