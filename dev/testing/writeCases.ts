import type { PlannedEntries } from '@/core/import/importPlan';
import type { Database } from '@/db/database';
import { deleteAllRecords, replaceAllRecords } from '@/db/repositories/backupRepository';
import { markBadgesCelebrated, replaceBadges } from '@/db/repositories/badgeRepository';
import { deleteDose, saveDose } from '@/db/repositories/doseRepository';
import { updateEntitlement } from '@/db/repositories/entitlementRepository';
import { deleteFood, restoreFood, saveFood } from '@/db/repositories/foodRepository';
import { addImportedEntries, undoImport } from '@/db/repositories/importRepository';
import { replaceInsights } from '@/db/repositories/insightRepository';
import {
  deleteMeals,
  logMeal,
  saveMeals,
  undoLoggedMeal,
} from '@/db/repositories/mealLogRepository';
import { deleteMeal, saveMeal } from '@/db/repositories/mealRepository';
import { saveMedication, switchMedication } from '@/db/repositories/medicationRepository';
import { deletePhoto, savePhoto } from '@/db/repositories/photoRepository';
import { updateProfile } from '@/db/repositories/profileRepository';
import { deleteSymptom, saveSymptom } from '@/db/repositories/symptomRepository';
import { deleteVictory, saveVictory } from '@/db/repositories/victoryRepository';
import { deleteWater, saveWater } from '@/db/repositories/waterRepository';
import { deleteWeight, saveWeight } from '@/db/repositories/weightRepository';

import { buildBackup, buildPhotoRecord } from './backupBuilders';
import {
  buildDose,
  buildFood,
  buildMeal,
  buildMedication,
  buildSymptom,
  buildWater,
  buildWeight,
  createTestId,
  TEST_NOW,
  TEST_TODAY,
} from './builders';

const DOSE = buildDose({ doseMg: 7.5 });
const WEIGHT = buildWeight({ source: 'health', externalId: 'scale' });
const FOOD = buildFood({ useCount: 1 });
const MEAL = buildMeal({ foodId: FOOD.id });
const WATER = buildWater();
const SYMPTOM = buildSymptom();
const PHOTO = buildPhotoRecord('a');
const VICTORY = { id: 'victory', date: TEST_NOW, localDate: TEST_TODAY, text: 'Stairs' };
const BADGE = { id: 'badge', code: 'first_dose', earnedAt: TEST_NOW, isCelebrated: false };
const INSIGHT = {
  id: 'hydration:fatigue',
  kind: 'hydration',
  symptomType: 'fatigue',
  figures: {},
  evidenceDays: 14,
  createdAt: TEST_NOW,
  unlockedFree: true,
} as const;
const OTHER_MEDICATION = buildMedication({ id: 'other', brand: 'Mounjaro' });
const PLANNED_ENTRIES: PlannedEntries = {
  weights: [buildWeight({ date: TEST_NOW, weightKg: 80 })],
  doses: [{ ...buildDose(), medication: OTHER_MEDICATION }],
  symptoms: [buildSymptom({ type: 'reflux' })],
};

/** Stores one record of each kind that `WRITE_CASES` changes. */
export function seedWriteCases(database: Database): Promise<void> {
  return replaceAllRecords(
    database,
    buildBackup({
      doses: [DOSE],
      weights: [buildWeight({ localDate: '2027-01-01', weightKg: 99 }), WEIGHT],
      foods: [FOOD],
      meals: [MEAL],
      water: [WATER],
      symptoms: [SYMPTOM],
      photos: [PHOTO],
      victories: [VICTORY],
      badges: [BADGE],
    }),
  );
}

/** One call of each kind of write. Each changes the rows that `seedWriteCases` stores. */
export const WRITE_CASES: Record<string, (database: Database) => Promise<unknown>> = {
  saveDose: (database) => saveDose(database, { ...DOSE, doseMg: 10 }),
  deleteDose: (database) => deleteDose(database, DOSE.id),
  saveMedication: (database) => saveMedication(database, buildMedication({ intervalDays: 10 })),
  switchMedication: (database) => switchMedication(database, OTHER_MEDICATION),
  saveWeight: (database) => saveWeight(database, { ...WEIGHT, weightKg: 80 }, TEST_TODAY),
  deleteWeight: (database) => deleteWeight(database, WEIGHT.id, TEST_TODAY),
  saveFood: (database) => saveFood(database, buildFood()),
  deleteFood: (database) => deleteFood(database, FOOD.id),
  restoreFood: (database) => restoreFood(database, buildFood(), [MEAL.id]),
  logMeal: (database) => logMeal(database, buildMeal(), buildFood({ name: 'Skyr' })),
  undoLoggedMeal: (database) =>
    undoLoggedMeal(database, { mealId: MEAL.id, foodId: FOOD.id, previousFood: null }),
  saveMeal: (database) => saveMeal(database, { ...MEAL, kcal: 200 }),
  deleteMeal: (database) => deleteMeal(database, MEAL.id),
  saveMeals: (database) => saveMeals(database, [buildMeal({ foodId: FOOD.id }), buildMeal()]),
  deleteMeals: (database) => deleteMeals(database, [MEAL]),
  saveWater: (database) => saveWater(database, buildWater()),
  deleteWater: (database) => deleteWater(database, WATER.id),
  saveSymptom: (database) => saveSymptom(database, buildSymptom()),
  deleteSymptom: (database) => deleteSymptom(database, SYMPTOM.id),
  savePhoto: (database) => savePhoto(database, buildPhotoRecord('b')),
  deletePhoto: (database) => deletePhoto(database, PHOTO.id),
  saveVictory: (database) => saveVictory(database, { ...VICTORY, text: 'Belt' }),
  deleteVictory: (database) => deleteVictory(database, VICTORY.id),
  replaceBadges: (database) => replaceBadges(database, [{ ...BADGE, code: 'streak_7' }]),
  markBadgesCelebrated,
  replaceInsights: (database) => replaceInsights(database, [INSIGHT]),
  updateEntitlement: (database) => updateEntitlement(database, { isPro: true }),
  updateProfile: (database) => updateProfile(database, { program: 'gentle' }, TEST_TODAY),
  addImportedEntries: (database) =>
    addImportedEntries(database, PLANNED_ENTRIES, createTestId, TEST_TODAY),
  undoImport: (database) =>
    undoImport(
      database,
      {
        entryIds: [DOSE.id, WEIGHT.id],
        previousMedications: [buildMedication()],
        addedMedicationIds: [],
      },
      TEST_TODAY,
    ),
  replaceAllRecords: (database) =>
    replaceAllRecords(database, buildBackup({ water: [buildWater()] })),
  deleteAllRecords,
};
