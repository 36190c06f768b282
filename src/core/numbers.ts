export interface NumberRange {
  min: number;
  max: number;
}

/** Removes binary floating-point error, so that 2.7 / 9 compares equal to 0.3. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(12));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(removeFloatError(value * factor)) / factor;
}

export function clamp(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns null for an empty list. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}
