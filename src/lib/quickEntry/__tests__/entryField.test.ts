import fc from 'fast-check';

import { applyTextChange, EMPTY_ENTRY_FIELD } from '../entryField';

/** Each argument is the whole text of the native field in one change event. */
function applyTextChanges(...texts) {
  let field = EMPTY_ENTRY_FIELD;
  const titles = [];
  for (const text of texts) {
    const result = applyTextChange(field, text);
    field = result.field;
    titles.push(...(result.titles ?? []));
  }
  return { titles, draft: field.draft };
}

it('saves the line and clears the field on return', () => {
  expect(applyTextChanges('Milk', 'Milk\n')).toEqual({ titles: ['Milk'], draft: '' });
});

it('keeps a keystroke that arrives before the field is cleared', () => {
  expect(applyTextChanges('Milk', 'Milk\n', 'Milk\nE')).toEqual({ titles: ['Milk'], draft: 'E' });
});

it('saves the line once when a backspace arrives before the field is cleared', () => {
  expect(applyTextChanges('Milk', 'Milk\n', 'Milk\nE', 'Milk\n')).toEqual({
    titles: ['Milk'],
    draft: '',
  });
});

it('saves two identical consecutive lines', () => {
  expect(applyTextChanges('Milk', 'Milk\n', 'Milk', 'Milk\n').titles).toEqual(['Milk', 'Milk']);
});

it('saves every line of a paste that starts with the previous line', () => {
  expect(applyTextChanges('Milk', 'Milk\n', 'Milk\nEggs').titles).toEqual(['Milk', 'Milk', 'Eggs']);
});

it('saves the same paste twice', () => {
  expect(applyTextChanges('A\nB', 'A\nB').titles).toEqual(['A', 'B', 'A', 'B']);
});

it('saves the whole draft when the caret is inside it', () => {
  expect(applyTextChanges('Milk', 'Mi\nlk')).toEqual({ titles: ['Milk'], draft: '' });
});

it('saves the corrected word when return also accepts an autocorrection', () => {
  expect(applyTextChanges('Mlik', 'Milk\n').titles).toEqual(['Milk']);
});

it('saves exactly the lines composed through a Korean IME', () => {
  const texts = ['ㅇ', '우', '웅', '우유', '우유\n', 'ㄱ', '계', '곌', '계라', '계란', '계란\n'];

  expect(applyTextChanges(...texts)).toEqual({ titles: ['우유', '계란'], draft: '' });
});

it('ignores a line of spaces', () => {
  expect(applyTextChanges('  ', '  \n')).toEqual({ titles: [], draft: '' });
});

it('trims the title', () => {
  expect(applyTextChanges(' Milk ', ' Milk \n').titles).toEqual(['Milk']);
});

it('truncates a title to 200 grapheme clusters without splitting an emoji', () => {
  const expectedTitle = `${'a'.repeat(199)}👨‍👩‍👧`;

  expect(applyTextChanges(`${expectedTitle}b`, `${expectedTitle}b\n`).titles).toEqual([
    expectedTitle,
  ]);
});

it('keeps the draft when a paste is refused', () => {
  expect(applyTextChanges('Milk', `Milk${'\nx'.repeat(1000)}`)).toEqual({
    titles: [],
    draft: 'Milk',
  });
});

it('saves exactly the typed lines whichever writes the native field drops', () => {
  const lineArbitrary = fc.constantFrom('a', 'aa', 'ab', 'Milk');
  const dropPattern = fc.array(fc.boolean(), { minLength: 1, maxLength: 20 });

  fc.assert(
    fc.property(fc.array(lineArbitrary), dropPattern, (lines, isDroppedByIndex) => {
      let field = EMPTY_ENTRY_FIELD;
      let nativeText = '';
      const savedTitles = [];
      for (const [index, key] of [...lines.map((line) => `${line}\n`).join('')].entries()) {
        nativeText += key;
        const result = applyTextChange(field, nativeText);
        field = result.field;
        savedTitles.push(...result.titles);
        if (!isDroppedByIndex[index % isDroppedByIndex.length]) nativeText = field.draft;
      }
      expect(savedTitles).toEqual(lines);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
