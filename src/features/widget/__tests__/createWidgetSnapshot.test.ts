import { selectWidgetDay, type WidgetDay } from '@/core/widget/widgetSnapshot';
import { TEST_TODAY } from '@dev/testing/builders';
import { createTestFormatters } from '@dev/testing/createTestFormatters';

import { createWidgetSnapshot } from '../createWidgetSnapshot';
import type { WidgetFigures } from '../loadWidgetFigures';

function getDay(overrides: Partial<WidgetFigures>, localDate = TEST_TODAY): WidgetDay {
  const figures = { today: TEST_TODAY, nextDoseDate: null, proteinG: 54.4, proteinTargetG: 85 };
  const localization = { ...createTestFormatters(), isRtl: false };
  const snapshot = createWidgetSnapshot({ ...figures, ...overrides }, localization);
  return selectWidgetDay(snapshot, localDate);
}

test.each([
  ['2027-01-10', 'Next dose', 'Jan 17'],
  ['2027-01-11', 'Next dose', 'Sunday'],
  ['2027-01-16', 'Next dose', 'Tomorrow'],
  ['2027-01-17', 'Next dose', 'Today'],
  ['2027-01-18', 'Dose was due', 'Jan 17'],
  ['2027-03-01', 'Dose was due', 'Jan 17'],
])('one snapshot reads on %s as "%s: %s"', (localDate, doseLabel, doseText) => {
  expect(getDay({ nextDoseDate: '2027-01-17' }, localDate)).toMatchObject({ doseLabel, doseText });
});

test('invites the first dose when none is logged', () => {
  expect(getDay({ nextDoseDate: null }).doseText).toBe('Log first dose');
});

test('shows protein out of the target', () => {
  expect(getDay({}).proteinText).toMatch(/^54 of 85\sg$/);
});

test('the bar stops at the target', () => {
  expect(getDay({ proteinG: 120 }).proteinFraction).toBe(1);
});

test('regression 7: the next day starts at 0 g', () => {
  expect(getDay({}, '2027-01-11')).toMatchObject({
    proteinText: expect.stringMatching(/^0 of/),
    proteinFraction: 0,
  });
});
