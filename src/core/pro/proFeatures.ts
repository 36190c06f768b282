import type { Entitlement } from '../entities';
import { FREE_SCAN_COUNT } from '../limits';

/** Every gated feature. Setting one to false makes it free, and removes it from the Pro screen. */
const REQUIRES_PRO = {
  insights: true,
  doctorReport: true,
  unlimitedScans: true,
  photoCompare: true,
};

export type ProFeature = keyof typeof REQUIRES_PRO;

export const PRO_FEATURES = (Object.keys(REQUIRES_PRO) as ProFeature[]).filter(
  (feature) => REQUIRES_PRO[feature],
);

export function hasProAccess(feature: ProFeature, { isPro }: Pick<Entitlement, 'isPro'>): boolean {
  return isPro || !REQUIRES_PRO[feature];
}

/** Returns null when scans are unlimited. */
export function countRemainingScans(
  entitlement: Pick<Entitlement, 'isPro' | 'freeScansUsed'>,
): number | null {
  if (hasProAccess('unlimitedScans', entitlement)) return null;
  return FREE_SCAN_COUNT - entitlement.freeScansUsed;
}
