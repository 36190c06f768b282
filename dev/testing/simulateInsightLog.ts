import { SYMPTOM_TYPES, type SymptomType } from '@/core/entities';
import { getAnalysisRange, type InsightLog } from '@/core/insights/logDays';
import { listDates } from '@/core/localDate';

import { TEST_TODAY } from './builders';
import { createRandom, type Random } from '../samples/random';

const SEED = 1;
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

function simulateDay(
  scenario: Scenario,
  cycleDayIndex: number,
  previousDay: SimulatedDay | undefined,
  random: Random,
): SimulatedDay {
  const drawWithCarryover = (previousValue: boolean | undefined, probability: number): boolean =>
    previousValue !== undefined && random.getBoolean(CARRYOVER_PROBABILITY)
      ? previousValue
      : random.getBoolean(probability);
  const lowIntakeProbability = scenario.getLowIntakeProbability?.(cycleDayIndex) ?? 0.35;
  const { effect } = scenario;
  return {
    cycleDayIndex,
    isWaterLow: drawWithCarryover(previousDay?.isWaterLow, lowIntakeProbability),
    isProteinLow: drawWithCarryover(previousDay?.isProteinLow, lowIntakeProbability),
    symptomTypes: SYMPTOM_TYPES.filter((type) =>
      type === effect?.symptomType
        ? random.getBoolean(effect.isTriggered(cycleDayIndex, previousDay) ? 0.7 : 0.1)
        : drawWithCarryover(previousDay?.symptomTypes.includes(type), BASE_SYMPTOM_PROBABILITY),
    ),
  };
}

function simulateInsightLog(scenario: Scenario, random: Random): InsightLog {
  const intervalDays = scenario.intervalDays ?? 7;
  let previousDay: SimulatedDay | undefined;
  const days = listDates(getAnalysisRange(TEST_TODAY)).map((localDate, index) => {
    previousDay = simulateDay(scenario, index % intervalDays, previousDay, random);
    return { ...previousDay, localDate };
  });
  const loggedDays = days.filter(() => random.getBoolean(LOGGING_PROBABILITY));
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
export function simulateInsightLogs(scenario: Scenario, logCount: number): InsightLog[] {
  const random = createRandom(SEED);
  return Array.from({ length: logCount }, () => simulateInsightLog(scenario, random));
}
