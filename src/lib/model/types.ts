import type { IsoDate, IsoMonth, Weekday } from '@/lib/dates/isoDate';
import type { ClockTime, Timestamp } from '@/lib/dates/wallClock';
import type { Settings } from '@/lib/settings/settings';

export const REMINDER_OFFSETS_MIN = [0, 5, 10, 30, 60, 1440, 2880] as const;
export type ReminderOffsetMin = (typeof REMINDER_OFFSETS_MIN)[number];

export const REPEAT_RULES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type RepeatRule = (typeof REPEAT_RULES)[number];

export const CALENDAR_SYSTEMS = ['gregorian', 'korean', 'chinese'] as const;
export type CalendarSystem = (typeof CALENDAR_SYSTEMS)[number];

/** The fields that an occurrence inherits from its series. */
export interface TaskContent {
  readonly title: string;
  readonly note: string;
  /** Null means all-day. */
  readonly time: ClockTime | null;
  readonly categoryId: string | null;
  readonly reminderOffsetMin: ReminderOffsetMin | null;
}

export interface Task extends TaskContent {
  readonly id: string;
  readonly date: IsoDate;
  readonly done: boolean;
  readonly doneAt: Timestamp | null;
  /** Set on an occurrence. A stored occurrence replaces the computed one on its date. */
  readonly seriesId: string | null;
  readonly sortOrder: number;
  readonly createdAt: Timestamp;
  readonly updatedAt: Timestamp;
}

export interface Recurrence {
  readonly rule: RepeatRule;
  /** Repeats every `intervalCount` days, weeks, months or years. */
  readonly intervalCount: number;
  /** Weekly rule only. Empty means the weekday of the anchor. */
  readonly weekdays: readonly Weekday[];
  /** Yearly rule only. */
  readonly calendarSystem: CalendarSystem;
  /** Inclusive. */
  readonly until: IsoDate | null;
}

export interface Series extends TaskContent, Recurrence {
  readonly id: string;
  readonly anchorDate: IsoDate;
  readonly exceptions: readonly IsoDate[];
}

export interface Category {
  readonly id: string;
  readonly name: string;
  /** `#RRGGBB`. The spelling is that of the backup format. */
  readonly colour: string;
  readonly sortOrder: number;
}

export interface DDay {
  readonly id: string;
  readonly title: string;
  readonly startDate: IsoDate;
  readonly createdAt: Timestamp;
}

/** The stored tasks of one month. Each list is non-empty and ordered by `sortOrder`. */
export type MonthPartition = Readonly<Record<IsoDate, readonly Task[]>>;
/** An edit replaces only the partitions and day lists it touches, so references detect changes. */
export type TaskIndex = Readonly<Record<IsoMonth, MonthPartition>>;

/** Everything that is stored and backed up. Immutable. */
export interface AppData {
  readonly tasks: TaskIndex;
  readonly series: readonly Series[];
  /** Ordered by `sortOrder`. */
  readonly categories: readonly Category[];
  readonly ddays: readonly DDay[];
  readonly settings: Settings;
}

/** The impure inputs of an edit, passed in so that the rules stay deterministic. */
export interface EditContext {
  readonly now: Timestamp;
  readonly createId: () => string;
}
