import type { SymptomType } from '../entities';
import { calculateMean } from '../numbers';
import { countLoggedDays, hasDoseCycle, type LogDay } from './logDays';

/** Counts and an average over the days at one position in the dose cycle. */
export interface DoseWeekDay {
  dayIndex: number;
  loggedDayCount: number;
  /** Days with any symptom other than food noise. */
  symptomDayCount: number;
  foodNoiseDayCount: number;
  /** Null when no meal is logged at this position. */
  meanProteinG: number | null;
}

function isFoodNoise(type: SymptomType): boolean {
  return type === 'food_noise';
}

/** Returns one element for each day of the interval, or null for a medication without a cycle. */
export function summarizeDoseWeek(
  days: readonly LogDay[],
  intervalDays: number,
): DoseWeekDay[] | null {
  if (!hasDoseCycle(intervalDays)) return null;
  return Array.from({ length: intervalDays }, (_, dayIndex) => {
    const matchingDays = days.filter((day) => day.cycle?.dayIndex === dayIndex);
    return {
      dayIndex,
      loggedDayCount: countLoggedDays(matchingDays),
      symptomDayCount: matchingDays.filter((day) => !day.symptomTypes.every(isFoodNoise)).length,
      foodNoiseDayCount: matchingDays.filter((day) => day.symptomTypes.some(isFoodNoise)).length,
      meanProteinG: calculateMean(matchingDays.flatMap((day) => day.proteinG ?? [])),
    };
  });
}
