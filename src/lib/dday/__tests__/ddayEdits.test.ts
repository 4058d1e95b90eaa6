import { validateDDayTitle } from '../ddayEdits';

describe('validateDDayTitle', () => {
  it('rejects a title of whitespace', () => {
    expect(validateDDayTitle(' \n ')).toBe('empty');
  });

  it('accepts 200 grapheme clusters', () => {
    expect(validateDDayTitle('👨‍👩‍👧'.repeat(200))).toBeNull();
  });

  it('rejects 201 grapheme clusters', () => {
    expect(validateDDayTitle('a'.repeat(201))).toBe('tooLong');
  });
});
