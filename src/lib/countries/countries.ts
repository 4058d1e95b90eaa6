import { memoize } from 'es-toolkit';

import { HOLIDAY_FILE_LOADERS } from '@/lib/holidays/holidayFiles.generated';
import { normalizeSearchText } from '@/lib/search/normalizeSearchText';
import type { Language } from '@/lib/settings/languages';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  readonly code: string;
  readonly name: string;
}

/** Each file maps codes to names, in the collation order of its language. */
const NAME_FILE_LOADERS: Record<Language, () => unknown> = {
  en: (): unknown => require('@assets/countries/en.json'),
  ko: (): unknown => require('@assets/countries/ko.json'),
  ja: (): unknown => require('@assets/countries/ja.json'),
  'zh-Hans': (): unknown => require('@assets/countries/zh-Hans.json'),
  'zh-Hant': (): unknown => require('@assets/countries/zh-Hant.json'),
  es: (): unknown => require('@assets/countries/es.json'),
  fr: (): unknown => require('@assets/countries/fr.json'),
  de: (): unknown => require('@assets/countries/de.json'),
  it: (): unknown => require('@assets/countries/it.json'),
  'pt-BR': (): unknown => require('@assets/countries/pt-BR.json'),
  ru: (): unknown => require('@assets/countries/ru.json'),
  vi: (): unknown => require('@assets/countries/vi.json'),
  th: (): unknown => require('@assets/countries/th.json'),
  id: (): unknown => require('@assets/countries/id.json'),
};

/** Common names that are not part of the CLDR name. */
const SEARCH_ALIASES_BY_CODE: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'England', 'Great Britain'],
  KR: ['한국'],
  TR: ['Turkey'],
  US: ['USA'],
};

function loadNamesByCode(language: Language): Readonly<Record<string, string>> {
  return NAME_FILE_LOADERS[language]() as Record<string, string>;
}

export function isSupportedCountry(code: string): boolean {
  return Object.hasOwn(HOLIDAY_FILE_LOADERS, code);
}

/** Returns undefined when `code` is not a supported country. */
export function getCountryName(code: string, language: Language): string | undefined {
  return loadNamesByCode(language)[code];
}

const getSearchEntries = memoize((language: Language) =>
  Object.entries(loadNamesByCode(language)).map(([code, name]) => ({
    country: { code, name },
    searchNames: [
      name,
      getCountryName(code, 'en') ?? name,
      ...(SEARCH_ALIASES_BY_CODE[code] ?? []),
    ].map(normalizeSearchText),
  })),
);

/**
 * Matches `query` against the translated name, the English name, the aliases and the code. Names
 * that start with it come first, and a blank `query` lists every country.
 */
export function searchCountries(query: string, language: Language): Country[] {
  const searchText = normalizeSearchText(query.trim());
  const leadingMatches: Country[] = [];
  const otherMatches: Country[] = [];
  for (const { country, searchNames } of getSearchEntries(language)) {
    const isCodeMatch = country.code === searchText.toUpperCase();
    if (isCodeMatch || searchNames.some((name) => name.startsWith(searchText))) {
      leadingMatches.push(country);
    } else if (searchNames.some((name) => name.includes(searchText))) {
      otherMatches.push(country);
    }
  }
  return [...leadingMatches, ...otherMatches];
}
