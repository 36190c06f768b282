import type { Units } from '../entities';
import { LIMITS } from '../limits';
import { clamp, removeFloatError, roundToDecimals, type NumberRange } from '../numbers';
import { convertKgToUnits, convertUnitsToKg } from '../units';

const WEIGHT_DECIMAL_COUNT = 1;
export const STEPS_PER_UNIT = 10 ** WEIGHT_DECIMAL_COUNT;

/** The weight limits in `units`, rounded inward so that both ends are accepted as typed. */
export function getInputRange(units: Units): NumberRange {
  const toSteps = (weightKg: number): number =>
    removeFloatError(convertKgToUnits(weightKg, units) * STEPS_PER_UNIT);
  return {
    min: Math.ceil(toSteps(LIMITS.weightKg.min)) / STEPS_PER_UNIT,
    max: Math.floor(toSteps(LIMITS.weightKg.max)) / STEPS_PER_UNIT,
  };
}

/** Returns the number that a field shows for `weightKg`. */
export function toInputValue(weightKg: number, units: Units): number {
  const value = roundToDecimals(convertKgToUnits(weightKg, units), WEIGHT_DECIMAL_COUNT);
  return clamp(value, getInputRange(units));
}

/** Returns `storedKg` itself while the field still shows its rounded value. */
export function toStoredKg(inputValue: number, units: Units, storedKg?: number): number {
  const isUnchanged = storedKg !== undefined && inputValue === toInputValue(storedKg, units);
  return isUnchanged ? storedKg : convertUnitsToKg(inputValue, units);
}
