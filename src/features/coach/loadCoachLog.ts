import { STREAK_BADGE_DAY_COUNTS } from '@/core/achievements/badges';
import type { CoachLog } from '@/core/coach/coachFacts';
import { getRangeEndingOn, type LocalDate } from '@/core/localDate';
import { getMuscleGaugeRange } from '@/core/meals/muscleGauge';
import { RATE_DAY_COUNT } from '@/core/weight/weightRate';
import type { Database } from '@/db/database';
import {
  listDailyNutrition,
  listDailyWater,
  listDailyWeights,
} from '@/db/repositories/dailyTotalsRepository';
import { listRecentDoses } from '@/db/repositories/doseRepository';
import { listFrequentFoods } from '@/db/repositories/foodRepository';
import { listMeals } from '@/db/repositories/mealRepository';
import { listLoggingStreaks } from '@/db/repositories/streakRepository';
import { listSymptoms } from '@/db/repositories/symptomRepository';
import { getFirstWeight } from '@/db/repositories/weightRepository';
import { requireDoseSchedule } from '@/features/medication/loadDoseSchedule';

/** A streak that this window clips is longer than every milestone. */
const STREAK_WINDOW_DAY_COUNT = Math.max(...STREAK_BADGE_DAY_COUNTS) + 1;

export type StoredCoachLog = Omit<CoachLog, 'now' | 'profile' | 'lastBackupAt'>;

/** Every query is bounded by a date range or a limit. */
export async function loadCoachLog(database: Database, today: LocalDate): Promise<StoredCoachLog> {
  const weekRange = getMuscleGaugeRange(today);
  const weightRange = getRangeEndingOn(today, RATE_DAY_COUNT);
  const streakRange = getRangeEndingOn(today, STREAK_WINDOW_DAY_COUNT);
  return {
    ...(await requireDoseSchedule(database)),
    previousDose: (await listRecentDoses(database, 2)).at(1) ?? null,
    todayMeals: await listMeals(database, getRangeEndingOn(today, 1)),
    frequentFoods: await listFrequentFoods(database),
    dailyNutrition: await listDailyNutrition(database, weekRange),
    dailyWater: await listDailyWater(database, weekRange),
    symptoms: await listSymptoms(database, weekRange),
    dailyWeights: await listDailyWeights(database, weightRange),
    firstWeightKg: (await getFirstWeight(database))?.weightKg ?? null,
    latestStreak: (await listLoggingStreaks(database, streakRange)).at(-1) ?? null,
  };
}
