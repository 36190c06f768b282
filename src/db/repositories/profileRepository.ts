import { desc, sql } from 'drizzle-orm';

import { profileSchema, type Profile } from '@/core/entities';
import type { LocalDate } from '@/core/localDate';
import {
  CALORIE_FLOORS,
  calculateCalorieGoal,
  calculateProteinTarget,
} from '@/core/profile/targets';

import type { Database } from '../database';
import { profiles, weights } from '../schema';

export type ProfileChanges = Partial<Omit<Profile, 'id' | 'calorieGoal' | 'proteinTargetG'>>;

/** Returns null before onboarding. */
export async function getProfile(database: Database): Promise<Profile | null> {
  const [profile] = await database.select().from(profiles).limit(1);
  return profile ?? null;
}

/**
 * Recomputes the calorie goal from the newest weigh-in. Call it in the transaction of each write to
 * `weights`. The goal is kept when no weigh-in remains.
 */
export async function updateCalorieGoal(transaction: Database, today: LocalDate): Promise<void> {
  const profile = await getProfile(transaction);
  const [newestWeight] = await transaction
    .select({ weightKg: weights.weightKg })
    .from(weights)
    .orderBy(desc(weights.date), desc(sql`rowid`))
    .limit(1);
  if (!profile || !newestWeight) return;
  const calorieGoal = calculateCalorieGoal(profile, newestWeight.weightKg, today);
  if (calorieGoal !== profile.calorieGoal) await transaction.update(profiles).set({ calorieGoal });
}

/** Applies `changes` and recomputes both targets. */
export function updateProfile(
  database: Database,
  changes: ProfileChanges,
  today: LocalDate,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const profile = profileSchema.parse({ ...(await getProfile(transaction)), ...changes });
    await transaction.update(profiles).set({
      ...profile,
      proteinTargetG: calculateProteinTarget(profile.goalWeightKg),
      // Without a weigh-in the old goal stays, and a change of sex can put it under the floor.
      calorieGoal: Math.max(profile.calorieGoal, CALORIE_FLOORS[profile.sex]),
    });
    await updateCalorieGoal(transaction, today);
  });
}
