import { parsePastedLines } from '../pastedLines';

it.each(['\r', '\n', '\r\n', '\u2028', '\u2029'])('splits on %j', (separator) => {
  expect(parsePastedLines(`Milk${separator}Eggs`)).toEqual(['Milk', 'Eggs']);
});

it.each(['- ', '* ', '• ', '- [ ] ', '  - ', '•\t'])('strips the list marker %j', (marker) => {
  expect(parsePastedLines(`${marker}Milk\n${marker}Eggs`)).toEqual(['Milk', 'Eggs']);
});

it('keeps a leading hyphen that is not a list marker', () => {
  expect(parsePastedLines('-5 °C\n*star*')).toEqual(['-5 °C', '*star*']);
});

it('ignores blank lines and markers with no text', () => {
  expect(parsePastedLines('Milk\n\n \t\n- \n\u200B\nEggs\n')).toEqual(['Milk', 'Eggs']);
});

it('ignores a byte-order mark', () => {
  expect(parsePastedLines('\uFEFF- Milk\n- Eggs')).toEqual(['Milk', 'Eggs']);
});

it('accepts 1,000 lines', () => {
  expect(parsePastedLines('x\n'.repeat(1000))).toHaveLength(1000);
});

it('refuses 1,001 lines', () => {
  expect(parsePastedLines('x\n'.repeat(1001))).toBeNull();
});
