import { and, eq, ne, notExists } from 'drizzle-orm';

import { medicationSchema, type Medication } from '@/core/entities';

import type { Database } from '../database';
import { doses, medications } from '../schema';
import { updateCurrentDose } from './doseRepository';

/** Returns null before onboarding. */
export async function getCurrentMedication(database: Database): Promise<Medication | null> {
  const [medication] = await database
    .select()
    .from(medications)
    .where(eq(medications.isCurrent, true))
    .limit(1);
  return medication ?? null;
}

/** Oldest first. */
export function listMedications(database: Database): Promise<Medication[]> {
  return database.select().from(medications).orderBy(medications.startedAt).all();
}

/**
 * Inserts `medication`, or replaces the one that has its id. If it is current, no other one stays
 * current. `currentDoseMg` is derived from the doses and `initialDoseMg`.
 */
export async function saveMedication(database: Database, medication: Medication): Promise<void> {
  const row = medicationSchema.parse(medication);
  await database.transaction(async (transaction) => {
    if (row.isCurrent) await transaction.update(medications).set({ isCurrent: false });
    await transaction
      .insert(medications)
      .values(row)
      .onConflictDoUpdate({ target: medications.id, set: row });
    await updateCurrentDose(transaction, row.id);
  });
}

/** Makes `medication` the current one. Earlier medications are kept if they have a dose. */
export function switchMedication(database: Database, medication: Medication): Promise<void> {
  return database.transaction(async (transaction) => {
    await saveMedication(transaction, { ...medication, isCurrent: true });
    const ownDoses = transaction.select().from(doses).where(eq(doses.medicationId, medications.id));
    await transaction
      .delete(medications)
      .where(and(ne(medications.id, medication.id), notExists(ownDoses)));
  });
}

export async function updateRxcui(database: Database, id: string, rxcui: string): Promise<void> {
  await database.update(medications).set({ rxcui }).where(eq(medications.id, id));
}
