import type { ReminderTarget } from './reminderTarget';

export interface ReminderContent {
  fireAt: Date;
  title: string;
  body: string;
  target: ReminderTarget;
  /** True when `title` is generic text instead of the task's title. */
  isTitleHidden: boolean;
}

const TITLE_SHOWN_PREFIX = 'shown';
const TITLE_HIDDEN_PREFIX = 'hidden';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. It detects a change, and is synchronous, unlike the platform's SHA-256. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}

/** The id changes with any field of the content, so comparing ids finds stale notifications. */
export function createReminderId(content: ReminderContent): string {
  const { fireAt, title, body, target, isTitleHidden } = content;
  return [
    isTitleHidden ? TITLE_HIDDEN_PREFIX : TITLE_SHOWN_PREFIX,
    target.date,
    target.itemKey,
    fireAt.getTime(),
    hashText(`${title}\n${body}`),
  ].join('_');
}

export function showsTaskTitle(reminderId: string): boolean {
  return reminderId.startsWith(TITLE_SHOWN_PREFIX);
}
