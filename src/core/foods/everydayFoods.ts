import { EVERYDAY_FOOD_TABLE, type Portion } from './everydayFoodTable';
import { scaleToAmount } from './foodDraft';
import type { ServingNutrition } from '../meals/nutrition';

export type EverydayFoodKey = keyof typeof EVERYDAY_FOOD_TABLE;

/** A bundled food. One serving is one `portion`, which weighs `portionG`. */
export interface EverydayFood extends ServingNutrition {
  key: EverydayFoodKey;
  catalogId: string;
  portion: Portion;
  portionG: number;
}

function buildEverydayFood(key: EverydayFoodKey): EverydayFood {
  const [foodCode, kcalPer100G, proteinGPer100G, portion, portionG] = EVERYDAY_FOOD_TABLE[key];
  return {
    key,
    catalogId: `usda:${foodCode}`,
    portion,
    portionG,
    ...scaleToAmount(
      { kcalPerServing: kcalPer100G, proteinGPerServing: proteinGPer100G },
      portionG,
    ),
  };
}

export function listEverydayFoods(): EverydayFood[] {
  return (Object.keys(EVERYDAY_FOOD_TABLE) as EverydayFoodKey[]).map(buildEverydayFood);
}
