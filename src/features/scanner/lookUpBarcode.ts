import type { Barcode } from '@/core/barcode/barcode';
import type { Food } from '@/core/entities';
import { countRemainingScans } from '@/core/pro/proFeatures';
import type { Database } from '@/db/database';
import { getEntitlement, updateEntitlement } from '@/db/repositories/entitlementRepository';
import { findFoodByBarcode } from '@/db/repositories/foodRepository';
import type { FoodLookup, FoodLookupResult } from '@/services/foodLookup/foodLookup';

export type ScanResult = FoodLookupResult | { status: 'saved'; food: Food };

/** Searches the user's own foods first, so that a known product needs no network. */
export async function lookUpBarcode(
  { database, foodLookup }: { database: Database; foodLookup: FoodLookup },
  barcode: Barcode,
  languageTag: string,
): Promise<ScanResult> {
  const food = await findFoodByBarcode(database, barcode.code);
  return food ? { status: 'saved', food } : foodLookup.findProduct(barcode, languageTag);
}

/** Uses one free scan, unless scans are unlimited. Call it in the transaction that saves the meal. */
export async function countConfirmedScan(transaction: Database): Promise<void> {
  const entitlement = await getEntitlement(transaction);
  const remainingCount = countRemainingScans(entitlement);
  if (remainingCount === null || remainingCount === 0) return;
  await updateEntitlement(transaction, { freeScansUsed: entitlement.freeScansUsed + 1 });
}
