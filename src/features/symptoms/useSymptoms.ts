import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SymptomEntry } from '@/core/entities';
import { getRangeEndingOn } from '@/core/localDate';
import {
  countSymptomDays,
  deleteSymptom,
  listRecentSymptoms,
  saveSymptom,
  type SymptomDayCount,
} from '@/db/repositories/symptomRepository';
import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useEntryMutations, type EntryMutations } from '@/features/data/useEntryMutations';
import { useRecentEntriesQuery, type RecentEntries } from '@/features/data/useRecentEntriesQuery';

export const SUMMARY_DAY_COUNT = 30;

export function useRecentSymptoms(): RecentEntries<SymptomEntry> {
  return useRecentEntriesQuery('recentSymptoms', ['symptoms'], listRecentSymptoms);
}

export function useSymptomSummaryQuery(): UseQueryResult<SymptomDayCount[]> {
  const range = getRangeEndingOn(useToday(), SUMMARY_DAY_COUNT);
  return useDatabaseQuery({
    key: ['symptomSummary', range],
    tables: ['symptoms'],
    load: (database) => countSymptomDays(database, range),
  });
}

export function useSymptomMutations(): EntryMutations<SymptomEntry> {
  const { t } = useTranslation();
  return useEntryMutations({
    save: saveSymptom,
    remove: deleteSymptom,
    getSavedMessage: () => t('symptoms.saved'),
    deletedMessage: t('symptoms.deleted'),
    deleteTitle: t('symptoms.deleteTitle'),
  });
}
