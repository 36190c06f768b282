import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DoseEntry } from '@/core/entities';
import { MS_PER_HOUR } from '@/core/localDate';
import type { LevelCurve } from '@/core/medication/levelCurve';
import { deleteDose, listRecentDoses, saveDose } from '@/db/repositories/doseRepository';
import { useNow } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useEntryMutations, type EntryMutations } from '@/features/data/useEntryMutations';
import { useRecentEntriesQuery, type RecentEntries } from '@/features/data/useRecentEntriesQuery';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { loadLevelCurve } from './loadDoseData';

export function useRecentDoses(): RecentEntries<DoseEntry> {
  return useRecentEntriesQuery('recentDoses', ['doses'], listRecentDoses);
}

/** Recomputed every hour. */
export function useLevelCurveQuery(): UseQueryResult<LevelCurve | null> {
  const { clock } = useServices();
  const hourNumber = Math.floor(useNow().getTime() / MS_PER_HOUR);
  return useDatabaseQuery({
    key: ['levelCurve', hourNumber],
    tables: ['doses', 'medications'],
    load: (database) => loadLevelCurve(database, clock.getNow()),
    keepsPreviousData: true,
  });
}

export function useDoseMutations(): EntryMutations<DoseEntry> {
  const { t } = useTranslation();
  const { formatDose } = useFormatters();
  return useEntryMutations({
    save: saveDose,
    remove: deleteDose,
    getSavedMessage: ({ doseMg }) => t('doses.saved', { dose: formatDose(doseMg) }),
    deletedMessage: t('doses.deleted'),
    deleteTitle: t('doses.deleteTitle'),
  });
}
