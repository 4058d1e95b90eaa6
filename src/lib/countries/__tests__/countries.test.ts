import { LANGUAGES, type Language } from '@/lib/settings/languages';

import { getCountryName, isSupportedCountry, searchCountries } from '../countries';

function searchNames(query: string, language: Language = 'en') {
  return searchCountries(query, language).map(({ name }) => name);
}

describe('isSupportedCountry', () => {
  it('accepts a bundled country', () => {
    expect(isSupportedCountry('KR')).toBe(true);
  });

  it.each(['', 'ZZ', '419', 'kr', 'constructor'])('rejects "%s"', (code) => {
    expect(isSupportedCountry(code)).toBe(false);
  });
});

describe('getCountryName', () => {
  it.each([
    ['en', 'Germany'],
    ['ko', '독일'],
    ['zh-Hant', '德國'],
    ['pt-BR', 'Alemanha'],
  ] as const)('translates DE to %s', (language, expectedName) => {
    expect(getCountryName('DE', language)).toBe(expectedName);
  });

  it('returns undefined for a region that is not a country', () => {
    expect(getCountryName('419', 'es')).toBeUndefined();
  });
});

describe('searchCountries', () => {
  it.each(LANGUAGES)('lists all 250 countries in %s for a blank query', (language) => {
    expect(searchCountries(' ', language)).toHaveLength(250);
  });

  it('orders names by the collation of the language', () => {
    expect(searchNames('', 'de').slice(0, 3)).toEqual(['Afghanistan', 'Ägypten', 'Ålandinseln']);
  });

  it('ignores case and accents', () => {
    expect(searchNames('TURKIYE')).toEqual(['Türkiye']);
  });

  it('matches the English name in another language', () => {
    expect(searchNames('japan', 'ko')).toEqual(['일본']);
  });

  it('matches a common name', () => {
    expect(searchNames('한국', 'ko')).toEqual(['대한민국']);
  });

  it('matches the country code', () => {
    expect(searchNames('gb')).toEqual(['United Kingdom']);
  });

  it('lists a name that starts with the query before one that contains it', () => {
    expect(searchNames('india')).toEqual(['India', 'British Indian Ocean Territory']);
  });

  it('returns no countries when nothing matches', () => {
    expect(searchNames('atlantis')).toEqual([]);
  });
});
