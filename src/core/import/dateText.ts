import { MS_PER_DAY } from '../localDate';
import { normalizeDigits } from '../parseNumber';
import { findMonthNumber } from './monthNames';
import { splitWords } from './splitWords';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export type DateFields = [number, number, number];

export interface TimeOfDay {
  hour: number;
  minute: number;
  second: number;
  /** Null for a local time. */
  offsetMinutes: number | null;
}

export interface CalendarReading {
  kind: 'calendar';
  /** In the order in which the text has them. */
  fields: DateFields;
  /** Null when the text leaves the order open, as `02/03/2026` does. */
  order: DateOrder | null;
  time: TimeOfDay | null;
}

export type DateReading = CalendarReading | { kind: 'unix'; epochMs: number };

const MAX_DATE_TEXT_LENGTH = 80;
/** Captures the hour, the minute, the second and the offset. */
const TIME_PATTERN =
  /(\d{1,2})[:h](\d{2})(?::(\d{2})(?:[.,]\d+)?)?(?: ?(?:utc|gmt)? ?([+-]\d{2}:?\d{2}|z|utc|gmt)\b)?/i;
/** A time such as `18.30`, which is only recognized after a whole date. */
const DOTTED_TIME_PATTERN = /^(\d+\D+\d+\D+\d+\D* \d{1,2})\.(\d{2})(?:\.(\d{2}))?$/;
const AM_PATTERN = /(?:\b|\d)a\.? ?m\b|午前|上午|오전/i;
const PM_PATTERN = /(?:\b|\d)p\.? ?m\b|午後|下午|오후/i;
const UNIX_SECONDS_PATTERN = /^\d{10}(?:\.\d+)?$/;
const UNIX_MS_PATTERN = /^\d{13}$/;
/** Days since 1899-12-30, between 1954 and 2064. The fraction is the time of day. */
const SPREADSHEET_SERIAL_PATTERN = /^[2-5]\d{4}(?:[.,]\d+)?$/;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const COMPACT_DATE_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})(?!\d)/;

function parseOffsetMinutes(text: string | undefined): number | null {
  if (text === undefined) return null;
  const [, sign, hours = '0', minutes = '0'] = /([+-])(\d{2}):?(\d{2})/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function toTimeOfDay(match: RegExpExecArray, text: string): TimeOfDay {
  const [, hourText, minuteText, secondText = '0', offsetText] = match;
  let hour = Number(hourText);
  if (hour < 12 && PM_PATTERN.test(text)) hour += 12;
  if (hour === 12 && AM_PATTERN.test(text)) hour = 0;
  const offsetMinutes = parseOffsetMinutes(offsetText);
  return { hour, minute: Number(minuteText), second: Number(secondText), offsetMinutes };
}

/** Rewrites a spreadsheet's serial number as an ISO date, with a time if it has a fraction. */
function expandSerial(serialText: string): string {
  const serial = Number(serialText.replace(',', '.'));
  const epochMs = SPREADSHEET_EPOCH_MS + Math.round((serial * MS_PER_DAY) / 1000) * 1000;
  const [date, time] = new Date(epochMs).toISOString().split(/[T.]/);
  return Number.isInteger(serial) ? date : `${date} ${time}`;
}

function readFields(text: string): Pick<CalendarReading, 'fields' | 'order'> | null {
  const digitGroups = text.replace(COMPACT_DATE_PATTERN, '$1-$2-$3').match(/\d+/g) ?? [];
  const [first, second, third] = digitGroups.map(Number);
  const isYearFirst = digitGroups[0]?.length === 4;
  if (digitGroups.length === 3) {
    return { fields: [first, second, third], order: isYearFirst ? 'ymd' : null };
  }
  if (digitGroups.length !== 2) return null;
  const month = findMonthNumber(splitWords(text.replace(/\d/g, ' ')));
  return month ? { fields: [first, month, second], order: isYearFirst ? 'ymd' : 'dmy' } : null;
}

/** Splits a date, with or without a time, into numbers. Returns null when `rawText` is not one. */
export function parseDateText(rawText: string): DateReading | null {
  if (rawText.length > MAX_DATE_TEXT_LENGTH) return null;
  const text = normalizeDigits(rawText)
    .replace(/^[\d.,]+(?= |$)/, (token) =>
      SPREADSHEET_SERIAL_PATTERN.test(token) ? expandSerial(token) : token,
    )
    .replace(DOTTED_TIME_PATTERN, (_, dateAndHour, minute, second = '00') =>
      [dateAndHour, minute, second].join(':'),
    );
  if (UNIX_SECONDS_PATTERN.test(text)) return { kind: 'unix', epochMs: Number(text) * 1000 };
  if (UNIX_MS_PATTERN.test(text)) return { kind: 'unix', epochMs: Number(text) };

  const timeMatch = TIME_PATTERN.exec(text);
  const date = readFields(timeMatch ? text.replace(timeMatch[0], ' ') : text);
  return date && { kind: 'calendar', ...date, time: timeMatch && toTimeOfDay(timeMatch, text) };
}
