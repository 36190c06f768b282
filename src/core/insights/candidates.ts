import type { InsightKind, SymptomType } from '../entities';
import { removeFloatError } from '../numbers';
import type { CyclePosition, LogDay } from './logDays';

export const LOW_WATER_ML = 1500;
const LOW_PROTEIN_TARGET_RATIO = 0.8;
const CYCLE_EDGE_DAY_COUNT = 2;

export type PatternKind = Exclude<InsightKind, 'plateau'>;

export interface ExposureInput {
  day: LogDay;
  previousDay: LogDay | undefined;
  proteinTargetG: number;
}

/** A condition of a day, and the symptoms that are tested against it. */
export interface Exposure {
  kind: PatternKind;
  symptomTypes: readonly SymptomType[];
  /** True when a dose can move both the exposure and the symptom. */
  isConfoundedByCycle: boolean;
  /** Returns null when the log does not tell. */
  isExposed(input: ExposureInput): boolean | null;
}

export function calculateLowProteinG(proteinTargetG: number): number {
  return removeFloatError(proteinTargetG * LOW_PROTEIN_TARGET_RATIO);
}

function isAtCycleStart({ dayIndex }: CyclePosition): boolean {
  return dayIndex < CYCLE_EDGE_DAY_COUNT;
}

function isAtCycleEnd({ dayIndex, lengthDays }: CyclePosition): boolean {
  return dayIndex >= lengthDays - CYCLE_EDGE_DAY_COUNT;
}

function isBelow(amount: number | null | undefined, threshold: number): boolean | null {
  return typeof amount === 'number' ? removeFloatError(amount) < threshold : null;
}

/** Each pair of an exposure and a symptom is one candidate. The list is fixed in advance. */
export const EXPOSURES: readonly Exposure[] = [
  {
    kind: 'hydration',
    symptomTypes: ['fatigue', 'headache', 'constipation'],
    isConfoundedByCycle: true,
    isExposed: ({ previousDay }) => isBelow(previousDay?.waterMl, LOW_WATER_ML),
  },
  {
    kind: 'protein',
    symptomTypes: ['fatigue', 'food_noise'],
    isConfoundedByCycle: true,
    isExposed: ({ previousDay, proteinTargetG }) =>
      isBelow(previousDay?.proteinG, calculateLowProteinG(proteinTargetG)),
  },
  {
    kind: 'symptom_dose',
    symptomTypes: [
      'nausea',
      'constipation',
      'fatigue',
      'headache',
      'reflux',
      'diarrhea',
      'vomiting',
      'abdominal_pain',
    ],
    isConfoundedByCycle: false,
    isExposed: ({ day }) => day.cycle && isAtCycleStart(day.cycle),
  },
  {
    kind: 'food_noise',
    symptomTypes: ['food_noise'],
    isConfoundedByCycle: false,
    isExposed: ({ day }) => day.cycle && isAtCycleEnd(day.cycle),
  },
];
