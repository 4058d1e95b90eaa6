import { findNoteExcerpt, splitByMatches } from '../highlights';

function listMatchedTexts(text: string, terms: string[]): string[] {
  return splitByMatches(text, terms)
    .filter((span) => span.isMatch)
    .map((span) => span.text);
}

describe('splitByMatches', () => {
  it('keeps the original case and accents in every span', () => {
    expect(splitByMatches('Le Café Noir', ['cafe'])).toEqual([
      { text: 'Le ', isMatch: false },
      { text: 'Café', isMatch: true },
      { text: ' Noir', isMatch: false },
    ]);
  });

  it('marks every instance of every term', () => {
    expect(listMatchedTexts('Milk, eggs, oat milk', ['oat', 'milk'])).toEqual([
      'Milk',
      'oat',
      'milk',
    ]);
  });

  it('aligns a match after a character that normalizes to a different length', () => {
    expect(listMatchedTexts('Große Straße 12', ['12'])).toEqual(['12']);
  });

  it('never splits a grapheme cluster', () => {
    expect(listMatchedTexts('Dinner 👨‍👩‍👧', ['👩'])).toEqual(['👨‍👩‍👧']);
  });
});

describe('findNoteExcerpt', () => {
  it('returns null when the note contains no term', () => {
    expect(findNoteExcerpt('Second floor', ['card'])).toBeNull();
  });

  it('returns the line that contains a term', () => {
    expect(findNoteExcerpt('Bring the card.\nSecond floor.', ['floor'])).toBe('Second floor.');
  });

  it('starts at a word shortly before a match late in the line', () => {
    const note = 'Ask about the discount before paying, and keep the receipt.';
    expect(findNoteExcerpt(note, ['receipt'])).toBe('…and keep the receipt.');
  });

  it('keeps 16 characters of context in text without spaces', () => {
    expect(findNoteExcerpt(`${'あ'.repeat(40)}牛乳`, ['牛乳'])).toBe(`…${'あ'.repeat(16)}牛乳`);
  });
});
