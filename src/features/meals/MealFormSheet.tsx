import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodDraft } from '@/core/foods/foodDraft';
import { getSlotAtHour } from '@/core/meals/mealSlots';
import type { MealDestination, NewMeal } from '@/core/meals/newMeal';
import { useNow, useToday } from '@/features/data/clock';

import { MealForm } from './MealForm';
import { useLogMeal, type TransactionWork } from './useMealMutations';

export interface MealFormSheetProps extends Partial<MealDestination> {
  draft?: FoodDraft;
  servings?: number;
  /** Shown above the fields. */
  notice?: ReactNode;
  /** Runs in the transaction of the save. If it throws, nothing is stored. */
  onSaveTransaction?: TransactionWork;
  onSaved?: () => void;
}

/** Logs a new meal, and keeps its food for the next time. */
export function MealFormSheet({
  draft = {},
  servings = 1,
  localDate,
  slot,
  notice,
  onSaveTransaction,
  onSaved,
}: MealFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const currentSlot = getSlotAtHour(useNow().getHours());
  const logMeal = useLogMeal();

  async function saveMeal(meal: NewMeal): Promise<boolean> {
    const isSaved = await logMeal(meal, onSaveTransaction);
    if (isSaved) onSaved?.();
    return isSaved;
  }

  return (
    <MealForm
      title={t('meals.add')}
      defaults={{ draft, servings, localDate: localDate ?? today, slot: slot ?? currentSlot }}
      notice={notice}
      onSave={saveMeal}
    />
  );
}
