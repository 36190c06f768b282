import { useEffect, useState } from 'react';

import { useOnResume } from '@/features/data/useOnResume';
import { logError } from '@/services/logError';
import { useServices } from '@/services/useServices';

import { mergeEntitlementCache, writeEntitlementCache } from './entitlementStorage';
import { useStoreMutation } from './useBilling';
import { useEntitlementQuery } from './useProAccess';

/** Checks the subscription on launch, on resume and after a store event, and keeps its cache current. */
export function EntitlementSync(): null {
  const { billing, database, secureStorage } = useServices();
  const { data: entitlement, isFetching } = useEntitlementQuery();
  const { mutate: requestStore } = useStoreMutation();
  const [isCacheMerged, setIsCacheMerged] = useState(false);

  useEffect(() => {
    void mergeEntitlementCache({ database, secureStorage })
      .catch(logError)
      .then(() => setIsCacheMerged(true));
  }, [database, secureStorage]);

  useEffect(() => {
    if (!isCacheMerged) return;
    requestStore('getStatus');
    return billing.subscribeToChanges(() => requestStore('getStatus'));
  }, [isCacheMerged, billing, requestStore]);

  useOnResume(() => requestStore('getStatus'));

  useEffect(() => {
    if (!isCacheMerged || !entitlement || isFetching) return;
    writeEntitlementCache(secureStorage, entitlement).catch(logError);
  }, [isCacheMerged, entitlement, isFetching, secureStorage]);

  return null;
}
