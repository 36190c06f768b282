import fc from 'fast-check';

import { SYMPTOM_TYPES, type SymptomType } from '@/core/entities';
import { getAnalysisRange, type InsightLog } from '@/core/insights/logDays';
import { listDates } from '@/core/localDate';

import { TEST_TODAY } from './builders';

const PROTEIN_TARGET_G = 85;
const BASE_SYMPTOM_PROBABILITY = 0.12;
/** The probability that a day repeats the water level, protein level or symptom of the day before. */
const CARRYOVER_PROBABILITY = 0.2;
const LOGGING_PROBABILITY = 0.9;

export interface SimulatedDay {
  cycleDayIndex: number;
  isWaterLow: boolean;
  isProteinLow: boolean;
  symptomTypes: SymptomType[];
}

export interface Scenario {
  /** Defaults to 7. */
  intervalDays?: number;
  getLowIntakeProbability?(cycleDayIndex: number): number;
  /** `symptomType` is much more likely on the days for which `isTriggered` returns true. */
  effect?: {
    symptomType: SymptomType;
    isTriggered(cycleDayIndex: number, previousDay: SimulatedDay | undefined): boolean;
  };
}

type DrawEvent = (probability: number) => boolean;

function simulateDay(
  scenario: Scenario,
  cycleDayIndex: number,
  previousDay: SimulatedDay | undefined,
  drawEvent: DrawEvent,
): SimulatedDay {
  const drawWithCarryover = (previousValue: boolean | undefined, probability: number): boolean =>
    previousValue !== undefined && drawEvent(CARRYOVER_PROBABILITY)
      ? previousValue
      : drawEvent(probability);
  const lowIntakeProbability = scenario.getLowIntakeProbability?.(cycleDayIndex) ?? 0.35;
  const { effect } = scenario;
  return {
    cycleDayIndex,
    isWaterLow: drawWithCarryover(previousDay?.isWaterLow, lowIntakeProbability),
    isProteinLow: drawWithCarryover(previousDay?.isProteinLow, lowIntakeProbability),
    symptomTypes: SYMPTOM_TYPES.filter((type) =>
      type === effect?.symptomType
        ? drawEvent(effect.isTriggered(cycleDayIndex, previousDay) ? 0.7 : 0.1)
        : drawWithCarryover(previousDay?.symptomTypes.includes(type), BASE_SYMPTOM_PROBABILITY),
    ),
  };
}

function simulateInsightLog(scenario: Scenario, drawEvent: DrawEvent): InsightLog {
  const intervalDays = scenario.intervalDays ?? 7;
  let previousDay: SimulatedDay | undefined;
  const days = listDates(getAnalysisRange(TEST_TODAY)).map((localDate, index) => {
    previousDay = simulateDay(scenario, index % intervalDays, previousDay, drawEvent);
    return { ...previousDay, localDate };
  });
  const loggedDays = days.filter(() => drawEvent(LOGGING_PROBABILITY));
  return {
    today: TEST_TODAY,
    proteinTargetG: PROTEIN_TARGET_G,
    doses: days
      .filter((day) => day.cycleDayIndex === 0)
      .map(({ localDate }) => ({ localDate, intervalDays })),
    dailyNutrition: loggedDays.map(({ localDate, isProteinLow }) => ({
      localDate,
      kcal: 1500,
      proteinG: isProteinLow ? 50 : 90,
    })),
    dailyWater: loggedDays.map(({ localDate, isWaterLow }) => ({
      localDate,
      ml: isWaterLow ? 1000 : 2000,
    })),
    dailyWeights: [],
    symptoms: loggedDays.flatMap(({ localDate, symptomTypes }) =>
      symptomTypes.map((type) => ({ localDate, type })),
    ),
  };
}

/** Returns `logCount` 90-day logs whose only true pattern is `scenario.effect`. */
export function simulateInsightLogs(
  scenario: Scenario,
  logCount: number,
  seed: number,
): InsightLog[] {
  const percentiles = fc.infiniteStream(fc.noBias(fc.nat(99)), { noHistory: true });
  const [stream] = fc.sample(percentiles, { seed, numRuns: 1 });
  const drawEvent: DrawEvent = (probability) => stream.next().value < probability * 100;
  return Array.from({ length: logCount }, () => simulateInsightLog(scenario, drawEvent));
}
