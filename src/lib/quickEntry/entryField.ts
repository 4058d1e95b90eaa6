import { normalizeTitle, parsePastedLines } from './pastedLines';

const LINE_BREAK = /[\r\n\u2028\u2029]/;
/** In UTF-16 code units. */
const MAX_KEYSTROKE_LENGTH = 2;

export interface EntryField {
  /** The unsaved text, and the controlled value of the field. */
  draft: string;
  /** Saved text that the native field still contains if it dropped the write that cleared it. */
  committedPrefix: string;
  /** The native text in the previous change event. */
  previousText: string;
}

export interface EntryResult {
  field: EntryField;
  /** The titles to save, or null when a paste has too many lines. */
  titles: string[] | null;
}

export const EMPTY_ENTRY_FIELD: EntryField = { draft: '', committedPrefix: '', previousText: '' };

/** Return inserts one line break at the caret, which can be anywhere in `draft`. */
function isReturnKey(draft: string, text: string): boolean {
  return text.replace(LINE_BREAK, '') === draft;
}

/** Native code drops a `value` write when another keystroke arrived before it. */
function wasClearDropped(
  { draft, committedPrefix, previousText }: EntryField,
  text: string,
): boolean {
  const isOneKeystrokeLater =
    text !== previousText && text.length <= previousText.length + MAX_KEYSTROKE_LENGTH;
  return isOneKeystrokeLater && text.startsWith(committedPrefix) && !isReturnKey(draft, text);
}

export function submitDraft({ draft }: EntryField): EntryResult {
  const title = normalizeTitle(draft);
  return { field: EMPTY_ENTRY_FIELD, titles: title === '' ? [] : [title] };
}

/** `text` is the whole content of the native field, as `onChangeText` reports it. */
export function applyTextChange(field: EntryField, text: string): EntryResult {
  const committedPrefix = wasClearDropped(field, text) ? field.committedPrefix : '';
  const unsavedText = text.slice(committedPrefix.length);
  if (!LINE_BREAK.test(unsavedText)) {
    return { field: { draft: unsavedText, committedPrefix, previousText: text }, titles: [] };
  }

  const titles = isReturnKey(field.draft, unsavedText)
    ? submitDraft(field).titles
    : parsePastedLines(unsavedText);
  if (titles === null) return { field, titles };
  return { field: { draft: '', committedPrefix: text, previousText: text }, titles };
}
