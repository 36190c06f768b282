import { getNextDoseDate } from '@/core/doses/doseSchedule';
import { getRangeEndingOn, type LocalDate } from '@/core/localDate';
import type { Database } from '@/db/database';
import { listDailyNutrition } from '@/db/repositories/dailyTotalsRepository';
import { getLastDose } from '@/db/repositories/doseRepository';
import { getCurrentMedication } from '@/db/repositories/medicationRepository';
import { getProfile } from '@/db/repositories/profileRepository';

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
  const medication = await getCurrentMedication(database);
  if (!profile || !medication) return null;
  const lastDose = await getLastDose(database, medication.id);
  const [nutrition] = await listDailyNutrition(database, getRangeEndingOn(today, 1));
  return {
    today,
    nextDoseDate: getNextDoseDate(lastDose, medication),
    proteinG: nutrition?.proteinG ?? 0,
    proteinTargetG: profile.proteinTargetG,
  };
}
