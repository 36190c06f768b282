import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const EXIF_DATE_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})$/;

/** Reads EXIF's `YYYY:MM:DD HH:MM:SS` in the phone's time zone. Returns null for any other value. */
export function parseExifDate(value: unknown): Date | null {
  if (typeof value !== 'string' || !EXIF_DATE_PATTERN.test(value)) return null;
  const date = parseISO(value.replace(EXIF_DATE_PATTERN, '$1-$2-$3T$4'));
  return isValid(date) ? date : null;
}
