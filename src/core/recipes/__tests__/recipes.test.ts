import fc from 'fast-check';

import { INGREDIENTS } from '../ingredients';
import { filterRecipes, findRecipe, MIN_RECIPE_PROTEIN_G, RECIPE_TAGS, RECIPES } from '../recipes';

test('the catalog has 24 recipes', () => {
  expect(RECIPES).toHaveLength(24);
});

test.each(RECIPES)('$id has at least 20 g of protein in at most 400 kcal', (recipe) => {
  expect(recipe.proteinG).toBeGreaterThanOrEqual(MIN_RECIPE_PROTEIN_G);
  expect(recipe.kcal).toBeLessThanOrEqual(400);
});

test('totals are the sum of the ingredients', () => {
  // 180 g yogurt, 100 g milk and 80 g mango: 106.2 + 43 + 48 kcal, 18.54 + 3.38 + 0.66 g.
  expect(findRecipe('mangoLassi')).toMatchObject({ kcal: 197, proteinG: 23 });
});

test('every ingredient is used by a recipe', () => {
  const usedIds = RECIPES.flatMap((recipe) => recipe.ingredients.map(({ id }) => id));
  expect(new Set(usedIds)).toEqual(new Set(Object.keys(INGREDIENTS)));
});

test.each([
  ['vegetarian', 'contains fish', 'tunaBeanSalad'],
  ['gentle', 'has more than 10 g of fat', 'spinachOmelet'],
  ['gentle', 'contains pulses', 'lentilSoup'],
  ['quick', 'takes exactly 15 minutes', 'bananaPancakes'],
  ['quick', 'chills for hours', 'overnightOats'],
  ['noCooking', 'needs heat', 'softScramble'],
])('the tag %s is absent when a recipe %s', (tag, _reason, id) => {
  expect(findRecipe(id)?.tags).not.toContain(tag);
});

test('every combination of filters matches a recipe, and only recipes with all its tags', () => {
  fc.assert(
    fc.property(fc.subarray([...RECIPE_TAGS]), (tags) => {
      const recipes = filterRecipes(tags);
      expect(recipes.length).toBeGreaterThan(0);
      recipes.forEach((recipe) => expect(recipe.tags).toEqual(expect.arrayContaining(tags)));
    }),
  );
});

test('an unknown id finds no recipe', () => {
  expect(findRecipe('constructor')).toBeNull();
});
