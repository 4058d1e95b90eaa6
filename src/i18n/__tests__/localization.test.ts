import type { LanguageSetting } from '@/lib/settings/languages';
import type { DeviceLocale } from '@/lib/settings/settings';
import { buildDeviceLocale } from '@test/builders';

import { getLocalization } from '../localization';

const DATE = '2027-11-17';

function buildLocalization(setting: LanguageSetting, locale?: Partial<DeviceLocale>) {
  return getLocalization(setting, buildDeviceLocale(locale));
}

describe('formatDate', () => {
  it.each(['year', 'monthYear', 'monthDayYear', 'weekdayMonthDayYear', 'full'] as const)(
    'uses the Gregorian year in the Thai %s style',
    (style) => {
      const { formatDate } = buildLocalization('th', { regionCode: 'TH' });

      expect(formatDate(DATE, style)).toContain('2027');
    },
  );

  it.each([
    ['ko', '2027년 11월 17일'],
    ['ja', '2027年11月17日'],
  ] as const)('orders year, month, day in %s', (language, expected) => {
    expect(buildLocalization(language).formatDate(DATE, 'monthDayYear')).toBe(expected);
  });

  it.each([
    ['US', 'Nov 17, 2027'],
    ['GB', '17 Nov 2027'],
    [null, 'Nov 17, 2027'],
  ])('orders an English date for device region %s', (regionCode, expected) => {
    expect(buildLocalization('en', { regionCode }).formatDate(DATE, 'monthDayYear')).toBe(expected);
  });

  it('abbreviates a stand-alone Vietnamese month', () => {
    expect(buildLocalization('vi').formatDate(DATE, 'shortMonth')).toBe('Thg 11');
  });

  it('ignores the device region for a language that names its own', () => {
    const { formatDate } = buildLocalization('pt-BR', { regionCode: 'PT' });

    expect(formatDate(DATE, 'monthDayYear')).toBe('17 de nov. de 2027');
  });
});

describe('formatMonthDay', () => {
  it.each([
    ['2027-01-01', 'Nov 17'],
    ['2028-01-01', 'Nov 17, 2027'],
  ])('includes the year only when it differs from that of %s', (today, expected) => {
    expect(buildLocalization('en').formatMonthDay(DATE, today)).toBe(expected);
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-11-16', 'Gestern'],
    ['2027-11-17', 'Heute'],
    ['2027-11-18', 'Morgen'],
    ['2027-11-19', 'Fr., 19. Nov.'],
  ])('formats %s as "%s" on 2027-11-17', (date, expected) => {
    expect(buildLocalization('de').formatRelativeDate(date, DATE)).toBe(expected);
  });
});

// The type of the space before the day period depends on the ICU version.
describe('formatTime', () => {
  it('follows a 24-hour device in a 12-hour region', () => {
    expect(buildLocalization('en', { uses24HourClock: true }).formatTime('15:05')).toBe('15:05');
  });

  it('formats midnight as hour 00 on a 24-hour device', () => {
    expect(buildLocalization('en', { uses24HourClock: true }).formatTime('00:30')).toBe('00:30');
  });

  it('follows a 12-hour device in a 24-hour region', () => {
    const { formatTime } = buildLocalization('en', { regionCode: 'GB', uses24HourClock: false });

    expect(formatTime('15:05')).toMatch(/^3:05\spm$/);
  });

  it('formats noon as hour 12 on a 12-hour device in a 24-hour region', () => {
    const { formatTime } = buildLocalization('en', { regionCode: 'GB', uses24HourClock: false });

    expect(formatTime('12:30')).toMatch(/^12:30\spm$/);
  });

  it.each([
    ['US', /^3:05\sPM$/],
    ['GB', /^15:05$/],
  ])('uses the clock of region %s when the device reports none', (regionCode, expected) => {
    const { formatTime } = buildLocalization('en', { regionCode, uses24HourClock: null });

    expect(formatTime('15:05')).toMatch(expected);
  });
});

it('translates into the first supported device language when following the system', () => {
  const { t } = buildLocalization('system', { languageTags: ['nl-NL', 'fr-BE', 'en-GB'] });

  expect(t('common.tomorrow')).toBe('Demain');
});
