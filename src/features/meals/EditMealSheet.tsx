import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MealEntry } from '@/core/entities';
import { moveMeal, type NewMeal } from '@/core/meals/newMeal';
import { calculateMealTotals, calculateServingNutrition } from '@/core/meals/nutrition';
import { useServices } from '@/services/useServices';

import { MealForm } from './MealForm';
import { useMealEntryMutations } from './useMealMutations';

/** Changes only `entry`, never its food. */
export function EditMealSheet({ entry }: { entry: MealEntry }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { saveEntry, deleteEntry } = useMealEntryMutations();

  function saveChanges({ food, servings, slot, localDate }: NewMeal): Promise<boolean> {
    const changes = { name: food.name, servings, slot, ...calculateMealTotals(food, servings) };
    return saveEntry({ ...moveMeal(entry, localDate, clock.getNow()), ...changes }, entry);
  }

  return (
    <MealForm
      title={t('meals.editTitle')}
      defaults={{
        draft: { name: entry.name, ...calculateServingNutrition(entry, entry.servings) },
        servings: entry.servings,
        slot: entry.slot,
        localDate: entry.localDate,
      }}
      onSave={saveChanges}
      onDelete={() => deleteEntry(entry)}
    />
  );
}
