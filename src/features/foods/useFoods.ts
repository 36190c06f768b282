import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Food } from '@/core/entities';
import { buildSearchIndex, type SearchIndex } from '@/core/foods/foodSearch';
import { deleteFood, listFoods, restoreFood, saveFood } from '@/db/repositories/foodRepository';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import type { EntryMutations } from '@/features/data/useEntryMutations';
import { useUndoableWrite } from '@/features/data/useUndoableWrite';
import { useConfirmation } from '@/features/overlays/useConfirmation';

export function useFoodIndexQuery(): UseQueryResult<SearchIndex<Food>> {
  return useDatabaseQuery({
    key: ['foodIndex'],
    tables: ['foods'],
    load: async (database) => buildSearchIndex(await listFoods(database)),
  });
}

/** Differs from a log entry's mutations in that Undo also links the food's meals to it again. */
export function useFoodMutations(): EntryMutations<Food> {
  const { t } = useTranslation();
  const runUndoableWrite = useUndoableWrite();
  const requestConfirmation = useConfirmation();
  return {
    saveEntry: (food, previousFood) =>
      runUndoableWrite({
        write: (database) => saveFood(database, food),
        undo: (database) =>
          previousFood ? saveFood(database, previousFood) : deleteFood(database, food.id),
        message: t('foods.saved'),
      }),
    async deleteEntry(food) {
      const isConfirmed = await requestConfirmation({
        title: t('foods.deleteTitle'),
        message: t('foods.editNote'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      let mealIds: string[] = [];
      return runUndoableWrite({
        async write(database) {
          mealIds = await deleteFood(database, food.id);
        },
        undo: (database) => restoreFood(database, food, mealIds),
        message: t('foods.deleted'),
      });
    },
  };
}
