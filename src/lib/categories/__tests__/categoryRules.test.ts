import { buildCategory } from '@test/builders';

import { suggestCategoryColor, validateCategoryName } from '../categoryRules';
import { CATEGORY_PALETTE } from '../palette';

describe('validateCategoryName', () => {
  const categories = [
    buildCategory({ id: 'cafe', name: 'Café' }),
    buildCategory({ id: 'work', name: 'Work' }),
  ];

  it('rejects a name of whitespace', () => {
    expect(validateCategoryName(categories, ' \u3000')).toBe('empty');
  });

  it.each([
    ['case', 'CAFÉ'],
    ['surrounding spaces', ' Café  '],
    ['Unicode normalization', 'Cafe\u0301'],
    ['character width', 'Ｗｏｒｋ'],
  ])('rejects a name that differs from another only in %s', (_, name) => {
    expect(validateCategoryName(categories, name)).toBe('duplicate');
  });

  it('accepts a name that differs from another by an accent', () => {
    expect(validateCategoryName(categories, 'Cafe')).toBeNull();
  });

  it('accepts a change of case in the edited category', () => {
    expect(validateCategoryName(categories, 'WORK', 'work')).toBeNull();
  });

  it('accepts 30 grapheme clusters', () => {
    expect(validateCategoryName(categories, '👨‍👩‍👧'.repeat(30))).toBeNull();
  });

  it('rejects 31 grapheme clusters', () => {
    expect(validateCategoryName(categories, 'a'.repeat(31))).toBe('tooLong');
  });
});

describe('suggestCategoryColor', () => {
  it('returns blue for the first category', () => {
    expect(suggestCategoryColor([])).toBe('#1976D2');
  });

  it('skips a used color that a backup stored in lower case', () => {
    expect(suggestCategoryColor([buildCategory({ colour: '#1976d2' })])).toBe('#43A047');
  });

  it('returns the least used color when every color is used', () => {
    const categories = [...CATEGORY_PALETTE, '#1976D2'].map((colour) => buildCategory({ colour }));
    expect(suggestCategoryColor(categories)).toBe('#43A047');
  });
});
