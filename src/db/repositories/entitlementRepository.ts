import type { Entitlement } from '@/core/entities';

import type { Database } from '../database';
import { entitlements } from '../schema';

const ROW_ID = 1;
const INITIAL_ENTITLEMENT: Entitlement = {
  isPro: false,
  freeScansUsed: 0,
  firstInsightId: null,
  checkedAt: null,
};

export async function getEntitlement(database: Database): Promise<Entitlement> {
  const [row] = await database.select().from(entitlements);
  if (!row) return INITIAL_ENTITLEMENT;
  const { isPro, freeScansUsed, firstInsightId, checkedAt } = row;
  return { isPro, freeScansUsed, firstInsightId, checkedAt };
}

export async function updateEntitlement(
  database: Database,
  changes: Partial<Entitlement>,
): Promise<void> {
  await database
    .insert(entitlements)
    .values({ id: ROW_ID, ...INITIAL_ENTITLEMENT, ...changes })
    .onConflictDoUpdate({ target: entitlements.id, set: changes });
}
