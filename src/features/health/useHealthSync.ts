import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type MutationStatus,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOnResume } from '@/features/data/useOnResume';
import { useToast } from '@/features/overlays/useToast';
import type { HealthAvailability } from '@/services/healthStore/healthStore';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { syncHealthStore } from './syncHealthStore';
import { getSyncState, type SyncState } from './syncState';

const SYNC_KEY = 'healthSync';
const SYNC_STATE_KEY = 'healthSyncState';

export function useHealthStoreName(): string {
  const { t } = useTranslation();
  return t(`health.providers.${useServices().healthStore.provider}`);
}

export function useOpenHealthStore(): () => void {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const store = useHealthStoreName();
  const showToast = useToast();
  return () => {
    healthStore.openSettings().catch((error: unknown) => {
      logError(error);
      showToast({ message: t('health.failed', { store }), isError: true });
    });
  };
}

/** Checks again on resume, since the user may have installed or updated the store. */
export function useHealthAvailabilityQuery(): UseQueryResult<HealthAvailability> {
  const { healthStore } = useServices();
  const query = useQuery({
    queryKey: ['healthAvailability'],
    queryFn: () => healthStore.getAvailability(),
    refetchOnMount: 'always',
  });
  useOnResume(() => void query.refetch());
  return query;
}

export function useSyncStateQuery(): UseQueryResult<SyncState> {
  const { keyValueStorage } = useServices();
  return useQuery({ queryKey: [SYNC_STATE_KEY], queryFn: () => getSyncState(keyValueStorage) });
}

/** The status of the latest sync, wherever it was started. */
export function useSyncStatus(): MutationStatus {
  const statuses = useMutationState({
    filters: { mutationKey: [SYNC_KEY] },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) ?? 'idle';
}

/** Returns a function that starts a sync. A toast reports new weigh-ins or a refusal. */
export function useStartSync(): () => void {
  const { t } = useTranslation();
  const services = useServices();
  const store = useHealthStoreName();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationKey: [SYNC_KEY],
    // Mutations of one scope run one after another.
    scope: { id: SYNC_KEY },
    mutationFn: () => syncHealthStore(services),
    onSuccess({ addedCount, refusedDirections: [refusedDirection] }) {
      if (refusedDirection) {
        showToast({ message: t(`health.${refusedDirection}.refused`, { store }), isError: true });
      } else if (addedCount > 0) {
        showToast({ message: t('health.imported', { count: addedCount }) });
      }
    },
    onError: (error) => logError(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [SYNC_STATE_KEY] }),
  });
  return mutate;
}
