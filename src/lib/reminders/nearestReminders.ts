import { getLocalDate, getLocalTime } from '@/lib/dates/wallClock';
import type { Task } from '@/lib/model/types';
import type { ChecklistData } from '@/lib/tasks/checklist';

import {
  createCandidateIterators,
  toWallClockMinute,
  type ReminderCandidate,
} from './reminderCandidates';
import { getReminderInstant } from './reminderTime';

/** iOS keeps 64 pending notifications, and the badge uses the other four. */
const MAX_REMINDER_COUNT = 60;
const MAX_DAYLIGHT_SAVING_SHIFT_MIN = 120;

export interface Reminder {
  item: Task;
  fireAt: Date;
}

function toReminder({ item, offsetMin }: ReminderCandidate): Reminder {
  return { item, fireAt: getReminderInstant(item.date, item.time, offsetMin) };
}

/** Keeps `nearest` sorted and within the limit. Returns false if `candidate` is too late for it. */
function insertCandidate(nearest: ReminderCandidate[], candidate: ReminderCandidate): boolean {
  const index =
    nearest.findLastIndex(({ wallClockMinute }) => wallClockMinute <= candidate.wallClockMinute) +
    1;
  if (index === MAX_REMINDER_COUNT) return false;
  nearest.splice(index, 0, candidate);
  if (nearest.length > MAX_REMINDER_COUNT) nearest.pop();
  return true;
}

/**
 * Lists the first 60 reminders after `now`, however distant, in ascending `fireAt`. The cost depends
 * on the number of series and months, not on the number of tasks.
 */
export function listNearestReminders(data: ChecklistData, now: Date): Reminder[] {
  const today = getLocalDate(now);
  const currentMinute = toWallClockMinute(today, getLocalTime(now));

  function isPast(candidate: ReminderCandidate): boolean {
    const distanceMin = candidate.wallClockMinute - currentMinute;
    // Close to `now`, a daylight-saving change can make the wall clock disagree with the instant.
    return Math.abs(distanceMin) > MAX_DAYLIGHT_SAVING_SHIFT_MIN
      ? distanceMin < 0
      : toReminder(candidate).fireAt <= now;
  }

  // Each round reads one candidate per iterator. An iterator ends at its first rejected candidate,
  // because all of its remaining ones are later.
  const nearest: ReminderCandidate[] = [];
  let iterators = createCandidateIterators(data, today);
  while (iterators.length > 0) {
    iterators = iterators.filter((iterator) => {
      const result = iterator.next();
      return !result.done && (isPast(result.value) || insertCandidate(nearest, result.value));
    });
  }
  return nearest
    .map(toReminder)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}
