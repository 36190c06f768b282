import { buildSymptom, TEST_TODAY } from '@dev/testing/builders';
import { buildDailyWeights, buildReportLog } from '@dev/testing/reportBuilders';

import type { ReportLog } from '../rangeSummary';
import { buildWeeklyReport, type WeeklyReport } from '../weeklyReport';

function buildReport(overrides: Partial<ReportLog>): WeeklyReport {
  return buildWeeklyReport(buildReportLog(overrides), '2027-01-04', TEST_TODAY);
}

test('compares the average weights of two weeks', () => {
  const dailyWeights = buildDailyWeights({ '2027-01-03': 91, '2027-01-04': 90, '2027-01-10': 89 });
  const { week, changes } = buildReport({ dailyWeights });
  expect([week.averages.weightKg, changes.weightKg]).toEqual([89.5, -1.5]);
});

test('has no change when the previous week is unknown', () => {
  const dailyWeights = buildDailyWeights({ '2027-01-04': 90 });
  expect(buildReport({ dailyWeights }).changes.weightKg).toBeNull();
});

test('does not count a day without an entry as zero', () => {
  const dailyWater = [
    { localDate: '2027-01-04', ml: 1000 },
    { localDate: '2027-01-08', ml: 2000 },
  ];
  expect(buildReport({ dailyWater }).week.averages.waterMl).toBe(1500);
});

test("leaves today's incomplete total out of the average, but shows it for the day", () => {
  const dailyNutrition = [
    { localDate: '2027-01-09', kcal: 1500, proteinG: 90 },
    { localDate: TEST_TODAY, kcal: 300, proteinG: 20 },
  ];
  const { week, days } = buildReport({ dailyNutrition });
  expect([week.averages.proteinG, days[6].averages.proteinG]).toEqual([90, 20]);
});

test('tallies symptoms by severity, most frequent type first', () => {
  const symptoms = [
    buildSymptom({ type: 'nausea', severity: 5 }),
    buildSymptom({ type: 'reflux', severity: 1 }),
    buildSymptom({ type: 'reflux', severity: 3 }),
  ];
  expect(buildReport({ symptoms }).week.symptomTallies).toEqual([
    { type: 'reflux', count: 2, severityCounts: [1, 0, 1, 0, 0] },
    { type: 'nausea', count: 1, severityCounts: [0, 0, 0, 0, 1] },
  ]);
});

test('a week is empty when only the previous one has entries', () => {
  const report = buildReport({ symptoms: [buildSymptom({ localDate: '2027-01-03' })] });
  expect([report.week.isEmpty, report.previousWeek.isEmpty]).toEqual([true, false]);
});
