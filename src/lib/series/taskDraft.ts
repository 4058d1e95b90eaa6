import type { IsoDate } from '@/lib/dates/isoDate';
import { exceedsLength, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/lib/model/textLimits';
import type { Recurrence, Series, Task, TaskContent } from '@/lib/model/types';
import { hasSameRule, normalizeRecurrence } from '@/lib/recurrence/recurrence';
import { hasSameContent, pickContent } from '@/lib/tasks/taskContent';

import type { SeriesScope } from './itemEdits';

/** The values of the Task Detail form. */
export interface TaskDraft extends TaskContent {
  readonly date: IsoDate;
  readonly recurrence: Recurrence | null;
}

/** The checklist item that a draft edits. `series` is null for a plain task. */
export interface DraftSource {
  item: Task;
  series: Series | null;
}

export interface DraftChanges {
  hasContentChange: boolean;
  hasDateChange: boolean;
  /** Includes adding and removing the repeat. */
  hasRuleChange: boolean;
  hasUntilChange: boolean;
}

export interface DraftErrors {
  title?: 'empty' | 'tooLong';
  note?: 'tooLong';
  recurrence?: 'endsBeforeStart';
}

const LINE_BREAKS = /[\r\n\u2028\u2029]+/g;

export function createTaskDraft({ item, series }: DraftSource): TaskDraft {
  const recurrence = series && normalizeRecurrence(series, item.date);
  return { ...pickContent(item), date: item.date, recurrence };
}

/** A title is one line, but a paste into its wrapping field can bring line breaks. */
export function trimDraft(draft: TaskDraft): TaskDraft {
  return { ...draft, title: draft.title.replace(LINE_BREAKS, ' ').trim() };
}

export function getDraftChanges(source: DraftSource, draft: TaskDraft): DraftChanges {
  const previous = createTaskDraft(source).recurrence;
  const next = draft.recurrence;
  return {
    hasContentChange: !hasSameContent(source.item, draft),
    hasDateChange: source.item.date !== draft.date,
    hasRuleChange: previous && next ? !hasSameRule(previous, next) : previous !== next,
    hasUntilChange: previous?.until !== next?.until,
  };
}

export function hasDraftChanges(source: DraftSource, draft: TaskDraft): boolean {
  return Object.values(getDraftChanges(source, draft)).includes(true);
}

function endsBefore({ recurrence }: TaskDraft, date: IsoDate): boolean {
  return recurrence !== null && recurrence.until !== null && recurrence.until < date;
}

/** Lists the scopes that the edit can apply to. The user chooses when there are several. */
export function listEditScopes(
  source: DraftSource,
  draft: TaskDraft,
): [SeriesScope, ...SeriesScope[]] {
  if (!source.series) return ['occurrence'];
  const changes = getDraftChanges(source, draft);
  if (!draft.recurrence || changes.hasRuleChange) return ['following'];
  if (!changes.hasDateChange) return changes.hasContentChange ? ['occurrence', 'all'] : ['all'];
  if (endsBefore(draft, draft.date)) return ['occurrence'];
  // Chosen weekdays do not depend on the anchor, so shifting it would not move the occurrences.
  if (draft.recurrence.weekdays.length > 0) return ['occurrence', 'following'];
  return ['occurrence', 'following', 'all'];
}

export function validateDraft(source: DraftSource, draft: TaskDraft): DraftErrors {
  const errors: DraftErrors = {};
  const { title, note } = trimDraft(draft);
  if (title === '') errors.title = 'empty';
  if (exceedsLength(title, MAX_TITLE_LENGTH)) errors.title = 'tooLong';
  if (exceedsLength(note, MAX_NOTE_LENGTH)) errors.note = 'tooLong';

  const keptSeries = getDraftChanges(source, draft).hasRuleChange ? null : source.series;
  if (endsBefore(draft, keptSeries?.anchorDate ?? draft.date))
    errors.recurrence = 'endsBeforeStart';
  return errors;
}

/** Returns the series that starts on the date of `draft`. */
export function toSeries(draft: TaskDraft, recurrence: Recurrence, id: string): Series {
  return {
    id,
    ...pickContent(draft),
    ...normalizeRecurrence(recurrence, draft.date),
    anchorDate: draft.date,
    exceptions: [],
  };
}
