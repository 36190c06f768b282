import { profileSchema, type Medication, type Profile, type WeightEntry } from '@/core/entities';

import type { Database } from '../database';
import { profiles } from '../schema';
import { saveMedication } from './medicationRepository';
import { saveWeight } from './weightRepository';

export interface InitialRecords {
  profile: Profile;
  medication: Medication;
  weight: WeightEntry;
}

/** Stores all three records or none. Rejects if a profile exists. */
export function saveInitialRecords(
  database: Database,
  { profile, medication, weight }: InitialRecords,
): Promise<void> {
  return database.transaction(async (transaction) => {
    if ((await transaction.$count(profiles)) > 0)
      throw new Error('the profiles table is not empty');
    await transaction.insert(profiles).values(profileSchema.parse(profile));
    await saveMedication(transaction, medication);
    await saveWeight(transaction, weight, weight.localDate);
  });
}
