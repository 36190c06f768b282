import { calculateMuscleGauge } from '../../meals/muscleGauge';
import { isTodayEndingUnderFloor, isUnderFloor, wasYesterdayUnderFloor } from '../cautions';
import { AFTERNOON_START_HOUR, type Situation } from '../situation';

/** A food with less protein than this in a serving is not worth suggesting. */
const MIN_SUGGESTED_PROTEIN_G = 10;

export const UNDER_FLOOR_SITUATIONS = [
  {
    id: 'underFloorToday',
    topic: 'nutrition',
    mood: 'caring',
    action: 'logMeal',
    match: (facts) => (isTodayEndingUnderFloor(facts) ? { kcal: facts.floorKcal } : null),
  },
  {
    id: 'underFloorYesterday',
    topic: 'nutrition',
    mood: 'caring',
    action: 'openRecipes',
    match: (facts) =>
      facts.hour < AFTERNOON_START_HOUR && wasYesterdayUnderFloor(facts)
        ? { kcal: facts.floorKcal }
        : null,
  },
] as const satisfies readonly Situation[];

export const PROTEIN_SITUATIONS = [
  {
    id: 'proteinMetUnderFloor',
    topic: 'nutrition',
    mood: 'calm',
    action: 'logMeal',
    match: (facts) =>
      facts.pacing.status === 'met' && isUnderFloor(facts, facts.todayNutrition)
        ? { kcal: facts.floorKcal }
        : null,
  },
  {
    id: 'proteinMet',
    topic: 'nutrition',
    mood: 'celebrating',
    match: ({ pacing, todayNutrition }) =>
      pacing.status === 'met' ? { proteinG: todayNutrition.proteinG } : null,
  },
  {
    id: 'foodCoversProtein',
    topic: 'nutrition',
    mood: 'calm',
    action: 'logMeal',
    match: ({ pacing, frequentFoods, todayMeals }) => {
      if (pacing.status === 'met' || todayMeals.length === 0) return null;
      const food = frequentFoods.find((item) => item.proteinGPerServing >= pacing.remainingG);
      return food ? { proteinG: pacing.remainingG, foodName: food.name } : null;
    },
  },
  {
    id: 'muscleLow',
    topic: 'nutrition',
    mood: 'caring',
    action: 'openRecipes',
    match: ({ dailyNutrition, profile, today, todayMeals }) => {
      const gauge = calculateMuscleGauge(dailyNutrition, profile.proteinTargetG, today);
      return todayMeals.length === 0 && gauge.status === 'ready' && gauge.band === 'low'
        ? { proteinG: gauge.averageProteinG }
        : null;
    },
  },
  {
    id: 'foodHelpsProtein',
    topic: 'nutrition',
    mood: 'calm',
    action: 'logMeal',
    match: ({ pacing, frequentFoods, todayMeals }) => {
      const food = frequentFoods.find(
        ({ id, proteinGPerServing }) =>
          proteinGPerServing >= MIN_SUGGESTED_PROTEIN_G &&
          !todayMeals.some((meal) => meal.foodId === id),
      );
      return pacing.status === 'meals_left' && food
        ? { proteinG: pacing.perMealG, foodName: food.name }
        : null;
    },
  },
  {
    id: 'proteinPacing',
    topic: 'nutrition',
    mood: 'calm',
    action: 'logMeal',
    match: ({ pacing }) => (pacing.status === 'meals_left' ? { proteinG: pacing.perMealG } : null),
  },
  {
    id: 'proteinShort',
    topic: 'nutrition',
    mood: 'resting',
    match: ({ pacing, todayMeals }) =>
      pacing.status === 'no_meals_left' && todayMeals.length > 0
        ? { proteinG: pacing.remainingG }
        : null,
  },
] as const satisfies readonly Situation[];
