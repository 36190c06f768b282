import { format } from 'date-fns/format';
import fc from 'fast-check';

import { parseExifDate } from '../exifDate';

test("reads the time in the phone's time zone", () => {
  setTimeZone('America/New_York');
  expect(parseExifDate('2026:10:03 21:15:00')?.toISOString()).toBe('2026-10-04T01:15:00.000Z');
});

test.each([undefined, 20261003, '', '0000:00:00 00:00:00', '2026:02:30 10:00:00', '2026-10-03'])(
  'returns null for %p',
  (value) => {
    expect(parseExifDate(value)).toBeNull();
  },
);

test('reads back every formatted time', () => {
  setTimeZone('UTC');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2 ** 31 - 1 }), (seconds) => {
      const date = new Date(seconds * 1000);
      expect(parseExifDate(format(date, 'yyyy:MM:dd HH:mm:ss'))).toEqual(date);
    }),
  );
});
