import { TEST_NOW } from '@dev/testing/builders';
import { buildHealthRecord } from '@dev/testing/weightBuilders';

import { toWeightEntry } from '../healthRecord';

const NOW = new Date(TEST_NOW);
const MEASURED_AT = new Date('2027-01-05T22:00:00Z');

beforeEach(() => setTimeZone('America/Los_Angeles'));

test('the date is that of the place where the weight was measured', () => {
  const record = buildHealthRecord({ measuredAt: MEASURED_AT, utcOffsetSeconds: 9 * 3600 });
  expect(toWeightEntry(record, 'id', NOW)?.localDate).toBe('2027-01-06');
});

test('a record without an offset uses the time zone of the phone', () => {
  const record = buildHealthRecord({ measuredAt: MEASURED_AT, utcOffsetSeconds: null });
  expect(toWeightEntry(record, 'id', NOW)?.localDate).toBe('2027-01-05');
});

test.each([29.9, 350.1, NaN])('a weight of %d kg is rejected', (weightKg) => {
  expect(toWeightEntry(buildHealthRecord({ weightKg }), 'id', NOW)).toBeNull();
});

test('a record from tomorrow is rejected', () => {
  const record = buildHealthRecord({ measuredAt: new Date('2027-01-11T07:00:00Z') });
  expect(toWeightEntry(record, 'id', NOW)).toBeNull();
});
