import fastCheck from 'fast-check';

import {
  addDays,
  countDaysBetween,
  getWeekStart,
  toLocalDate,
  toTimestampOnDate,
} from '../localDate';

describe.each([
  ['Asia/Singapore', '+08:00'],
  ['Pacific/Auckland', '+12:00'],
  ['America/Los_Angeles', '-07:00'],
])('regression 6: in %s', (timeZone, offset) => {
  test.each(['00:30', '12:30', '23:30'])('the date at %s is the local one', (time) => {
    setTimeZone(timeZone);
    expect(toLocalDate(new Date(`2026-06-01T${time}${offset}`))).toBe('2026-06-01');
  });
});

test('countDaysBetween inverts addDays across daylight saving changes', () => {
  setTimeZone('Europe/Berlin');
  fastCheck.assert(
    fastCheck.property(fastCheck.integer({ min: -9000, max: 9000 }), (dayCount) => {
      expect(countDaysBetween('2026-03-22', addDays('2026-03-22', dayCount))).toBe(dayCount);
    }),
  );
});

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])('with first weekday %i, the week of 2027-01-10 starts on %s', (weekdayIndex, expected) => {
  expect(getWeekStart('2027-01-10', weekdayIndex)).toBe(expected);
});

test('a timestamp on an earlier date keeps the current time of day', () => {
  expect(toTimestampOnDate('2027-01-09', new Date('2027-01-10T14:30:00Z'))).toEqual({
    instant: '2027-01-09T14:30:00.000Z',
    localDate: '2027-01-09',
  });
});
