import type { Medication } from '../entities';
import { findProduct } from './catalog';

/** Population figures from section 12.3 of the US labels. A range is replaced by a value within it. */
export interface Pharmacokinetics {
  halfLifeHours: number;
  timeToPeakHours: number;
  bioavailability: number;
}

const INJECTIONS_BY_INGREDIENT = new Map<string, Pharmacokinetics>([
  ['semaglutide', { halfLifeHours: 168, timeToPeakHours: 48, bioavailability: 0.89 }],
  ['tirzepatide', { halfLifeHours: 120, timeToPeakHours: 24, bioavailability: 0.8 }],
  ['liraglutide', { halfLifeHours: 13, timeToPeakHours: 11, bioavailability: 0.55 }],
  ['dulaglutide', { halfLifeHours: 120, timeToPeakHours: 48, bioavailability: 0.56 }],
]);

/** The absorption of a pill depends on its formulation, so pills are listed by brand. */
const PILLS_BY_BRAND = new Map<string, Pharmacokinetics>([
  ['Rybelsus', { halfLifeHours: 168, timeToPeakHours: 1, bioavailability: 0.007 }],
  ['Wegovy', { halfLifeHours: 168, timeToPeakHours: 1, bioavailability: 0.015 }],
  ['Ozempic', { halfLifeHours: 168, timeToPeakHours: 1, bioavailability: 0.015 }],
  ['Foundayo', { halfLifeHours: 39, timeToPeakHours: 6, bioavailability: 0.77 }],
]);

const BISECTION_STEP_COUNT = 50;

/** Returns undefined for an unknown ingredient and for a pill that is not in the catalog. */
export function findPharmacokinetics(medication: Medication): Pharmacokinetics | undefined {
  if (medication.form === 'injection') return INJECTIONS_BY_INGREDIENT.get(medication.genericName);
  return findProduct(medication) && PILLS_BY_BRAND.get(medication.brand);
}

/**
 * Solves `timeToPeakHours = ln(rate / eliminationRate) / (rate - eliminationRate)` for the rate.
 * The right side falls as the rate grows, so bisection converges.
 */
function solveAbsorptionRate(eliminationRate: number, timeToPeakHours: number): number {
  let lowerRate = eliminationRate;
  let upperRate = 100 / timeToPeakHours;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const rate = (lowerRate + upperRate) / 2;
    const peaksLater =
      Math.log(rate / eliminationRate) > timeToPeakHours * (rate - eliminationRate);
    if (peaksLater) lowerRate = rate;
    else upperRate = rate;
  }
  return upperRate;
}

/**
 * Returns the one-compartment model with first-order absorption: the fraction of a dose that is in
 * the body after `elapsedHours`.
 */
export function createDoseResponse(figures: Pharmacokinetics): (elapsedHours: number) => number {
  const eliminationRate = Math.LN2 / figures.halfLifeHours;
  const absorptionRate = solveAbsorptionRate(eliminationRate, figures.timeToPeakHours);
  const scale = (figures.bioavailability * absorptionRate) / (absorptionRate - eliminationRate);
  return (elapsedHours) =>
    elapsedHours <= 0
      ? 0
      : scale *
        (Math.exp(-eliminationRate * elapsedHours) - Math.exp(-absorptionRate * elapsedHours));
}
