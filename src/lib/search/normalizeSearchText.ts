const ASCII_TEXT = /^[^\u0080-\uffff]*$/;

/**
 * No-break and ideographic spaces, Latin ligatures, and full-width and half-width forms. NFKC is
 * limited to these because it would also merge standalone Hangul jamo and split Thai SARA AM.
 */
const COMPATIBILITY_FORMS = /[\u00a0\u202f\u3000\ufb00-\ufb06\uff00-\uffef]+/g;

/**
 * Combining diacritical marks. Kana voicing marks and Thai marks are outside this block. The group
 * captures decomposed й, which is a distinct letter and keeps its breve.
 */
const DIACRITICS = /(и\u0306)|[\u0300-\u036f]/g;

/** Characters that have no canonical decomposition. iOS keyboards insert the curly quotes. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Folds case, accents and character width. Apply it to both the query and the searched text. */
export function normalizeSearchText(text: string): string {
  if (ASCII_TEXT.test(text)) return text.toLowerCase();
  return text
    .replace(COMPATIBILITY_FORMS, (forms) => forms.normalize('NFKC'))
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITICS, '$1')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}
