import { ALL_DATES } from '@/core/localDate';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildFood, buildMeal } from '@dev/testing/builders';

import type { Database } from '../../database';
import { deleteFood, listFoods, listFrequentFoods, restoreFood, saveFood } from '../foodRepository';
import { logMeal, saveMeals, undoLoggedMeal } from '../mealLogRepository';
import { deleteMeal, listMeals, saveMeal } from '../mealRepository';

let database: Database;

beforeEach(async () => {
  database = await openNodeDatabase();
});

describe('logMeal', () => {
  test.each([
    ['name', { name: 'Skyr' }, { name: 'SKYR' }],
    ['barcode', { barcode: '0042563008123' }, { barcode: '0042563008123', name: 'Renamed' }],
    ['catalogId', { catalogId: 'usda:1' }, { catalogId: 'usda:1', name: 'Joghurt' }],
  ])('reuses the food that has the same %s', async (_, firstFields, secondFields) => {
    await logMeal(database, buildMeal(), buildFood(firstFields));
    await logMeal(database, buildMeal(), buildFood(secondFields));
    expect(await listFoods(database)).toMatchObject([{ useCount: 2 }]);
  });

  test('a manual entry does not overwrite a scanned food of the same name', async () => {
    await logMeal(database, buildMeal(), buildFood({ barcode: '0042563008123' }));
    await logMeal(database, buildMeal(), buildFood({ kcalPerServing: 250 }));
    expect(await listFoods(database)).toHaveLength(2);
  });

  test('an invalid meal stores no food', async () => {
    await expect(logMeal(database, buildMeal({ servings: 21 }), buildFood())).rejects.toThrow();
    expect(await listFoods(database)).toEqual([]);
  });
});

describe('undoLoggedMeal', () => {
  test('removes the food that the meal created', async () => {
    await undoLoggedMeal(database, await logMeal(database, buildMeal(), buildFood()));
    expect([await listFoods(database), await listMeals(database, ALL_DATES)]).toEqual([[], []]);
  });

  test('restores the figures that the meal replaced', async () => {
    await logMeal(database, buildMeal(), buildFood());
    const expected = await listFoods(database);
    const loggedMeal = await logMeal(database, buildMeal(), buildFood({ kcalPerServing: 250 }));
    await undoLoggedMeal(database, loggedMeal);
    expect(await listFoods(database)).toEqual(expected);
  });
});

describe('a food with one meal', () => {
  const food = buildFood();
  const meal = buildMeal({ foodId: food.id });

  beforeEach(() => logMeal(database, meal, food));

  test('is not counted again when the meal is edited', async () => {
    await saveMeal(database, { ...meal, slot: 'lunch' });
    expect(await listFoods(database)).toMatchObject([{ useCount: 1 }]);
  });

  test('stops being frequent when the meal is deleted', async () => {
    await deleteMeal(database, meal.id);
    expect(await listFrequentFoods(database)).toEqual([]);
  });

  test('is listed after a food that has more meals', async () => {
    await logMeal(database, buildMeal(), buildFood({ name: 'Oats' }));
    await logMeal(database, buildMeal(), buildFood({ name: 'Oats' }));
    const foods = await listFrequentFoods(database);
    expect(foods.map(({ name }) => name)).toEqual(['Oats', food.name]);
  });

  test('can be edited without changing the meal', async () => {
    await saveFood(database, { ...food, name: 'Skyr', kcalPerServing: 300 });
    expect(await listMeals(database, ALL_DATES)).toEqual([meal]);
  });

  test('can be deleted without losing the meal', async () => {
    await deleteFood(database, food.id);
    expect(await listMeals(database, ALL_DATES)).toEqual([{ ...meal, foodId: null }]);
  });

  test('is linked to the meal again when it is restored', async () => {
    await restoreFood(database, food, await deleteFood(database, food.id));
    expect(await listMeals(database, ALL_DATES)).toEqual([meal]);
  });
});

test('saveMeals stores nothing when one entry is invalid', async () => {
  await expect(saveMeals(database, [buildMeal(), buildMeal({ name: '' })])).rejects.toThrow();
  expect(await listMeals(database, ALL_DATES)).toEqual([]);
});
