import type { Units } from './entities';

const KG_PER_LB = 0.45359237;
const ML_PER_FL_OZ = 29.5735295625;
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export function convertKgToUnits(weightKg: number, units: Units): number {
  return units === 'lb' ? weightKg / KG_PER_LB : weightKg;
}

export function convertUnitsToKg(weight: number, units: Units): number {
  return units === 'lb' ? weight * KG_PER_LB : weight;
}

/** Returns US fluid ounces for `lb` and mL for `kg`. */
export function convertMlToUnits(ml: number, units: Units): number {
  return units === 'lb' ? ml / ML_PER_FL_OZ : ml;
}

/** Rounds to whole mL, as water entries are stored. */
export function convertUnitsToMl(volume: number, units: Units): number {
  return Math.round(units === 'lb' ? volume * ML_PER_FL_OZ : volume);
}

export function convertCmToFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertFeetAndInchesToCm(feet: number, inches: number): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}
