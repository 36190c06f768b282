import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { DEFAULT_PREFERENCES, type Preferences } from '@/core/preferences';
import { readPreferences, writePreferences } from '@/services/storage/preferenceStorage';
import { useServices } from '@/services/useServices';

import { useWrite } from './useWrite';

const QUERY_KEY = ['preferences'];

export function usePreferencesQuery(): UseQueryResult<Preferences> {
  const { keyValueStorage } = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => readPreferences(keyValueStorage) });
}

/** The root layout loads the preferences before it renders any screen. */
export function usePreferences(): Preferences {
  return usePreferencesQuery().data ?? DEFAULT_PREFERENCES;
}

/** Returns a function that stores `changes` and resolves to its success. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<boolean> {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  const runWrite = useWrite();
  const { mutateAsync } = useMutation({
    // One scope serializes the read-modify-write cycles.
    scope: { id: 'preferences' },
    mutationFn: (changes: Partial<Preferences>) => writePreferences(keyValueStorage, changes),
    onSuccess: (preferences) => queryClient.setQueryData(QUERY_KEY, preferences),
  });
  return (changes) => runWrite(() => mutateAsync(changes));
}
