import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';
import { Appearance } from 'react-native';

import { createDevice } from '../device';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function mockPreferences(locales: Partial<Locale>[], calendar?: Partial<Calendar>): void {
  (getLocales as jest.Mock).mockReturnValue(locales);
  (getCalendars as jest.Mock).mockReturnValue([
    { firstWeekday: null, uses24hourClock: null, timeZone: null, ...calendar },
  ]);
}

it('reads the regional preferences, and numbers Sunday as 0', () => {
  mockPreferences(
    [
      { languageTag: 'ko-KR', regionCode: 'KR' },
      { languageTag: 'en-US', regionCode: 'US' },
    ],
    { firstWeekday: 1, uses24hourClock: true, timeZone: 'Asia/Seoul' },
  );

  expect(createDevice().getLocale()).toEqual({
    languageTags: ['ko-KR', 'en-US'],
    regionCode: 'KR',
    firstWeekday: 0,
    uses24HourClock: true,
    timeZone: 'Asia/Seoul',
  });
});

it('returns null for each preference that the system does not report', () => {
  mockPreferences([{ languageTag: 'en', regionCode: null }]);

  expect(createDevice().getLocale()).toEqual({
    languageTags: ['en'],
    regionCode: null,
    firstWeekday: null,
    uses24HourClock: null,
    timeZone: null,
  });
});

it('ignores a region that is not a country', () => {
  mockPreferences([{ languageTag: 'es-419', regionCode: '419' }]);

  expect(createDevice().getLocale().regionCode).toBeNull();
});

it('removes the color scheme override for the system theme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDevice().setColorScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
