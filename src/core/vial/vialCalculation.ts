import { removeFloatError } from '../numbers';

/** All syringes are U-100. */
const UNITS_PER_ML = 100;

export interface Syringe {
  capacityMl: number;
  unitsPerMark: number;
  unitsPerLabel: number;
}

/** The most common scale of each size. */
export const SYRINGES: readonly Syringe[] = [
  { capacityMl: 0.3, unitsPerMark: 1, unitsPerLabel: 5 },
  { capacityMl: 0.5, unitsPerMark: 1, unitsPerLabel: 10 },
  { capacityMl: 1, unitsPerMark: 2, unitsPerLabel: 20 },
];

export interface VialInput {
  strengthMgPerMl: number;
  doseMg: number;
  syringe: Syringe;
}

export interface DrawVolume {
  ml: number;
  units: number;
  /** The marks on both sides of `units`, or null when it is on a mark. */
  adjacentMarks: { lower: number; upper: number } | null;
}

export type VialResult =
  | ({ status: 'fits' } & DrawVolume)
  | { status: 'over_capacity'; ml: number }
  | { status: 'invalid' };

export function convertMlToSyringeUnits(ml: number): number {
  return removeFloatError(ml * UNITS_PER_ML);
}

export function isPositiveNumber(value: number | null): value is number {
  return value !== null && Number.isFinite(value) && value > 0;
}

export function calculateDrawVolume({ strengthMgPerMl, doseMg, syringe }: VialInput): VialResult {
  if (!isPositiveNumber(strengthMgPerMl) || !isPositiveNumber(doseMg)) return { status: 'invalid' };
  const ml = removeFloatError(doseMg / strengthMgPerMl);
  if (ml > syringe.capacityMl) return { status: 'over_capacity', ml };

  const units = convertMlToSyringeUnits(ml);
  const lower = Math.floor(units / syringe.unitsPerMark) * syringe.unitsPerMark;
  const adjacentMarks = lower === units ? null : { lower, upper: lower + syringe.unitsPerMark };
  return { status: 'fits', ml, units, adjacentMarks };
}

/** Detects a probable typing error: at least twice, or at most half, the current dose. */
export function compareWithCurrentDose(
  doseMg: number,
  currentDoseMg: number,
): 'higher' | 'lower' | null {
  const ratio = removeFloatError(doseMg / currentDoseMg);
  if (ratio >= 2) return 'higher';
  return ratio <= 0.5 ? 'lower' : null;
}
