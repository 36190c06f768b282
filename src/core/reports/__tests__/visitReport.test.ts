import fc from 'fast-check';

import { buildDose, buildMedication, buildSymptom, TEST_TODAY } from '@dev/testing/builders';
import { buildDailyWeights, buildReportLog } from '@dev/testing/reportBuilders';

import { addDays } from '../../localDate';
import { calculateSum } from '../../numbers';
import type { ReportLog } from '../rangeSummary';
import { buildVisitReport, type VisitReport } from '../visitReport';

const RANGE = { startDate: '2026-12-01', endDate: '2026-12-31' };
const MONDAY_INDEX = 1;

function buildReport(overrides: Partial<ReportLog>, firstWeekdayIndex = MONDAY_INDEX): VisitReport {
  return buildVisitReport(buildReportLog(overrides), RANGE, TEST_TODAY, firstWeekdayIndex);
}

test('measures the change between the first and last weights in the range', () => {
  const dailyWeights = buildDailyWeights({
    '2026-11-30': 104,
    '2026-12-02': 100,
    '2026-12-30': 95,
  });
  expect(buildReport({ dailyWeights }).weightChange).toMatchObject({
    changeKg: -5,
    changeRatio: -0.05,
  });
});

test('has no weight change for one day of weigh-ins', () => {
  const dailyWeights = buildDailyWeights({ '2026-12-02': 100 });
  expect(buildReport({ dailyWeights }).weightChange).toBeNull();
});

test('includes the days before the range in the first trend value', () => {
  const dailyWeights = buildDailyWeights({ '2026-11-30': 102, '2026-12-01': 100 });
  expect(buildReport({ dailyWeights }).trendPoints).toMatchObject([{ trendKg: 101 }]);
});

test('limits the dose periods to the range', () => {
  const doses = [
    buildDose({ localDate: '2026-11-20', doseMg: 2.5 }),
    buildDose({ localDate: '2026-11-27', doseMg: 5 }),
    buildDose({ localDate: '2026-12-25', doseMg: 7.5 }),
  ];
  expect(buildReport({ doses }).dosePeriods).toMatchObject([
    { doseMg: 5, startDate: '2026-12-01', endDate: '2026-12-11' },
    { doseMg: 7.5, startDate: '2026-12-25', endDate: '2026-12-31' },
  ]);
});

test('keeps an empty week only between logged ones', () => {
  const dailyWeights = buildDailyWeights({ '2026-12-08': 100, '2026-12-22': 99 });
  const startDates = buildReport({ dailyWeights }).weeks.map((week) => week.range.startDate);
  expect(startDates).toEqual(['2026-12-07', '2026-12-14', '2026-12-21']);
});

test('lists a daily dose only if it has a note', () => {
  const doses = [
    buildDose({ localDate: '2026-12-01' }),
    buildDose({ localDate: '2026-12-02', notes: 'Late' }),
  ];
  const medications = [buildMedication({ intervalDays: 1 })];
  expect(buildReport({ doses, medications }).doses).toMatchObject([{ notes: 'Late' }]);
});

test('counts the days from the dose that preceded each symptom', () => {
  const doses = [buildDose({ localDate: '2026-12-03' }), buildDose({ localDate: '2026-12-10' })];
  const symptoms = [
    buildSymptom({ localDate: '2026-12-02' }),
    buildSymptom({ localDate: '2026-12-10', at: '2026-12-10T06:00:00.000Z' }),
    buildSymptom({ localDate: '2026-12-11' }),
  ];
  const dayCounts = buildReport({ doses, symptoms }).symptoms.map((entry) => entry.daysSinceDose);
  expect(dayCounts).toEqual([null, 7, 1]);
});

test('beyond 100 symptoms, lists only those with a note or a high severity', () => {
  const localDate = '2026-12-05';
  const notableSymptoms = [
    buildSymptom({ localDate, severity: 4 }),
    buildSymptom({ localDate, notes: 'After dinner' }),
  ];
  const otherSymptoms = Array.from({ length: 99 }, () => buildSymptom({ localDate, severity: 3 }));
  const report = buildReport({ symptoms: [...notableSymptoms, ...otherSymptoms] });
  expect(report).toMatchObject({ symptoms: notableSymptoms, summary: { symptomCount: 101 } });
});

test('the weeks add up to the summary', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -10, max: 40 })),
      fc.nat(6),
      (dayOffsets, firstWeekdayIndex) => {
        const dates = dayOffsets.map((offset) => addDays(RANGE.startDate, offset)).sort();
        const symptoms = dates.map((localDate) => buildSymptom({ localDate }));
        const { weeks, summary } = buildReport({ symptoms }, firstWeekdayIndex);
        expect(calculateSum(weeks.map((week) => week.symptomCount))).toBe(summary.symptomCount);
      },
    ),
  );
});
