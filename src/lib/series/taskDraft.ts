import type { IsoDate } from '@/lib/dates/isoDate';
import { exceedsLength, MAX_NOTE_LENGTH } from '@/lib/model/textLimits';
import { toSingleLine, validateTitle, type TitleError } from '@/lib/model/titleRules';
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

interface DraftChanges {
  hasContentChange: boolean;
  hasDateChange: boolean;
  /** Includes adding and removing the repeat. */
  hasRuleChange: boolean;
  hasUntilChange: boolean;
}

export interface DraftErrors {
  title?: TitleError;
  note?: 'tooLong';
  recurrence?: 'endsBeforeStart';
}

export function createTaskDraft({ item, series }: DraftSource): TaskDraft {
  const recurrence = series && normalizeRecurrence(series, item.date);
  return { ...pickContent(item), date: item.date, recurrence };
}

export function trimDraft(draft: TaskDraft): TaskDraft {
  return { ...draft, title: toSingleLine(draft.title) };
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
  const titleError = validateTitle(draft.title);
  if (titleError) errors.title = titleError;
  // A restored note can exceed the limit, which must not block an edit of the other fields.
  const hasNoteChange = draft.note !== source.item.note;
  if (hasNoteChange && exceedsLength(draft.note, MAX_NOTE_LENGTH)) errors.note = 'tooLong';

  const keptSeries = getDraftChanges(source, draft).hasRuleChange ? null : source.series;
  if (endsBefore(draft, keptSeries?.anchorDate ?? draft.date)) {
    errors.recurrence = 'endsBeforeStart';
  }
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
