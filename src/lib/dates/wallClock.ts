import { padToTwoDigits, parseIsoDate, toIsoDate, type IsoDate } from './isoDate';

/** `HH:mm` on a 24-hour clock, with no time zone. */
export type ClockTime = string;
/** An ISO 8601 instant in UTC, as `Date.prototype.toISOString` writes it. */
export type Timestamp = string;

export const MS_PER_MINUTE = 60_000;

export function parseClockTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function toClockTime(hour: number, minute: number): ClockTime {
  return `${padToTwoDigits(hour)}:${padToTwoDigits(minute)}`;
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return toIsoDate({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

/** Returns the time of `instant` in the device's time zone. */
export function getLocalTime(instant: Date): ClockTime {
  return toClockTime(instant.getHours(), instant.getMinutes());
}

/**
 * Resolves a wall-clock time in the device's time zone. As ECMAScript specifies, a time that a
 * daylight-saving change skips moves forward by the gap, and a repeated time uses its first instant.
 */
export function toLocalInstant(date: IsoDate, time: ClockTime): Date {
  const { year, month, day } = parseIsoDate(date);
  const { hour, minute } = parseClockTime(time);
  return new Date(year, month - 1, day, hour, minute);
}
