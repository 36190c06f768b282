import type { DoseEntry, Medication } from '@/core/entities';
import type { Database } from '@/db/database';
import { getLastDose } from '@/db/repositories/doseRepository';
import { getCurrentMedication } from '@/db/repositories/medicationRepository';

export interface DoseSchedule {
  medication: Medication;
  lastDose: DoseEntry | null;
}

/** Returns null before onboarding. */
export async function loadDoseSchedule(database: Database): Promise<DoseSchedule | null> {
  const medication = await getCurrentMedication(database);
  return medication && { medication, lastDose: await getLastDose(database, medication.id) };
}

export async function requireDoseSchedule(database: Database): Promise<DoseSchedule> {
  const schedule = await loadDoseSchedule(database);
  if (!schedule) throw new Error('no medication has isCurrent set');
  return schedule;
}
