import { LANGUAGES } from '@/lib/settings/languages';

import { NATIVE_STRINGS } from '../../plugins/nativeStrings';

describe.each(LANGUAGES)('the native strings in %s', (language) => {
  const strings = NATIVE_STRINGS[language];

  it('have exactly the English keys', () => {
    expect(Object.keys(strings).sort()).toEqual(Object.keys(NATIVE_STRINGS.en).sort());
  });

  it('have no blank value', () => {
    expect(Object.values(strings).map((value) => value.trim())).not.toContain('');
  });
});
