import { flattenObject, mapValues, pickBy } from 'es-toolkit';
import PolyfillPluralRules from 'intl-pluralrules/plural-rules';

import { LANGUAGES } from '@/lib/settings/languages';

import { loadCatalogue } from '../loadCatalogue';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ENGLISH_STRINGS: Record<string, string> = flattenObject(loadCatalogue('en'));

/** Lists the English keys, with each plural key once for each of `pluralCategories`. */
function listExpectedKeys(pluralCategories: string[]): string[] {
  return Object.keys(ENGLISH_STRINGS).flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
}

/** Also matches a placeholder with a missing brace. */
function listPlaceholders(text: string): string[] {
  return (text.match(/\{+[^{}]*\}*/g) ?? []).sort();
}

describe.each(LANGUAGES)('the %s catalogue', (language) => {
  const strings: Record<string, string> = flattenObject(loadCatalogue(language));

  it.each([
    ['Intl.PluralRules', Intl.PluralRules],
    ['the polyfill', PolyfillPluralRules],
  ])('has the English keys, in each plural form that %s reports', (_name, PluralRules) => {
    const { pluralCategories } = new PluralRules(language).resolvedOptions();

    expect(new Set(Object.keys(strings))).toEqual(new Set(listExpectedKeys(pluralCategories)));
  });

  it('has the English placeholders in each string', () => {
    const expectedPlaceholders = mapValues(strings, (_text, key) =>
      listPlaceholders(ENGLISH_STRINGS[key.replace(PLURAL_SUFFIX, '_other')] ?? ''),
    );

    expect(mapValues(strings, listPlaceholders)).toEqual(expectedPlaceholders);
  });

  it('has no empty string', () => {
    expect(pickBy(strings, (text) => text.trim() === '')).toEqual({});
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  'leaves no English sentence in the %s catalogue',
  (language) => {
    const strings: Record<string, string> = flattenObject(loadCatalogue(language));

    const englishSentences = pickBy(
      strings,
      (text, key) => text === ENGLISH_STRINGS[key] && /\w \w+ \w/.test(text),
    );

    expect(englishSentences).toEqual({});
  },
);
