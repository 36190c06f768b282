import type { UseQueryResult } from '@tanstack/react-query';

import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useProfile } from '@/features/profile/useProfile';
import { useServices } from '@/services/useServices';

import {
  loadDoseLevels,
  refreshInsights,
  type DoseLevelsData,
  type InsightsData,
} from './loadInsights';

export function useInsightsQuery(): UseQueryResult<InsightsData> {
  const { clock } = useServices();
  const { proteinTargetG } = useProfile();
  const today = useToday();
  return useDatabaseQuery({
    key: ['insights', today, proteinTargetG],
    // Without `insights`, which the load itself writes.
    tables: ['medications', 'doses', 'weights', 'meals', 'water', 'symptoms'],
    load: (database) => refreshInsights(database, proteinTargetG, clock.getNow()),
  });
}

export function useDoseLevelsQuery(): UseQueryResult<DoseLevelsData> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['doseLevels', today],
    tables: ['medications', 'doses', 'weights'],
    load: (database) => loadDoseLevels(database, today),
  });
}
