import { getTranslator } from '../translator';

const NativePluralRules = Intl.PluralRules;

const RUSSIAN_PLURAL_CASES = [
  [1, 'Осталась 1 задача'],
  [2, 'Осталось 2 задачи'],
  [5, 'Осталось 5 задач'],
  [11, 'Осталось 11 задач'],
  [21, 'Осталась 21 задача'],
] as const;

/** Evaluates the module again, as a launch does. */
function reloadTranslator(): typeof import('../translator') {
  jest.resetModules();
  return jest.requireActual('../translator');
}

describe('plural forms', () => {
  afterEach(() => Object.assign(Intl, { PluralRules: NativePluralRules }));

  it.each(RUSSIAN_PLURAL_CASES)('selects the Russian form for %i', (count, expected) => {
    expect(getTranslator('ru')('widgets.tasksLeft', { count })).toBe(expected);
  });

  it.each(RUSSIAN_PLURAL_CASES)(
    'selects the Russian form for %i in an engine without Intl.PluralRules',
    (count, expected) => {
      Reflect.deleteProperty(Intl, 'PluralRules');

      const t = reloadTranslator().getTranslator('ru', 'ru-KZ');

      expect(t('widgets.tasksLeft', { count })).toBe(expected);
    },
  );

  it('uses the only Korean form for 1', () => {
    expect(getTranslator('ko')('widgets.tasksLeft', { count: 1 })).toBe('남은 할 일 1개');
  });
});

describe('a locale tag with a region', () => {
  it('keeps the script of the language', () => {
    expect(getTranslator('zh-Hant', 'zh-Hant-CN')('settings.title')).toBe('設定');
  });

  it.each([
    ['es-ES', '12.345 resultados'],
    ['es-MX', '12,345 resultados'],
  ])('groups the digits of a count as %s does', (localeTag, expected) => {
    expect(getTranslator('es', localeTag)('search.resultCount', { count: 12_345 })).toBe(expected);
  });
});
