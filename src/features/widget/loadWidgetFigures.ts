import { getNextDoseDate } from '@/core/doses/doseSchedule';
import { getRangeEndingOn, type LocalDate } from '@/core/localDate';
import type { Database } from '@/db/database';
import { listDailyNutrition } from '@/db/repositories/dailyTotalsRepository';
import { getProfile } from '@/db/repositories/profileRepository';
import { loadDoseSchedule } from '@/features/medication/loadDoseSchedule';

export interface WidgetFigures {
  today: LocalDate;
  nextDoseDate: LocalDate | null;
  proteinG: number;
  proteinTargetG: number;
}

/** Returns null before onboarding. */
export async function loadWidgetFigures(
  database: Database,
  today: LocalDate,
): Promise<WidgetFigures | null> {
  const profile = await getProfile(database);
  const schedule = await loadDoseSchedule(database);
  if (!profile || !schedule) return null;
  const [nutrition] = await listDailyNutrition(database, getRangeEndingOn(today, 1));
  return {
    today,
    nextDoseDate: getNextDoseDate(schedule.lastDose, schedule.medication),
    proteinG: nutrition?.proteinG ?? 0,
    proteinTargetG: profile.proteinTargetG,
  };
}
