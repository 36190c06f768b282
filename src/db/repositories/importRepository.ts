import { inArray } from 'drizzle-orm';

import type { DoseEntry, Medication } from '@/core/entities';
import type { PlannedDose, PlannedEntries } from '@/core/import/importPlan';
import { isSameMedication } from '@/core/import/medicationOptions';
import { getPlannedRange, selectNewEntries } from '@/core/import/selectNewEntries';
import { addDays, type LocalDate } from '@/core/localDate';

import type { Database } from '../database';
import { insertRows, splitIntoBatches } from '../insertRows';
import { doses, medications, symptoms, weights } from '../schema';
import { listDoses, updateCurrentDose } from './doseRepository';
import { listMedications, saveMedication } from './medicationRepository';
import { updateCalorieGoal } from './profileRepository';
import { listSymptoms } from './symptomRepository';
import { listWeights } from './weightRepository';

/** What an import changed, so that it can be undone. */
export interface ImportReceipt {
  entryIds: string[];
  previousMedications: Medication[];
  addedMedicationIds: string[];
}

/** Time zones are up to 26 hours apart, so the same instant can be logged two dates away. */
const MAX_DATE_SHIFT_DAYS = 2;

export async function findNewEntries(
  database: Database,
  planned: PlannedEntries,
): Promise<PlannedEntries> {
  const plannedRange = getPlannedRange(planned);
  if (!plannedRange) return planned;
  const range = {
    startDate: addDays(plannedRange.startDate, -MAX_DATE_SHIFT_DAYS),
    endDate: addDays(plannedRange.endDate, MAX_DATE_SHIFT_DAYS),
  };
  return selectNewEntries(planned, {
    weights: await listWeights(database, range),
    doses: await listDoses(database, range),
    symptoms: await listSymptoms(database, range),
  });
}

/**
 * Gives each dose a medication: the current one if it is the same product, else an earlier one, else
 * a new one that is not current. A medication starts no later than its first dose.
 */
function assignMedications(
  plannedDoses: PlannedDose[],
  loggedMedications: Medication[],
  createId: () => string,
): { doseRows: DoseEntry[]; usedMedications: Medication[] } {
  const candidates = [
    ...loggedMedications.filter((medication) => medication.isCurrent),
    ...loggedMedications,
  ];
  const usedMedications: Medication[] = [];
  const doseRows = plannedDoses.map(({ medication: option, ...dose }) => {
    const isMatch = (medication: Medication): boolean => isSameMedication(medication, option);
    let medication = usedMedications.find(isMatch);
    if (!medication) {
      medication = {
        ...(candidates.find(isMatch) ?? {
          ...option,
          id: createId(),
          rxcui: null,
          initialDoseMg: dose.doseMg,
          currentDoseMg: dose.doseMg,
          startedAt: dose.localDate,
          isCurrent: false,
        }),
      };
      usedMedications.push(medication);
    }
    if (dose.localDate < medication.startedAt) medication.startedAt = dose.localDate;
    return { ...dose, id: createId(), medicationId: medication.id };
  });
  return { doseRows, usedMedications };
}

/** Adds the entries of `planned` that the log lacks, in one transaction. */
export function addImportedEntries(
  database: Database,
  planned: PlannedEntries,
  createId: () => string,
  today: LocalDate,
): Promise<ImportReceipt> {
  return database.transaction(async (transaction) => {
    const entries = await findNewEntries(transaction, planned);
    const loggedMedications = await listMedications(transaction);
    const { doseRows, usedMedications } = assignMedications(
      entries.doses,
      loggedMedications,
      createId,
    );
    const weightRows = entries.weights.map((weight) => ({ ...weight, id: createId() }));
    const symptomRows = entries.symptoms.map((symptom) => ({ ...symptom, id: createId() }));

    for (const medication of usedMedications) await saveMedication(transaction, medication);
    await insertRows(transaction, doses, doseRows);
    await insertRows(transaction, weights, weightRows);
    await insertRows(transaction, symptoms, symptomRows);
    for (const { id } of usedMedications) await updateCurrentDose(transaction, id);
    await updateCalorieGoal(transaction, today);

    const usedIds = usedMedications.map(({ id }) => id);
    return {
      entryIds: [...doseRows, ...weightRows, ...symptomRows].map(({ id }) => id),
      previousMedications: loggedMedications.filter(({ id }) => usedIds.includes(id)),
      addedMedicationIds: usedIds.filter((id) => !loggedMedications.some((row) => row.id === id)),
    };
  });
}

export function undoImport(
  database: Database,
  { entryIds, previousMedications, addedMedicationIds }: ImportReceipt,
  today: LocalDate,
): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const ids of splitIntoBatches(entryIds)) {
      for (const table of [doses, weights, symptoms]) {
        await transaction.delete(table).where(inArray(table.id, ids));
      }
    }
    await transaction.delete(medications).where(inArray(medications.id, addedMedicationIds));
    for (const medication of previousMedications) await saveMedication(transaction, medication);
    await updateCalorieGoal(transaction, today);
  });
}
