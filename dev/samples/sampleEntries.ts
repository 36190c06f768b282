import {
  INJECTION_SITES,
  type DoseEntry,
  type SymptomEntry,
  type SymptomType,
  type WaterEntry,
  type WeightEntry,
} from '@/core/entities';
import { roundToDecimals } from '@/core/numbers';
import { convertKgToUnits, convertUnitsToKg, convertUnitsToMl } from '@/core/units';

import type { Persona } from './personas';
import type { Random } from './random';
import type { SampleDay } from './sampleDays';

export const MEDICATION_ID = 'medication';

const WEIGH_IN_PROBABILITY = 0.85;
const WEIGHT_NOISE_KG = 0.4;
/** Coprime with the eight sites, so that the rotation visits each. */
const SITE_STRIDE = 3;
const SYMPTOM_NOTES: Partial<Record<SymptomType, string>> = {
  nausea: 'Ginger tea helped',
  fatigue: 'Needed a nap after lunch',
  reflux: 'After a late dinner',
};

function interpolateWeight(curve: Persona['weightCurve'], dayIndex: number): number {
  const endIndex = Math.max(
    1,
    curve.findIndex(([day]) => day >= dayIndex),
  );
  const [[startDay, startKg], [endDay, endKg]] = curve.slice(endIndex - 1, endIndex + 1);
  return startKg + ((endKg - startKg) * (dayIndex - startDay)) / (endDay - startDay);
}

export function generateWeights(
  { weightCurve, profile: { units } }: Persona,
  days: readonly SampleDay[],
  random: Random,
): WeightEntry[] {
  return days.flatMap((day) => {
    const isEndpoint = day.index === 0 || day.isToday;
    if (!isEndpoint && !random.getBoolean(WEIGH_IN_PROBABILITY)) return [];
    const noiseKg = isEndpoint ? 0 : random.getNumber(-WEIGHT_NOISE_KG, WEIGHT_NOISE_KG);
    const weight = convertKgToUnits(interpolateWeight(weightCurve, day.index) + noiseKg, units);
    const isFromScale = day.index > 0 && random.getBoolean(0.5);
    return {
      id: `weight-${day.index}`,
      date: day.getInstant(7, random.getInteger(0, 20)),
      localDate: day.localDate,
      weightKg: convertUnitsToKg(roundToDecimals(weight, 1), units),
      source: isFromScale ? 'health' : 'manual',
      externalId: isFromScale ? `sample-${day.index}` : null,
    };
  });
}

export function generateDoses(
  { doseSteps, product }: Persona,
  days: readonly SampleDay[],
  random: Random,
): DoseEntry[] {
  const isPill = product.form === 'pill';
  return days
    .filter((day) => day.isDoseDay)
    .map((day, doseIndex) => ({
      id: `dose-${day.index}`,
      medicationId: MEDICATION_ID,
      takenAt: day.getInstant(isPill ? 6 : 8, random.getInteger(10, 50)),
      localDate: day.localDate,
      doseMg: doseSteps.filter(([firstDay]) => firstDay <= day.index).slice(-1)[0][1],
      site: isPill ? null : INJECTION_SITES[(doseIndex * SITE_STRIDE) % INJECTION_SITES.length],
      notes: doseIndex === 0 ? 'First one. Easier than I expected.' : '',
    }));
}

/** A low day has at most 1.25 L, and any other earlier day at least 1.65 L. */
export function generateWater(
  { profile: { units } }: Persona,
  days: readonly SampleDay[],
  random: Random,
): WaterEntry[] {
  const glassMl = units === 'lb' ? convertUnitsToMl(8, units) : 250;
  return days.flatMap((day) => {
    const glassCount = day.isLowOnWater ? random.getInteger(3, 5) : random.getInteger(5, 7);
    const doubleCount = day.isLowOnWater ? 0 : 2;
    const amountsMl = day.isToday
      ? [glassMl, 2 * glassMl, glassMl, glassMl]
      : Array.from({ length: glassCount }, (_, index) => (index < doubleCount ? 2 : 1) * glassMl);
    return amountsMl.map((ml, position) => ({
      id: `water-${day.index}-${position}`,
      date: day.getInstant(7 + 2 * position, random.getInteger(0, 59)),
      localDate: day.localDate,
      ml,
    }));
  });
}

/** Fatigue follows a day low on water, and nausea an injection. The other symptoms are noise. */
export function generateSymptoms(
  { product }: Persona,
  days: readonly SampleDay[],
  random: Random,
): SymptomEntry[] {
  return days.flatMap((day, position) => {
    if (day.isToday) return [];
    const previousDay = days[position - 1]?.index === day.index - 1 ? days[position - 1] : null;
    const followsInjection =
      product.form === 'injection' && (day.isDoseDay || previousDay?.isDoseDay);
    const probabilities: [SymptomType, number][] = [
      ['food_noise', 0.07],
      ['headache', 0.05],
      ['nausea', followsInjection ? 0.65 : 0.06],
      ['fatigue', previousDay?.isLowOnWater ? 0.8 : 0.08],
      ['constipation', 0.07],
      ['reflux', 0.04],
    ];
    return probabilities.flatMap(([type, probability], typeIndex) => {
      if (!random.getBoolean(probability)) return [];
      return {
        id: `symptom-${day.index}-${type}`,
        at: day.getInstant(10 + 2 * typeIndex, random.getInteger(0, 59)),
        localDate: day.localDate,
        type,
        severity: random.pickItem([1, 2, 2, 3]),
        notes: random.getBoolean(0.25) ? (SYMPTOM_NOTES[type] ?? '') : '',
      };
    });
  });
}
