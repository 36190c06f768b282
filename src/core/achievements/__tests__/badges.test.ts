import { TEST_TODAY } from '@dev/testing/builders';

import { addDays, getRangeEndingOn } from '../../localDate';
import { convertUnitsToKg } from '../../units';
import { listBadgeStatuses, type BadgeStatus, type LogSummary } from '../badges';

const EMPTY_SUMMARY: LogSummary = {
  firstDoseDate: null,
  loggingStreaks: [],
  proteinStreaks: [],
  recordLowWeights: [],
  latestWeightKg: null,
};

function getBadgesByCode(summary: Partial<LogSummary>): Record<string, BadgeStatus> {
  const badges = listBadgeStatuses({ ...EMPTY_SUMMARY, ...summary }, 70, TEST_TODAY);
  return Object.fromEntries(badges.map((badge) => [badge.code, badge]));
}

/** Places `recordLowsKg` on consecutive days from 2026-12-01. */
function buildWeightSummary(recordLowsKg: number[], latestWeightKg: number): Partial<LogSummary> {
  const recordLowWeights = recordLowsKg.map((weightKg, index) => ({
    localDate: addDays('2026-12-01', index),
    weightKg,
  }));
  return { recordLowWeights, latestWeightKg };
}

test('an empty log lists every kind of badge as not earned', () => {
  const badges = Object.values(getBadgesByCode({}));
  expect(badges.map(({ code, earnedDate }) => [code, earnedDate])).toEqual(
    ['first_dose', 'protein_7', 'streak_7', 'streak_30', 'streak_100', 'weight_5'].map((code) => [
      code,
      null,
    ]),
  );
});

test('an ended streak keeps its badge, dated on its seventh day', () => {
  const loggingStreaks = [{ startDate: '2026-11-01', endDate: '2026-11-10' }];
  expect(getBadgesByCode({ loggingStreaks }).streak_7.earnedDate).toBe('2026-11-07');
});

test('progress toward a streak badge is the current streak', () => {
  const loggingStreaks = [getRangeEndingOn('2026-11-30', 20), getRangeEndingOn(TEST_TODAY, 3)];
  expect(getBadgesByCode({ loggingStreaks }).streak_30.progress).toBe(3);
});

test('each 5 kg lost earns a badge on the day that reached it', () => {
  const badges = getBadgesByCode(buildWeightSummary([100, 96, 95, 89], 89));
  expect([badges.weight_5.earnedDate, badges.weight_10.earnedDate]).toEqual([
    '2026-12-03',
    '2026-12-04',
  ]);
});

test('regained weight keeps the badge and lowers the progress toward the next', () => {
  const badges = getBadgesByCode(buildWeightSummary([100, 94], 98));
  expect([badges.weight_5.earnedDate, badges.weight_10.progress]).toEqual(['2026-12-02', 2]);
});

test('a loss of 11 lb earns the first weight badge', () => {
  const [startKg, endKg] = [220, 209].map((weight) => convertUnitsToKg(weight, 'lb'));
  const badges = getBadgesByCode(buildWeightSummary([startKg, endKg], endKg));
  expect(badges.weight_5.earnedDate).toBe('2026-12-02');
});

test('no badge below the goal weight is offered', () => {
  expect(getBadgesByCode(buildWeightSummary([78, 72], 72))).not.toHaveProperty('weight_10');
});
