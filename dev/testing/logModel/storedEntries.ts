import { toTimestamp } from '@/core/localDate';
import { deleteDose, saveDose } from '@/db/repositories/doseRepository';
import { deleteMeal, saveMeal } from '@/db/repositories/mealRepository';
import { deleteSymptom, saveSymptom } from '@/db/repositories/symptomRepository';
import { deleteWater, saveWater } from '@/db/repositories/waterRepository';
import { deleteWeight, saveWeight } from '@/db/repositories/weightRepository';

import { buildDose, buildMeal, buildSymptom, buildWater, buildWeight } from '../builders';
import { getAppDate, type AppUnderTest } from './logCommand';
import type { ModelEntry } from './logModel';

const DELETE_FUNCTIONS = {
  dose: deleteDose,
  weight: deleteWeight,
  meal: deleteMeal,
  water: deleteWater,
  symptom: deleteSymptom,
};

/** Dates `entry` as a form does, in the process's time zone instead of the model's. */
export function applyAppDate(entry: ModelEntry): ModelEntry {
  return { ...entry, localDate: toTimestamp(new Date(entry.timeMs)).localDate };
}

export function saveAppEntry(app: AppUnderTest, entry: ModelEntry): Promise<void> {
  const { database } = app;
  const { id, localDate, amount, medicationId } = entry;
  const date = new Date(entry.timeMs).toISOString();
  switch (entry.kind) {
    case 'dose':
      return saveDose(
        database,
        buildDose({ id, localDate, takenAt: date, doseMg: amount, medicationId }),
      );
    case 'weight':
      return saveWeight(
        database,
        buildWeight({ id, localDate, date, weightKg: amount }),
        getAppDate(app),
      );
    case 'meal':
      return saveMeal(database, buildMeal({ id, localDate, date, kcal: amount }));
    case 'water':
      return saveWater(database, buildWater({ id, localDate, date, ml: amount }));
    case 'symptom':
      return saveSymptom(database, buildSymptom({ id, localDate, at: date, severity: amount }));
  }
}

export function deleteAppEntry(app: AppUnderTest, { kind, id }: ModelEntry): Promise<void> {
  return DELETE_FUNCTIONS[kind](app.database, id, getAppDate(app));
}
