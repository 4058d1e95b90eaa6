import { exceedsLength, MAX_TITLE_LENGTH } from './textLimits';

export type TitleError = 'empty' | 'tooLong';

const LINE_BREAKS = /[\r\n\u2028\u2029]+/g;

/** A title is one line, but a paste can bring line breaks. */
export function toSingleLine(text: string): string {
  return text.replace(LINE_BREAKS, ' ').trim();
}

/** The rule for the title of a task, a series or a counter. */
export function validateTitle(title: string): TitleError | null {
  const line = toSingleLine(title);
  if (line === '') return 'empty';
  return exceedsLength(line, MAX_TITLE_LENGTH) ? 'tooLong' : null;
}
