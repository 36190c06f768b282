import type { PatternKind } from '@/core/insights/candidates';
import { findPatterns, type Pattern } from '@/core/insights/findPatterns';
import { buildLogDays } from '@/core/insights/logDays';

import { simulateInsightLogs, type Scenario } from './simulateInsightLog';

export interface DetectionCase {
  name: string;
  scenario: Scenario;
  isMatch(pattern: Pattern): boolean;
}

type Effect = NonNullable<Scenario['effect']>;

const AFTER_LOW_WATER: Effect = {
  symptomType: 'fatigue',
  isTriggered: (_, previousDay) => previousDay?.isWaterLow === true,
};
const AFTER_LOW_PROTEIN: Effect = {
  symptomType: 'food_noise',
  isTriggered: (_, previousDay) => previousDay?.isProteinLow === true,
};
const AFTER_DOSE: Effect = { symptomType: 'nausea', isTriggered: (index) => index < 2 };
const BEFORE_DOSE: Effect = { symptomType: 'food_noise', isTriggered: (index) => index >= 5 };

export const NOISE_CASES = [7, 1].map((intervalDays): DetectionCase => ({
  name: `any pattern in noise, ${intervalDays}-day interval`,
  scenario: { intervalDays },
  isMatch: () => true,
}));

export const CONFOUNDED_CASES = ['hydration', 'protein'].map((kind): DetectionCase => ({
  name: `${kind} when the dose moves both intake and fatigue`,
  scenario: {
    getLowIntakeProbability: (index) => (index < 3 ? 0.85 : 0.25),
    effect: { symptomType: 'fatigue', isTriggered: (index) => index >= 1 && index <= 3 },
  },
  isMatch: (pattern) => pattern.kind === kind,
}));

function buildPlantedCase(kind: PatternKind, intervalDays: number, effect: Effect): DetectionCase {
  return {
    name: `planted ${kind}, ${intervalDays}-day interval`,
    scenario: { intervalDays, effect },
    isMatch: (pattern) => pattern.kind === kind && pattern.symptomType === effect.symptomType,
  };
}

export const PLANTED_CASES = [
  buildPlantedCase('hydration', 7, AFTER_LOW_WATER),
  buildPlantedCase('hydration', 1, AFTER_LOW_WATER),
  buildPlantedCase('protein', 7, AFTER_LOW_PROTEIN),
  buildPlantedCase('protein', 1, AFTER_LOW_PROTEIN),
  buildPlantedCase('symptom_dose', 7, AFTER_DOSE),
  buildPlantedCase('food_noise', 7, BEFORE_DOSE),
];

/** Returns the share of `logCount` simulated logs in which the engine reports a matching pattern. */
export function measureDetectionRate(
  { scenario, isMatch }: DetectionCase,
  logCount: number,
): number {
  const matchingLogs = simulateInsightLogs(scenario, logCount).filter((log) =>
    findPatterns(buildLogDays(log), log.proteinTargetG).some(isMatch),
  );
  return matchingLogs.length / logCount;
}
