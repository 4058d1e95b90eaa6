import { validateTitle } from '../titleRules';

describe('validateTitle', () => {
  it('rejects a title of whitespace', () => {
    expect(validateTitle(' \n ')).toBe('empty');
  });

  it('accepts 200 grapheme clusters', () => {
    expect(validateTitle('👨‍👩‍👧'.repeat(200))).toBeNull();
  });

  it('rejects 201 grapheme clusters', () => {
    expect(validateTitle('a'.repeat(201))).toBe('tooLong');
  });
});
