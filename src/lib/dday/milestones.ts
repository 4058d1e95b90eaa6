import { range } from 'es-toolkit';

import { addDays, countDaysBetween, type IsoDate } from '@/lib/dates/isoDate';
import type { DDay } from '@/lib/model/types';

const MILESTONE_INTERVAL_DAYS = 100;
const MAJOR_MILESTONE_INTERVAL_DAYS = 1000;

export interface Milestone {
  dayCount: number;
  date: IsoDate;
  /** True at every multiple of 1000 days. */
  isMajor: boolean;
}

/** `startDate` is day 1, so the result is 0 or less when `date` is before it. */
function getDayCount(startDate: IsoDate, date: IsoDate): number {
  return countDaysBetween(startDate, date) + 1;
}

/** Returns `D+n` from `startDate` on, and `D-n` when `startDate` is n days after `today`. */
export function formatDayCounter(startDate: IsoDate, today: IsoDate): string {
  if (startDate > today) return `D-${countDaysBetween(today, startDate)}`;
  return `D+${getDayCount(startDate, today)}`;
}

function createMilestone(startDate: IsoDate, dayCount: number): Milestone {
  return {
    dayCount,
    date: addDays(startDate, dayCount - 1),
    isMajor: dayCount % MAJOR_MILESTONE_INTERVAL_DAYS === 0,
  };
}

/** Returns the smallest positive multiple of `interval` that is at least `dayCount`. */
function roundUpToInterval(dayCount: number, interval: number): number {
  return Math.max(1, Math.ceil(dayCount / interval)) * interval;
}

/** Returns the first milestone on or after `today`. */
export function getNextMilestone(startDate: IsoDate, today: IsoDate): Milestone {
  const dayCount = getDayCount(startDate, today);
  return createMilestone(startDate, roundUpToInterval(dayCount, MILESTONE_INTERVAL_DAYS));
}

/** Returns the elapsed fraction, from 0 to 1, of the interval that ends at the next milestone. */
export function getMilestoneProgress(startDate: IsoDate, today: IsoDate): number {
  const remainingDayCount = countDaysBetween(today, getNextMilestone(startDate, today).date);
  return Math.max(0, MILESTONE_INTERVAL_DAYS - remainingDayCount) / MILESTONE_INTERVAL_DAYS;
}

/** Lists every milestone from day 100 through the first major one on or after `today`. */
export function listMilestones(startDate: IsoDate, today: IsoDate): Milestone[] {
  const dayCount = getDayCount(startDate, today);
  const lastDayCount = roundUpToInterval(dayCount, MAJOR_MILESTONE_INTERVAL_DAYS);
  return range(MILESTONE_INTERVAL_DAYS, lastDayCount + 1, MILESTONE_INTERVAL_DAYS).map(
    (milestoneDayCount) => createMilestone(startDate, milestoneDayCount),
  );
}

export function listMilestonesOnDate(
  ddays: readonly DDay[],
  date: IsoDate,
): { dday: DDay; dayCount: number }[] {
  return ddays
    .map((dday) => ({ dday, dayCount: getDayCount(dday.startDate, date) }))
    .filter(({ dayCount }) => dayCount > 0 && dayCount % MILESTONE_INTERVAL_DAYS === 0);
}
