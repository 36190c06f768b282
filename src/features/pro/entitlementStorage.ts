import {
  cachedEntitlementSchema,
  mergeEntitlement,
  type CachedEntitlement,
} from '@/core/pro/mergeEntitlement';
import { getEntitlement, updateEntitlement } from '@/db/repositories/entitlementRepository';
import type { PurchaseResult, RestoreResult } from '@/services/billing/billing';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage/storage';

const CACHE_KEY = 'entitlement';

export type StoreResult = PurchaseResult | RestoreResult;

export function writeEntitlementCache(
  secureStorage: KeyValueStorage,
  entitlement: CachedEntitlement,
): Promise<void> {
  return secureStorage.setItem(
    CACHE_KEY,
    JSON.stringify(cachedEntitlementSchema.parse(entitlement)),
  );
}

/** Merges the cache into the database. Rejects, and changes nothing, if the cache is invalid. */
export async function mergeEntitlementCache({
  database,
  secureStorage,
}: Pick<Services, 'database' | 'secureStorage'>): Promise<void> {
  const json = await secureStorage.getItem(CACHE_KEY);
  if (json === null) return;
  const cached = cachedEntitlementSchema.parse(JSON.parse(json));
  await database.transaction(async (transaction) =>
    updateEntitlement(transaction, mergeEntitlement(await getEntitlement(transaction), cached)),
  );
}

/** Only a definite answer changes the entitlement: a failed or pending request leaves it as it was. */
export async function saveStoreResult(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  { status }: StoreResult,
): Promise<void> {
  if (status !== 'purchased' && status !== 'active' && status !== 'inactive') return;
  await updateEntitlement(database, {
    isPro: status !== 'inactive',
    checkedAt: clock.getNow().toISOString(),
  });
}
