import type { UseQueryResult } from '@tanstack/react-query';

import { getCurrentStreak, ENTRY_TABLE_NAMES } from '@/db/repositories/streakRepository';
import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';
import { useProfile } from '@/features/profile/useProfile';

import { loadAchievements, type Achievements } from './loadAchievements';

export function useCurrentStreakQuery(): UseQueryResult<number> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['currentStreak', today],
    tables: ENTRY_TABLE_NAMES,
    load: (database) => getCurrentStreak(database, today),
    keepsPreviousData: true,
  });
}

export function useAchievementsQuery(): UseQueryResult<Achievements> {
  const today = useToday();
  const { proteinTargetG, goalWeightKg } = useProfile();
  const targets = { proteinTargetG, goalWeightKg };
  return useDatabaseQuery({
    key: ['achievements', targets, today],
    tables: ENTRY_TABLE_NAMES,
    load: (database) => loadAchievements(database, targets, today),
  });
}
