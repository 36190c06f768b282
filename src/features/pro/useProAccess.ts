import type { UseQueryResult } from '@tanstack/react-query';

import type { Entitlement } from '@/core/entities';
import { hasProAccess, type ProFeature } from '@/core/pro/proFeatures';
import { getEntitlement } from '@/db/repositories/entitlementRepository';
import { useDatabaseQuery } from '@/features/data/useDatabaseQuery';

export function useEntitlementQuery(): UseQueryResult<Entitlement> {
  return useDatabaseQuery({ key: ['entitlement'], tables: ['entitlements'], load: getEntitlement });
}

/** False until the entitlement has loaded. `EntitlementSync` loads it at launch. */
export function useProAccess(feature: ProFeature): boolean {
  const { data: entitlement } = useEntitlementQuery();
  return entitlement !== undefined && hasProAccess(feature, entitlement);
}
