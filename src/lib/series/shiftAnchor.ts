import { isSupportedDate, type IsoDate } from '@/lib/dates/isoDate';
import type { Series } from '@/lib/model/types';
import { createSchedule } from '@/lib/recurrence/schedule';

/**
 * Shifts the anchor and the exceptions so that the occurrence on `fromDate` falls on `toDate`.
 * A weekly result repeats on the weekday of `toDate` only.
 */
export function shiftAnchor(series: Series, fromDate: IsoDate, toDate: IsoDate): Series {
  const previousSchedule = createSchedule(series);
  const shiftedSeries = { ...series, anchorDate: toDate, weekdays: [] };
  const shiftedSchedule = createSchedule(shiftedSeries);
  const getShiftedIndex = (date: IsoDate) =>
    previousSchedule.getPeriodIndex(date) - previousSchedule.getPeriodIndex(fromDate);
  const exceptions = series.exceptions
    .flatMap((date) => shiftedSchedule.listPeriodDates(getShiftedIndex(date)))
    .filter((date) => date !== toDate && isSupportedDate(date));

  // A clamped date (28 February for the 31st) cannot be the anchor, because it changes the rule.
  // The anchor then goes to an earlier period, and exceptions hide the periods that this adds.
  const firstIndex = getShiftedIndex(series.anchorDate);
  const addedDates: IsoDate[] = [];
  for (let index = firstIndex; ; index -= 1) {
    const [anchorDate = toDate] = shiftedSchedule.listPeriodDates(index);
    if (!isSupportedDate(anchorDate)) return { ...shiftedSeries, exceptions };
    if (index < firstIndex) addedDates.unshift(anchorDate);
    const candidate = { ...shiftedSeries, anchorDate, exceptions: [...addedDates, ...exceptions] };
    if (createSchedule(candidate).listPeriodDates(-index).includes(toDate)) return candidate;
  }
}
