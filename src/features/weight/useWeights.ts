import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { WeightEntry } from '@/core/entities';
import type { ChartSeries, ChartSpan } from '@/core/weight/chartSeries';
import { deleteWeight, listRecentWeights, saveWeight } from '@/db/repositories/weightRepository';
import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useEntryMutations, type EntryMutations } from '@/features/data/useEntryMutations';
import { useRecentEntriesQuery, type RecentEntries } from '@/features/data/useRecentEntriesQuery';

import { loadChartSeries } from './loadChartSeries';
import { loadWeightSummary, type WeightSummary } from './loadWeightSummary';

export function useRecentWeights(): RecentEntries<WeightEntry> {
  return useRecentEntriesQuery('recentWeights', ['weights'], listRecentWeights);
}

export function useWeightSummaryQuery(): UseQueryResult<WeightSummary | null> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['weightSummary', today],
    tables: ['weights', 'profiles'],
    load: (database) => loadWeightSummary(database, today),
    keepsPreviousData: true,
  });
}

export function useChartSeriesQuery(span: ChartSpan): UseQueryResult<ChartSeries> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['weightChartSeries', span, today],
    tables: ['weights', 'doses', 'medications'],
    load: (database) => loadChartSeries(database, span, today),
    keepsPreviousData: true,
  });
}

export function useWeightMutations(): EntryMutations<WeightEntry> {
  const { t } = useTranslation();
  return useEntryMutations({
    save: saveWeight,
    remove: deleteWeight,
    getSavedMessage: () => t('weight.saved'),
    deletedMessage: t('weight.deleted'),
    deleteTitle: t('weight.deleteTitle'),
  });
}
