import { useTranslation } from 'react-i18next';

import type { Victory } from '@/core/entities';
import {
  deleteVictory,
  listRecentVictories,
  saveVictory,
} from '@/db/repositories/victoryRepository';
import { useEntryMutations, type EntryMutations } from '@/features/data/useEntryMutations';
import { useRecentEntriesQuery, type RecentEntries } from '@/features/data/useRecentEntriesQuery';

export function useRecentVictories(): RecentEntries<Victory> {
  return useRecentEntriesQuery('recentVictories', ['victories'], listRecentVictories);
}

export function useVictoryMutations(): EntryMutations<Victory> {
  const { t } = useTranslation();
  return useEntryMutations({
    save: saveVictory,
    remove: deleteVictory,
    getSavedMessage: () => t('achievements.victories.saved'),
    deletedMessage: t('achievements.victories.deleted'),
    deleteTitle: t('achievements.victories.deleteTitle'),
  });
}
