import type { LocalDate } from '@/core/localDate';
import {
  createMedication,
  hasSameIdentity,
  type MedicationChoice,
} from '@/core/medication/medicationChoice';
import type { Database } from '@/db/database';
import { getLastDose, listRecentDoses } from '@/db/repositories/doseRepository';
import { listMedications, switchMedication } from '@/db/repositories/medicationRepository';

/**
 * Edits the current medication if `choice` is the same one, and otherwise starts a new one with
 * `newId`. Choosing the medication of the latest dose resumes it, which reverts a mistaken switch.
 */
export function applyMedicationChoice(
  database: Database,
  choice: MedicationChoice,
  newId: string,
  today: LocalDate,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const [latestDose] = await listRecentDoses(transaction, 1);
    const candidates = (await listMedications(transaction)).filter((medication) =>
      hasSameIdentity(medication, choice),
    );
    const existing =
      candidates.find(({ isCurrent }) => isCurrent) ??
      candidates.find(({ id }) => id === latestDose?.medicationId);
    if (!existing) return switchMedication(transaction, createMedication(choice, newId, today));

    const hasDoses = (await getLastDose(transaction, existing.id)) !== null;
    return switchMedication(transaction, {
      ...existing,
      brand: choice.brand,
      intervalDays: choice.intervalDays,
      initialDoseMg: hasDoses ? existing.initialDoseMg : choice.doseMg,
    });
  });
}
