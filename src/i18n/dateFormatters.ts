import type { TFunction } from 'i18next';

import { countDaysBetween, type DateRange, type LocalDate, type Timestamp } from '@/core/localDate';

const DATE_STYLES = {
  /** Sunday, January 10 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Sunday, Jan 10 */
  weekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Jan 10, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 10 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** 2027 */
  year: { year: 'numeric' },
  /** Sunday */
  weekday: { weekday: 'long' },
  /** Sun */
  weekdayShort: { weekday: 'short' },
  /** S */
  weekdayNarrow: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatOptions {
  localeTag: string;
  /** Null follows `localeTag`. */
  uses24HourClock: boolean | null;
  today: LocalDate;
}

export interface DateFormatters {
  formatDate(localDate: LocalDate, style?: DateStyle): string;
  /** "Today", "Yesterday", "Tomorrow", "Friday, Jan 8", or with the year when it is another. */
  formatDay(localDate: LocalDate): string;
  /** "Jan 4 – Jan 10, 2027" */
  formatDateRange(range: DateRange): string;
  /** The time of day in the phone's current time zone. */
  formatTime(instant: string | Date): string;
  /** "Today, 8:40 AM" */
  formatDayAndTime(timestamp: Timestamp): string;
}

function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Hermes on iOS passes the `calendar` option to Foundation, which does not know `gregory`. */
function addGregorianCalendar(localeTag: string): string {
  const [baseTag, ...extensions] = localeTag.split('-u-');
  return [`${baseTag}-u-ca-gregory`, ...extensions].join('-');
}

export function createDateFormatters(
  t: TFunction,
  { localeTag, uses24HourClock, today }: DateFormatOptions,
): DateFormatters {
  // A cached formatter keeps the time zone of its creation, so all of them format in UTC.
  const formatsByStyle = new Map<string, Intl.DateTimeFormat>();
  function formatInUtc(date: Date, styleName: string, options: Intl.DateTimeFormatOptions): string {
    const format =
      formatsByStyle.get(styleName) ??
      new Intl.DateTimeFormat(addGregorianCalendar(localeTag), { ...options, timeZone: 'UTC' });
    formatsByStyle.set(styleName, format);
    return format.format(date);
  }

  function formatDate(localDate: LocalDate, style: DateStyle = 'medium'): string {
    return formatInUtc(new Date(localDate), style, DATE_STYLES[style]);
  }

  function formatDay(localDate: LocalDate): string {
    const dayOffset = countDaysBetween(today, localDate);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === -1) return t('common.yesterday');
    if (dayOffset === 1) return t('common.tomorrow');
    return formatDate(localDate, isSameYear(localDate, today) ? 'weekdayMonthDay' : 'medium');
  }

  function formatTime(instant: string | Date): string {
    const date = new Date(instant);
    const hourCycle = uses24HourClock ? 'h23' : 'h12';
    return formatInUtc(new Date(Date.UTC(2000, 0, 1, date.getHours(), date.getMinutes())), 'time', {
      hour: 'numeric',
      minute: '2-digit',
      ...(uses24HourClock !== null && { hourCycle }),
    });
  }

  return {
    formatDate,
    formatDay,
    formatTime,
    formatDateRange: ({ startDate, endDate }) =>
      t('common.dateRange', {
        start: formatDate(startDate, isSameYear(startDate, endDate) ? 'monthDay' : 'medium'),
        end: formatDate(endDate),
      }),
    formatDayAndTime: ({ instant, localDate }) =>
      t('common.dayAndTime', { day: formatDay(localDate), time: formatTime(instant) }),
  };
}
