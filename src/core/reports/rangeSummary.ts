import type { DailyNutrition, DailyWater, DailyWeight } from '../dailyTotals';
import { SEVERITY_LEVELS, SYMPTOM_TYPES, type SymptomEntry, type SymptomType } from '../entities';
import { filterByRange, type DateRange, type LocalDate } from '../localDate';
import { calculateMean } from '../numbers';
import { calculateAdherence, type Adherence, type DoseLog } from './adherence';

/** Each list is ordered oldest first, and may extend beyond the range that a report covers. */
export interface ReportLog extends DoseLog {
  dailyWeights: readonly DailyWeight[];
  dailyNutrition: readonly DailyNutrition[];
  dailyWater: readonly DailyWater[];
  symptoms: readonly SymptomEntry[];
}

export interface SymptomTally {
  type: SymptomType;
  count: number;
  /** One count for each of `SEVERITY_LEVELS`. */
  severityCounts: number[];
}

/** An average covers the logged days, and is null if there is none. */
export interface RangeSummary {
  range: DateRange;
  isEmpty: boolean;
  averages: Record<'weightKg' | 'proteinG' | 'kcal' | 'waterMl', number | null>;
  /** The number of days in the protein and calorie averages. */
  nutritionDayCount: number;
  adherence: Adherence;
  symptomCount: number;
  /** Most frequent first. */
  symptomTallies: SymptomTally[];
}

/** Today's total is incomplete, so it is kept only when no earlier day is logged. */
function excludeToday<Day extends { localDate: LocalDate }>(days: Day[], today: LocalDate): Day[] {
  const earlierDays = days.filter((day) => day.localDate !== today);
  return earlierDays.length > 0 ? earlierDays : days;
}

function tallySymptoms(symptoms: readonly SymptomEntry[]): SymptomTally[] {
  return SYMPTOM_TYPES.map((type) => {
    const entries = symptoms.filter((entry) => entry.type === type);
    const severityCounts = SEVERITY_LEVELS.map(
      (severity) => entries.filter((entry) => entry.severity === severity).length,
    );
    return { type, count: entries.length, severityCounts };
  })
    .filter((tally) => tally.count > 0)
    .sort((first, second) => second.count - first.count);
}

export function summarizeRange(log: ReportLog, range: DateRange, today: LocalDate): RangeSummary {
  const weightDays = filterByRange(log.dailyWeights, range);
  const nutritionDays = excludeToday(filterByRange(log.dailyNutrition, range), today);
  const waterDays = excludeToday(filterByRange(log.dailyWater, range), today);
  const symptoms = filterByRange(log.symptoms, range);
  const adherence = calculateAdherence(log, range, today);
  return {
    range,
    isEmpty:
      adherence.takenCount === 0 &&
      [weightDays, nutritionDays, waterDays, symptoms].every((entries) => entries.length === 0),
    averages: {
      weightKg: calculateMean(weightDays.map((day) => day.weightKg)),
      proteinG: calculateMean(nutritionDays.map((day) => day.proteinG)),
      kcal: calculateMean(nutritionDays.map((day) => day.kcal)),
      waterMl: calculateMean(waterDays.map((day) => day.ml)),
    },
    nutritionDayCount: nutritionDays.length,
    adherence,
    symptomCount: symptoms.length,
    symptomTallies: tallySymptoms(symptoms),
  };
}
