import type {
  DoseEntry,
  Food,
  MealEntry,
  Medication,
  Profile,
  SymptomEntry,
  Victory,
  WaterEntry,
  WeightEntry,
} from '@/core/entities';
import { toLocalDate } from '@/core/localDate';
import { findProduct } from '@/core/medication/catalog';
import { calculateCalorieGoal, calculateProteinTarget } from '@/core/profile/targets';

import type { Persona } from './personas';
import { createRandom } from './random';
import { generateDays, type SampleDay } from './sampleDays';
import {
  generateDoses,
  generateSymptoms,
  generateWater,
  generateWeights,
  MEDICATION_ID,
} from './sampleEntries';
import { generateMeals, listUsedFoods } from './sampleMeals';

export interface SampleLog {
  profiles: Profile[];
  medications: Medication[];
  doses: DoseEntry[];
  weights: WeightEntry[];
  foods: Food[];
  meals: MealEntry[];
  water: WaterEntry[];
  symptoms: SymptomEntry[];
  victories: Victory[];
}

function buildProfile(persona: Persona, firstDay: SampleDay, weightKg: number, now: Date): Profile {
  const inputs = { ...persona.profile, birthYear: now.getFullYear() - persona.ageYears };
  return {
    ...inputs,
    id: 'profile',
    calorieGoal: calculateCalorieGoal(inputs, weightKg, toLocalDate(now)),
    proteinTargetG: calculateProteinTarget(inputs.goalWeightKg),
    lockEnabled: false,
    language: 'system',
    healthSyncIn: false,
    healthSyncOut: false,
    disclaimerAcceptedAt: firstDay.getInstant(6),
    visitQuestions: '',
  };
}

/** A persona with no earlier days has only what onboarding saves. */
export function generateSampleLog(persona: Persona, now: Date): SampleLog {
  const product = findProduct(persona.product);
  if (!product) throw new Error(`product "${persona.product.brand}" is not in the catalog`);

  const random = createRandom(persona.seed);
  const allDays = generateDays(persona, product.intervalDays, now, random);
  const loggedDays = allDays.filter((day) => day.isLogged);
  const daysAfterOnboarding = persona.dayCount > 0 ? loggedDays : [];
  const weights = generateWeights(persona, loggedDays, random);
  const doses = generateDoses(persona, daysAfterOnboarding, random);
  const meals = generateMeals(daysAfterOnboarding, random);
  const [[, initialDoseMg]] = persona.doseSteps;

  return {
    profiles: [buildProfile(persona, allDays[0], weights[weights.length - 1].weightKg, now)],
    medications: [
      {
        ...persona.product,
        id: MEDICATION_ID,
        genericName: product.ingredient,
        rxcui: null,
        initialDoseMg,
        currentDoseMg: doses.at(-1)?.doseMg ?? initialDoseMg,
        intervalDays: product.intervalDays,
        startedAt: allDays[0].localDate,
        isCurrent: true,
      },
    ],
    doses,
    weights,
    foods: listUsedFoods(meals),
    meals,
    water: generateWater(persona, daysAfterOnboarding, random),
    symptoms: generateSymptoms(persona, daysAfterOnboarding, random),
    victories: persona.victories
      .filter(([day]) => day < persona.dayCount)
      .map(([day, text]) => ({
        id: `victory-${day}`,
        date: allDays[day].getInstant(20, 15),
        localDate: allDays[day].localDate,
        text,
      })),
  };
}
