import { simulateInsightLogs, type Scenario } from '@dev/testing/simulateInsightLog';

import type { PatternKind } from '../candidates';
import { findPatterns, type Pattern } from '../findPatterns';
import { buildLogDays } from '../logDays';

const LOG_COUNT = 200;
const SEED = 1;

type Effect = NonNullable<Scenario['effect']>;

const FATIGUE_AFTER_LOW_WATER: Effect = {
  symptomType: 'fatigue',
  isTriggered: (_, previousDay) => previousDay?.isWaterLow === true,
};
const FOOD_NOISE_AFTER_LOW_PROTEIN: Effect = {
  symptomType: 'food_noise',
  isTriggered: (_, previousDay) => previousDay?.isProteinLow === true,
};
const NAUSEA_AFTER_DOSE: Effect = { symptomType: 'nausea', isTriggered: (index) => index < 2 };
const FOOD_NOISE_BEFORE_DOSE: Effect = {
  symptomType: 'food_noise',
  isTriggered: (index) => index >= 5,
};

function measureRate(scenario: Scenario, isMatch: (pattern: Pattern) => boolean): number {
  const matchingLogs = simulateInsightLogs(scenario, LOG_COUNT, SEED).filter((log) =>
    findPatterns(buildLogDays(log), log.proteinTargetG).some(isMatch),
  );
  return matchingLogs.length / LOG_COUNT;
}

test.each([7, 1])(
  'reports a pattern in at most 2.5%% of noise logs, interval %i',
  (intervalDays) => {
    expect(measureRate({ intervalDays }, () => true)).toBeLessThanOrEqual(0.025);
  },
);

test.each<PatternKind>(['hydration', 'protein'])(
  'reports %s in at most 3%% of logs where the dose moves both intake and fatigue',
  (kind) => {
    const scenario: Scenario = {
      getLowIntakeProbability: (index) => (index < 3 ? 0.85 : 0.25),
      effect: { symptomType: 'fatigue', isTriggered: (index) => index >= 1 && index <= 3 },
    };
    expect(measureRate(scenario, (pattern) => pattern.kind === kind)).toBeLessThanOrEqual(0.03);
  },
);

test.each<[PatternKind, number, Effect]>([
  ['hydration', 7, FATIGUE_AFTER_LOW_WATER],
  ['hydration', 1, FATIGUE_AFTER_LOW_WATER],
  ['protein', 7, FOOD_NOISE_AFTER_LOW_PROTEIN],
  ['protein', 1, FOOD_NOISE_AFTER_LOW_PROTEIN],
  ['symptom_dose', 7, NAUSEA_AFTER_DOSE],
  ['food_noise', 7, FOOD_NOISE_BEFORE_DOSE],
])('finds at least 90%% of planted %s patterns, interval %i', (kind, intervalDays, effect) => {
  const rate = measureRate(
    { intervalDays, effect },
    (pattern) => pattern.kind === kind && pattern.symptomType === effect.symptomType,
  );
  expect(rate).toBeGreaterThanOrEqual(0.9);
});
