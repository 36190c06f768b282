import type { Entitlement } from '../entities';
import { FREE_SCAN_COUNT } from '../limits';

/** Every paid feature, in the order of the Pro screen. Anything that is not listed is free. */
export const PRO_FEATURES = ['insights', 'doctorReport', 'unlimitedScans', 'photoCompare'] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

export function hasProAccess(feature: ProFeature, { isPro }: Pick<Entitlement, 'isPro'>): boolean {
  return isPro || !PRO_FEATURES.includes(feature);
}

/** Returns null when scans are unlimited. */
export function countRemainingScans(
  entitlement: Pick<Entitlement, 'isPro' | 'freeScansUsed'>,
): number | null {
  if (hasProAccess('unlimitedScans', entitlement)) return null;
  return FREE_SCAN_COUNT - entitlement.freeScansUsed;
}
