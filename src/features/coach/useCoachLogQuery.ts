import type { UseQueryResult } from '@tanstack/react-query';

import { useToday } from '@/features/data/clock';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';

import { loadCoachLog, type StoredCoachLog } from './loadCoachLog';

export function useCoachLogQuery(): UseQueryResult<StoredCoachLog> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['coachLog', today],
    tables: [
      'medications',
      'doses',
      'weights',
      'foods',
      'meals',
      'water',
      'symptoms',
      'photos',
      'victories',
    ],
    load: (database) => loadCoachLog(database, today),
  });
}
