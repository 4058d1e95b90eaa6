import type { Language } from '@/lib/settings/languages';

import type { Catalogue } from './catalogue';

/** Metro evaluates a module on its first `require`, so a launch evaluates only one catalogue. */
const CATALOGUE_LOADERS: { [Key in Language]: () => Catalogue<Key> } = {
  en: () => (require('./catalogues/en') as typeof import('./catalogues/en')).en,
  ko: () => (require('./catalogues/ko') as typeof import('./catalogues/ko')).ko,
  ja: () => (require('./catalogues/ja') as typeof import('./catalogues/ja')).ja,
  'zh-Hans': () =>
    (require('./catalogues/zh-Hans') as typeof import('./catalogues/zh-Hans')).zhHans,
  'zh-Hant': () =>
    (require('./catalogues/zh-Hant') as typeof import('./catalogues/zh-Hant')).zhHant,
  es: () => (require('./catalogues/es') as typeof import('./catalogues/es')).es,
  fr: () => (require('./catalogues/fr') as typeof import('./catalogues/fr')).fr,
  de: () => (require('./catalogues/de') as typeof import('./catalogues/de')).de,
  it: () => (require('./catalogues/it') as typeof import('./catalogues/it')).it,
  'pt-BR': () => (require('./catalogues/pt-BR') as typeof import('./catalogues/pt-BR')).ptBR,
  ru: () => (require('./catalogues/ru') as typeof import('./catalogues/ru')).ru,
  vi: () => (require('./catalogues/vi') as typeof import('./catalogues/vi')).vi,
  th: () => (require('./catalogues/th') as typeof import('./catalogues/th')).th,
  id: () => (require('./catalogues/id') as typeof import('./catalogues/id')).id,
};

export function loadCatalogue(language: Language) {
  return CATALOGUE_LOADERS[language]();
}
