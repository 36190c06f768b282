import {
  MS_PER_MINUTE,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type Timestamp,
} from '../localDate';
import {
  DATE_ORDERS,
  type CalendarReading,
  type DateFields,
  type DateOrder,
  type DateReading,
} from './dateText';

const MIN_YEAR = 1950;
/** Thai spreadsheets count years in the Buddhist era, in which 2026 is 2569. */
const BUDDHIST_ERA = { minYear: 2500, offset: 543 };
/** The hour of an entry whose file gives no time. */
const DEFAULT_HOUR = 12;

function toFullYear(year: number): number {
  if (year < 100) return 2000 + year;
  return year >= BUDDHIST_ERA.minYear ? year - BUDDHIST_ERA.offset : year;
}

/** Returns null when `fields` are not a calendar date in `order`. */
export function toCalendarDate(fields: DateFields, order: DateOrder): LocalDate | null {
  const year = toFullYear(fields[order.indexOf('y')]);
  const month = fields[order.indexOf('m')];
  const day = fields[order.indexOf('d')];
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid && year >= MIN_YEAR && year <= 9999 ? date.toISOString().split('T')[0] : null;
}

function countDistinct(fieldsList: DateFields[], fieldIndex: number): number {
  return new Set(fieldsList.map((fields) => fields[fieldIndex])).size;
}

/**
 * Returns the orders that remain possible for dates that leave their order open. More than one
 * means that the user must choose: either no row rules an order out, or the rows contradict.
 */
export function inferDateOrders(fieldsList: DateFields[]): DateOrder[] {
  // Almost any `dd/mm/yy` is also a valid `yy/mm/dd`, but a log has fewer years than days.
  const mayStartWithYear = countDistinct(fieldsList, 0) <= countDistinct(fieldsList, 2);
  const orders = DATE_ORDERS.filter((order) => order !== 'ymd' || mayStartWithYear);
  const datesByRow = fieldsList
    .map((fields) => orders.map((order) => toCalendarDate(fields, order)))
    .filter((dates) => dates.some(Boolean));

  const fittingOrders = orders.filter((_, index) => datesByRow.every((dates) => dates[index]));
  if (fittingOrders.length === 0) {
    return orders.filter((_, index) => datesByRow.some((dates) => dates[index]));
  }
  const isOrderIrrelevant = datesByRow.every(
    (dates) => new Set(fittingOrders.map((order) => dates[orders.indexOf(order)])).size === 1,
  );
  return isOrderIrrelevant ? [fittingOrders[0]] : fittingOrders;
}

function resolveCalendarReading(
  { fields, order, time }: CalendarReading,
  fileOrder: DateOrder,
  now: Date,
): Timestamp | null {
  const localDate = toCalendarDate(fields, order ?? fileOrder);
  if (!localDate) return null;
  const [year, month, day] = localDate.split('-').map(Number);
  if (!time) {
    const noon = new Date(year, month - 1, day, DEFAULT_HOUR);
    // A later instant would outrank the weigh-ins that the user adds this morning.
    const isLaterToday = noon > now && localDate === toLocalDate(now);
    return { localDate, instant: (isLaterToday ? now : noon).toISOString() };
  }
  const { hour, minute, second, offsetMinutes } = time;
  if (hour > 23 || minute > 59 || second > 59) return null;
  if (offsetMinutes === null) {
    return {
      localDate,
      instant: new Date(year, month - 1, day, hour, minute, second).toISOString(),
    };
  }
  const date = new Date(
    Date.UTC(year, month - 1, day, hour, minute, second) - offsetMinutes * MS_PER_MINUTE,
  );
  // UTC says nothing about where the user was. Any other offset is the user's own.
  return offsetMinutes === 0 ? toTimestamp(date) : { localDate, instant: date.toISOString() };
}

/** Returns null for a date or a time that does not exist. */
export function resolveDate(
  reading: DateReading,
  fileOrder: DateOrder,
  now: Date,
): Timestamp | null {
  if (reading.kind === 'unix') return toTimestamp(new Date(reading.epochMs));
  return resolveCalendarReading(reading, fileOrder, now);
}
