import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { OfferResult } from '@/services/billing/billing';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { saveStoreResult, type StoreResult } from './entitlementStorage';

export type StoreRequest = 'getStatus' | 'buy' | 'restore';

/** Sends a request to the store, and saves its answer to the entitlement. */
export function useStoreMutation(): UseMutationResult<StoreResult, Error, StoreRequest> {
  const services = useServices();
  return useMutation<StoreResult, Error, StoreRequest>({
    // The purchase dialog causes a resume. One scope keeps that check from overwriting the purchase.
    scope: { id: 'billing' },
    async mutationFn(request) {
      const result = await services.billing[request]();
      await saveStoreResult(services, result);
      return result;
    },
    onError: logError,
  });
}

/** Requests the price each time that the calling component mounts. */
export function useOfferQuery(): UseQueryResult<OfferResult> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['offer'], queryFn: () => billing.getOffer(), gcTime: 0 });
}
