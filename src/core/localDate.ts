import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

/** A calendar date as `YYYY-MM-DD`, with no time zone. Sorts and compares as a string. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** When an entry was logged: its ISO instant, and the phone's calendar date at that instant. */
export interface Timestamp {
  instant: string;
  localDate: LocalDate;
}

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** Contains every stored date. */
export const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** Returns the calendar date of `date` in the phone's current time zone. */
export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function toTimestamp(date: Date): Timestamp {
  return { instant: date.toISOString(), localDate: toLocalDate(date) };
}

/** Returns the number of days since 1970-01-01. Unaffected by time zones and daylight saving. */
function toDayNumber(localDate: LocalDate): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(localDate) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns 0 for Sunday to 6 for Saturday. */
function getWeekdayIndex(localDate: LocalDate): number {
  return new Date(localDate).getUTCDay();
}

export function getWeekStart(localDate: LocalDate, firstWeekdayIndex: number): LocalDate {
  const offset = (getWeekdayIndex(localDate) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(localDate, -offset);
}

export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function isInRange(localDate: LocalDate, range: DateRange): boolean {
  return localDate >= range.startDate && localDate <= range.endDate;
}

export function filterByRange<Entry extends { localDate: LocalDate }>(
  entries: readonly Entry[],
  range: DateRange,
): Entry[] {
  return entries.filter((entry) => isInRange(entry.localDate, range));
}

/** Counts both ends. */
export function countRangeDays({ startDate, endDate }: DateRange): number {
  return Math.max(0, countDaysBetween(startDate, endDate) + 1);
}

/** Returns `range` with `dayCount` more days at its start. */
export function extendRangeStart(range: DateRange, dayCount: number): DateRange {
  return { ...range, startDate: addDays(range.startDate, -dayCount) };
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) =>
    addDays(range.startDate, index),
  );
}

/** Uses the phone's current time zone. A time that daylight saving skips moves forward. */
export function toDateAtTime(localDate: LocalDate, hour: number, minute = 0): Date {
  return set(parseISO(localDate), { hours: hour, minutes: minute });
}

/** Returns the timestamp of a new entry for the day `localDate`, at the time of day of `now`. */
export function toTimestampOnDate(localDate: LocalDate, now: Date): Timestamp {
  if (localDate === toLocalDate(now)) return toTimestamp(now);
  return toTimestamp(toDateAtTime(localDate, now.getHours(), now.getMinutes()));
}
