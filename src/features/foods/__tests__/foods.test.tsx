import { screen } from 'expo-router/testing-library';

import type { Database } from '@/db/database';
import { logMeal } from '@/db/repositories/mealLogRepository';
import { foods, meals } from '@/db/schema';
import { buildFood, buildMeal } from '@dev/testing/builders';
import { pressButton, renderApp, typeText } from '@dev/testing/renderApp';

const seed = (database: Database) => logMeal(database, buildMeal(), buildFood({ id: 'yogurt' }));

test('adds a food without logging a meal', async () => {
  const { database } = await renderApp({ url: '/foods' });
  await pressButton('Add a food');
  await typeText('Name', 'Skyr');
  await typeText('Calories', '110');
  await typeText('Protein', '19');
  await pressButton('Save food');
  expect(screen.getByText('19 g protein · 110 kcal')).toBeOnTheScreen();
  expect(await database.$count(meals)).toBe(0);
});

test('an edit changes the food and no past meal', async () => {
  const { database } = await renderApp({ url: '/foods', seed });
  await pressButton('Greek yogurt');
  await typeText('Calories', '150');
  await pressButton('Save food');
  expect(await database.select().from(foods)).toMatchObject([{ kcalPerServing: 150 }]);
  expect(await database.select().from(meals)).toMatchObject([{ kcal: 100 }]);
});

test('Undo restores a deleted food with the link from its meal', async () => {
  const { database } = await renderApp({ url: '/foods', seed });
  await pressButton('Greek yogurt');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByText('No foods yet')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(await database.select().from(meals)).toMatchObject([{ foodId: 'yogurt' }]);
});
