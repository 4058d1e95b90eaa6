import { range } from 'es-toolkit';

import { LANGUAGES, type Language } from '@/lib/settings/languages';

import { HOLIDAY_FILE_LOADERS } from '../holidayFiles.generated';
import { getHolidayNamesByDate, listBundledHolidays } from '../holidays';

const COUNTRIES = Object.keys(HOLIDAY_FILE_LOADERS);
const BUNDLED_YEARS = range(2024, 2036);

function getNames(country: string, date: string, language: Language = 'en') {
  return getHolidayNamesByDate({ country, years: [Number(date.slice(0, 4))], language })[date];
}

describe('listBundledHolidays', () => {
  it('returns rows in the shape of the specification', () => {
    expect(listBundledHolidays('US', 2025)[0]).toMatchObject({
      country: 'US',
      year: 2025,
      date: '2025-01-01',
      name: "New Year's Day",
      type: 'public',
    });
  });

  it.each([
    ['US', 2023],
    ['US', 2036],
    ['ZZ', 2027],
    ['', 2027],
  ])('returns no rows for country "%s" in %d', (country, year) => {
    expect(listBundledHolidays(country, year)).toEqual([]);
  });
});

describe('getHolidayNamesByDate', () => {
  it('uses the requested language where the data has it', () => {
    expect(getNames('KR', '2027-03-01', 'ko')).toEqual(['삼일절']);
  });

  it('falls back to English', () => {
    expect(getNames('KR', '2027-03-01', 'fr')).toEqual(['Independence Movement Day']);
  });

  it.each([
    ['JP', 'ja', '2027-01-01', '元日'],
    ['CN', 'zh-Hans', '2027-10-01', '国庆节'],
    ['HK', 'zh-Hant', '2027-10-01', '國慶日'],
    ['BR', 'pt-BR', '2027-12-25', 'Natal'],
    ['IT', 'it', '2027-12-25', 'Natale'],
    ['CA', 'en', '2027-09-06', 'Labour Day'],
  ] as const)('has the names of %s in %s', (country, language, date, expectedName) => {
    expect(getNames(country, date, language)).toEqual([expectedName]);
  });

  it('merges several years', () => {
    const names = getHolidayNamesByDate({ country: 'US', years: [2026, 2027], language: 'en' });

    expect(names).toMatchObject({
      '2026-12-25': ['Christmas Day'],
      '2027-01-01': ["New Year's Day"],
    });
  });

  it('lists a name once when a year is repeated', () => {
    const names = getHolidayNamesByDate({ country: 'US', years: [2027, 2027], language: 'en' });

    expect(names['2027-01-01']).toEqual(["New Year's Day"]);
  });

  it('returns the same object for equal queries', () => {
    const first = getHolidayNamesByDate({ country: 'US', years: [2027], language: 'en' });
    const second = getHolidayNamesByDate({ country: 'US', years: [2027], language: 'en' });

    expect(second).toBe(first);
  });
});

describe('South Korea', () => {
  it('has two names on 2025-05-05', () => {
    expect(getNames('KR', '2025-05-05')).toEqual(["Buddha's Birthday", "Children's Day"]);
  });

  it('has substitute holidays on 2025-05-06 and 2025-10-08', () => {
    expect(getNames('KR', '2025-05-06')).toContain("Alternative holiday for Buddha's Birthday");
    expect(getNames('KR', '2025-10-08')).toEqual(['Alternative holiday for Chuseok']);
  });

  it('has holidays on 2026-05-01 and 2026-07-17', () => {
    expect(getNames('KR', '2026-05-01')).toEqual(['Labor Day']);
    expect(getNames('KR', '2026-07-17')).toEqual(['Constitution Day']);
  });

  it('has no holiday on 2025-07-17', () => {
    expect(getNames('KR', '2025-07-17')).toBeUndefined();
  });
});

describe('generated data', () => {
  const listAllHolidays = () =>
    COUNTRIES.flatMap((country) =>
      BUNDLED_YEARS.flatMap((year) => listBundledHolidays(country, year)),
    );

  it('has a file for 250 countries', () => {
    expect(COUNTRIES).toHaveLength(250);
  });

  it('covers 2024 to 2035 except where the source has no holidays', () => {
    const incompleteCountries = COUNTRIES.filter((country) =>
      BUNDLED_YEARS.some((year) => listBundledHolidays(country, year).length === 0),
    );

    expect(incompleteCountries).toEqual(['BV', 'HM', 'IO', 'LK', 'UA']);
  });

  it('has one name per row', () => {
    const joinedNames = listAllHolidays()
      .flatMap(({ name, localizedNames = {} }) => [name, ...Object.values(localizedNames)])
      .filter((name) => name.includes('; '));

    expect(joinedNames).toEqual([]);
  });

  it('has localized names in each language of the app and in no other', () => {
    const languages = listAllHolidays().flatMap((row) => Object.keys(row.localizedNames ?? {}));

    expect(new Set(['en', ...languages])).toEqual(new Set(LANGUAGES));
  });

  it('pairs each translation with its own holiday on a shared date', () => {
    const rows = listBundledHolidays('KR', 2028).filter(({ date }) => date === '2028-10-03');

    expect(rows).toMatchObject([
      { name: 'Chuseok', localizedNames: { ko: '추석' } },
      { name: 'National Foundation Day', localizedNames: { ko: '개천절' } },
    ]);
  });

  it.each([
    ['KR', '2027-07-19', 'Alternative holiday for Constitution Day'],
    ['CN', '2027-02-11', 'Day off (substituted)'],
    ['ID', '2027-03-10', 'Eid al-Fitr'],
    ['GB', '2027-03-29', 'Easter Monday'],
    ['CA', '2027-05-24', 'Victoria Day'],
  ])('includes the override for %s on %s', (country, date, expectedName) => {
    expect(getNames(country, date)).toEqual([expectedName]);
  });

  it('omits the ordinary Sundays of Sweden', () => {
    expect(getNames('SE', '2027-01-10')).toBeUndefined();
  });
});
