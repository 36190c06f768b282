import { calculateSum } from '../numbers';
import { HARSH_INGREDIENTS, INGREDIENTS, MEAT_AND_FISH, type IngredientId } from './ingredients';
import { RECIPE_DEFINITIONS, type RecipeDefinition, type RecipeId } from './recipeCatalog';

export const RECIPE_TAGS = ['gentle', 'noCooking', 'vegetarian', 'quick'] as const;

export type RecipeTag = (typeof RECIPE_TAGS)[number];

export interface RecipeIngredient {
  id: IngredientId;
  grams: number;
}

/** One serving. `kcal` and `proteinG` are rounded to whole numbers, as shown and as logged. */
export interface Recipe {
  id: RecipeId;
  minutes: number;
  ingredients: RecipeIngredient[];
  kcal: number;
  proteinG: number;
  tags: RecipeTag[];
}

/** Every recipe has at least this much protein. */
export const MIN_RECIPE_PROTEIN_G = 20;
/** A quick recipe takes less than this. */
const QUICK_LIMIT_MINUTES = 15;
const MAX_GENTLE_FAT_G = 10;

function sumNutrient(
  ingredients: RecipeIngredient[],
  nutrient: 'kcal' | 'proteinG' | 'fatG',
): number {
  return calculateSum(
    ingredients.map(({ id, grams }) => (INGREDIENTS[id][nutrient] * grams) / 100),
  );
}

function containsAny(ingredients: RecipeIngredient[], ids: readonly IngredientId[]): boolean {
  return ingredients.some(({ id }) => ids.includes(id));
}

function buildRecipe(id: RecipeId, definition: RecipeDefinition): Recipe {
  const ingredients = Object.entries(definition.grams).map(([ingredientId, grams]) => ({
    id: ingredientId as IngredientId,
    grams,
  }));
  const hasTag: Record<RecipeTag, boolean> = {
    gentle:
      sumNutrient(ingredients, 'fatG') <= MAX_GENTLE_FAT_G &&
      !containsAny(ingredients, HARSH_INGREDIENTS),
    noCooking: !definition.needsHeat,
    vegetarian: !containsAny(ingredients, MEAT_AND_FISH),
    quick: definition.minutes < QUICK_LIMIT_MINUTES,
  };
  return {
    id,
    minutes: definition.minutes,
    ingredients,
    kcal: Math.round(sumNutrient(ingredients, 'kcal')),
    proteinG: Math.round(sumNutrient(ingredients, 'proteinG')),
    tags: RECIPE_TAGS.filter((tag) => hasTag[tag]),
  };
}

export const RECIPES: readonly Recipe[] = Object.entries(RECIPE_DEFINITIONS).map(
  ([id, definition]) => buildRecipe(id as RecipeId, definition),
);

export function findRecipe(id: string | undefined): Recipe | null {
  return RECIPES.find((recipe) => recipe.id === id) ?? null;
}

/** Returns the recipes that have every one of `tags`. */
export function filterRecipes(tags: readonly RecipeTag[]): Recipe[] {
  return RECIPES.filter((recipe) => tags.every((tag) => recipe.tags.includes(tag)));
}
