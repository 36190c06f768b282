import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { replaceInsights } from '@/db/repositories/insightRepository';
import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useProfile } from '@/features/profile/useProfile';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import {
  loadDoseLevels,
  loadInsights,
  type DoseLevelsData,
  type InsightsData,
} from './loadInsights';

export function useInsightsQuery(): UseQueryResult<InsightsData> {
  const { clock } = useServices();
  const { proteinTargetG } = useProfile();
  const today = useToday();
  return useDatabaseQuery({
    key: ['insights', today, proteinTargetG],
    tables: ['medications', 'doses', 'weights', 'meals', 'water', 'symptoms', 'insights'],
    load: (database) => loadInsights(database, proteinTargetG, clock.getNow()),
  });
}

/** Stores the loaded insights. After a failure, the next load derives and stores them again. */
export function useInsightStorage({ data, isStale }: UseQueryResult<InsightsData>): void {
  const { database } = useServices();
  useEffect(() => {
    // Stale data can predate a restore, and would overwrite the restored insights.
    if (data && !isStale) replaceInsights(database, data.insights).catch(logError);
  }, [database, data, isStale]);
}

export function useDoseLevelsQuery(): UseQueryResult<DoseLevelsData> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['doseLevels', today],
    tables: ['medications', 'doses', 'weights'],
    load: (database) => loadDoseLevels(database, today),
  });
}
