import type { Medication } from '@/core/entities';
import type { LocalDate } from '@/core/localDate';
import {
  createMedication,
  hasSameIdentity,
  type MedicationChoice,
} from '@/core/medication/medicationChoice';
import type { Database } from '@/db/database';
import { getLastDose, listRecentDoses } from '@/db/repositories/doseRepository';
import {
  listMedications,
  saveMedication,
  switchMedication,
} from '@/db/repositories/medicationRepository';

/**
 * Edits the current medication if `choice` is the same one, and otherwise starts a new one with
 * `newId`. Choosing the medication of the latest dose resumes it, which reverts a mistaken switch.
 * Resolves to the medications as they were, for `undoMedicationChoice`.
 */
export function applyMedicationChoice(
  database: Database,
  choice: MedicationChoice,
  newId: string,
  today: LocalDate,
): Promise<Medication[]> {
  return database.transaction(async (transaction) => {
    const [latestDose] = await listRecentDoses(transaction, 1);
    const previousMedications = await listMedications(transaction);
    const candidates = previousMedications.filter((medication) =>
      hasSameIdentity(medication, choice),
    );
    const existing =
      candidates.find(({ isCurrent }) => isCurrent) ??
      candidates.find(({ id }) => id === latestDose?.medicationId);
    if (existing) {
      const hasDoses = (await getLastDose(transaction, existing.id)) !== null;
      await switchMedication(transaction, {
        ...existing,
        brand: choice.brand,
        intervalDays: choice.intervalDays,
        initialDoseMg: hasDoses ? existing.initialDoseMg : choice.doseMg,
      });
    } else {
      await switchMedication(transaction, createMedication(choice, newId, today));
    }
    return previousMedications;
  });
}

/** Restores each of `previousMedications`, because a choice also edits the one that it resumes. */
export function undoMedicationChoice(
  database: Database,
  previousMedications: readonly Medication[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const medication of previousMedications) {
      if (medication.isCurrent) await switchMedication(transaction, medication);
      else await saveMedication(transaction, medication);
    }
  });
}
