import type * as z from 'zod';

import { entitlementSchema } from '../entities';

/** The part of the entitlement that is copied to secure storage, which can outlast the database. */
export const cachedEntitlementSchema = entitlementSchema.omit({ firstInsightId: true });

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/** Keeps the more recent answer of the store and the higher scan count. */
export function mergeEntitlement(
  stored: CachedEntitlement,
  cached: CachedEntitlement,
): CachedEntitlement {
  const { isPro, checkedAt } =
    (cached.checkedAt ?? '') > (stored.checkedAt ?? '') ? cached : stored;
  return { isPro, checkedAt, freeScansUsed: Math.max(stored.freeScansUsed, cached.freeScansUsed) };
}
