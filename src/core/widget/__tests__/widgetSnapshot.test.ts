import fc from 'fast-check';

import { buildWidgetSnapshot } from '@dev/testing/buildWidgetSnapshot';

import { addDays } from '../../localDate';
import { listWidgetDates, selectWidgetDay } from '../widgetSnapshot';

const TODAY = '2027-01-10';

test('the dates run to the day after the next dose', () => {
  expect(listWidgetDates(TODAY, '2027-01-12')).toEqual([
    TODAY,
    '2027-01-11',
    '2027-01-12',
    '2027-01-13',
  ]);
});

test.each([null, '2027-01-03', TODAY])('the dates end tomorrow for the due date %s', (dueDate) => {
  expect(listWidgetDates(TODAY, dueDate)).toEqual([TODAY, '2027-01-11']);
});

test('a date before the snapshot selects its first day', () => {
  const snapshot = buildWidgetSnapshot([TODAY, '2027-01-11']);

  expect(selectWidgetDay(snapshot, '2027-01-09').localDate).toBe(TODAY);
});

test('on any later date, the selected day is that date or is also past the due date', () => {
  const dueOffsets = fc.integer({ min: -30, max: 28 });
  fc.assert(
    fc.property(dueOffsets, fc.integer({ min: 1, max: 60 }), (dueOffset, elapsedDays) => {
      const dueDate = addDays(TODAY, dueOffset);
      const date = addDays(TODAY, elapsedDays);
      const snapshot = buildWidgetSnapshot(listWidgetDates(TODAY, dueDate));
      const { localDate } = selectWidgetDay(snapshot, date);
      return localDate === date || (localDate > TODAY && localDate > dueDate && date > localDate);
    }),
  );
});
