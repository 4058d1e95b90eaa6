import { buildDeviceLocale } from '@test/builders';

import { resolveLanguage } from '../languages';
import { createDefaultSettings } from '../settings';

it.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['pt-PT'], 'pt-BR'],
  [['nl-NL', 'de-DE'], 'de'],
  [['nl-NL'], 'en'],
])('resolves the system languages %j to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage('system', languageTags)).toBe(expectedLanguage);
});

it('prefers the chosen language to the system language', () => {
  expect(resolveLanguage('ko', ['de-DE'])).toBe('ko');
});

it('takes the country and the week start from the device', () => {
  const settings = createDefaultSettings(buildDeviceLocale({ regionCode: 'DE', firstWeekday: 1 }));

  expect(settings).toMatchObject({ country: 'DE', weekStart: 1 });
});

it('has no country when the device reports no region', () => {
  expect(createDefaultSettings(buildDeviceLocale({ regionCode: null })).country).toBe('');
});

it.each([
  ['en', 1],
  ['th', 4],
  ['ko', 6],
  ['ja', 9],
  ['zh-CN', 10],
])('defaults to the first font that covers %s', (languageTag, expectedFontId) => {
  expect(createDefaultSettings(buildDeviceLocale({ languageTags: [languageTag] })).fontId).toBe(
    expectedFontId,
  );
});
