import { useTranslation } from 'react-i18next';

import type { MealEntry } from '@/core/entities';
import type { LocalDate } from '@/core/localDate';
import { buildMealRows, moveMeal, type NewMeal } from '@/core/meals/newMeal';
import type { Database } from '@/db/database';
import {
  deleteMeals,
  logMeal,
  saveMeals,
  undoLoggedMeal,
  type LoggedMeal,
} from '@/db/repositories/mealLogRepository';
import { deleteMeal, saveMeal } from '@/db/repositories/mealRepository';
import { useEntryMutations, type EntryMutations } from '@/features/data/useEntryMutations';
import { useUndoableWrite } from '@/features/data/useUndoableWrite';
import { useServices } from '@/services/useServices';

export type TransactionWork = (transaction: Database) => Promise<unknown>;

/** Returns a function that stores a meal with its food and resolves to its success. */
export function useLogMeal(): (newMeal: NewMeal, extraWork?: TransactionWork) => Promise<boolean> {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const runUndoableWrite = useUndoableWrite();
  return (newMeal, extraWork) => {
    const { meal, food } = buildMealRows(newMeal, clock.getNow(), createId);
    let loggedMeal: LoggedMeal;
    return runUndoableWrite({
      write: (database) =>
        database.transaction(async (transaction) => {
          loggedMeal = await logMeal(transaction, meal, food);
          await extraWork?.(transaction);
        }),
      undo: (database) => undoLoggedMeal(database, loggedMeal),
      message: t(`meals.addedTo.${meal.slot}`, { name: meal.name }),
    });
  };
}

export function useCopyMeals(): (entries: MealEntry[], localDate: LocalDate) => Promise<boolean> {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const runUndoableWrite = useUndoableWrite();
  return (entries, localDate) => {
    const now = clock.getNow();
    const copies = entries.map((entry) => ({ ...moveMeal(entry, localDate, now), id: createId() }));
    return runUndoableWrite({
      write: (database) => saveMeals(database, copies),
      undo: (database) => deleteMeals(database, copies),
      message: t('meals.copied'),
    });
  };
}

/** For entries that are already stored. */
export function useMealEntryMutations(): EntryMutations<MealEntry> {
  const { t } = useTranslation();
  return useEntryMutations({
    save: saveMeal,
    remove: deleteMeal,
    getSavedMessage: () => t('common.changesSaved'),
    deletedMessage: t('meals.deleted'),
    deleteTitle: t('meals.deleteTitle'),
  });
}
