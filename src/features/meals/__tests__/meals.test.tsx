import { screen, within } from 'expo-router/testing-library';

import type { MealEntry } from '@/core/entities';
import type { Database } from '@/db/database';
import { logMeal } from '@/db/repositories/mealLogRepository';
import { foods, meals } from '@/db/schema';
import { buildFood, buildMeal, TEST_TODAY } from '@dev/testing/builders';
import {
  pickDateTime,
  pressButton,
  pressRadio,
  renderApp,
  resumeApp,
  typeText,
} from '@dev/testing/renderApp';

const YESTERDAY = '2027-01-09';

/** Logs one serving of Greek yogurt, with 100 kcal and 17 g of protein. */
function seedMeal(overrides: Partial<MealEntry> = {}) {
  return (database: Database) => logMeal(database, buildMeal(overrides), buildFood());
}

function listStoredMeals(database: Database) {
  return database.select().from(meals);
}

async function fillManualEntry({ kcal = '110', servings = '1' } = {}) {
  await pressButton('Add to dinner');
  await pressButton('Enter manually');
  await typeText('Name', 'Skyr');
  await typeText('Calories', kcal);
  await typeText('Protein', '19');
  await typeText('Servings', servings);
}

describe('manual entry', () => {
  test('is listed in its slot and becomes one of the user’s foods', async () => {
    const { database } = await renderApp({ url: '/meals' });
    await fillManualEntry();
    await pressButton('Save meal');
    expect(within(screen.getByTestId('slot-dinner')).getByText('Skyr')).toBeOnTheScreen();
    expect(await database.select().from(foods)).toMatchObject([{ name: 'Skyr', useCount: 1 }]);
  });

  test('reads 1,050 kcal as 1050 and 0,5 servings as a half', async () => {
    const { database } = await renderApp({ url: '/meals' });
    await fillManualEntry({ kcal: '1,050', servings: '0,5' });
    await pressButton('Save meal');
    expect(await listStoredMeals(database)).toMatchObject([{ kcal: 525, servings: 0.5 }]);
  });

  test('each invalid value gets a message, and the form keeps its input', async () => {
    await renderApp({ url: '/meals' });
    await fillManualEntry({ kcal: '5001', servings: '21' });
    await pickDateTime('Date', '2027-01-11');
    await pressButton('Save meal');
    expect(screen.getByText('Enter a number from 0 to 5,000.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number from 0.25 to 20.')).toBeOnTheScreen();
    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Skyr');
  });

  test('regression 16: 3.5 servings of 110 kcal are 385 kcal after save, edit and re-log', async () => {
    const { database } = await renderApp({ url: '/meals' });
    await fillManualEntry({ servings: '3.5' });
    await pressButton('Save meal');
    await pressButton('3.5 servings · 385 kcal');
    await pressButton('Save meal');
    await pressButton('Log Skyr');
    expect(await listStoredMeals(database)).toMatchObject([{ kcal: 385 }, { kcal: 385 }]);
  });
});

describe('the frequent strip', () => {
  const seed = seedMeal({ localDate: '2027-01-05', slot: 'snack' });

  test('a double tap logs once, to the slot of the current hour', async () => {
    const { database } = await renderApp({ url: '/meals', seed });
    await pressButton('Log Greek yogurt', { tapCount: 2 });
    expect(await listStoredMeals(database)).toMatchObject([
      {},
      { localDate: TEST_TODAY, slot: 'lunch' },
    ]);
  });

  test('Undo removes the entry and its use', async () => {
    const { database } = await renderApp({ url: '/meals', seed });
    await pressButton('Log Greek yogurt');
    await pressButton('Undo');
    expect(await database.$count(meals)).toBe(1);
    expect(await database.select().from(foods)).toMatchObject([{ useCount: 1 }]);
  });

  test('regression 8: logs to the selected day, in the food’s latest slot', async () => {
    const { database } = await renderApp({ url: '/meals', seed });
    await pressRadio('Saturday, January 9');
    await pressButton('Log Greek yogurt');
    expect(await listStoredMeals(database)).toMatchObject([
      {},
      { localDate: YESTERDAY, slot: 'snack' },
    ]);
  });
});

describe('regression 8: with yesterday selected', () => {
  test('a manual entry has yesterday’s date', async () => {
    const { database } = await renderApp({ url: '/meals' });
    await pressRadio('Saturday, January 9');
    await fillManualEntry();
    await pressButton('Save meal');
    expect(await listStoredMeals(database)).toMatchObject([{ localDate: YESTERDAY }]);
  });

  test('the date is editable', async () => {
    const { database } = await renderApp({ url: '/meals' });
    await pressRadio('Saturday, January 9');
    await fillManualEntry();
    await pickDateTime('Date', '2027-01-07');
    await pressButton('Save meal');
    expect(await listStoredMeals(database)).toMatchObject([{ localDate: '2027-01-07' }]);
  });

  test.each([
    ['Scan a barcode', '/scanner'],
    ['Recipes', '/recipes'],
  ])('“%s” receives the date and the slot', async (label, pathname) => {
    await renderApp({ url: '/meals' });
    await pressRadio('Saturday, January 9');
    await pressButton('Add to dinner');
    await pressButton(label);
    expect(screen).toHavePathname(pathname);
    expect(screen).toHaveSearchParams({ date: YESTERDAY, slot: 'dinner' });
  });
});

describe('dates', () => {
  test('regression 5: a meal stays on its date after a change of time zone', async () => {
    setTimeZone('Europe/Berlin');
    const services = await renderApp({ url: '/meals', now: '2026-05-02T06:00:00.000Z' });
    await fillManualEntry();
    await pressButton('Save meal');
    setTimeZone('America/Los_Angeles');
    await resumeApp(services, '2026-05-02T06:30:00.000Z');
    await pressRadio('Saturday, May 2, meals logged');
    expect(screen.getByRole('progressbar', { name: 'Protein' })).toHaveAccessibilityValue({
      text: /^19\sg of 85\sg$/,
    });
  });

  test('regression 7: after midnight the rings restart and a re-log has the new date', async () => {
    const services = await renderApp({ now: `${TEST_TODAY}T23:55:00.000Z`, seed: seedMeal() });
    await resumeApp(services, '2027-01-11T07:00:00.000Z');
    expect(screen.getByRole('progressbar', { name: 'Protein' })).toHaveAccessibilityValue({
      text: /^0\sg of 85\sg$/,
    });
    await pressButton(/^(Meal|Log a meal)$/);
    await pressButton('Log Greek yogurt');
    expect(await listStoredMeals(services.database)).toMatchObject([
      {},
      { localDate: '2027-01-11', slot: 'breakfast' },
    ]);
  });

  test('a link opens the day in its date parameter', async () => {
    await renderApp({ url: `/meals?date=${YESTERDAY}` });
    expect(screen.getByRole('radio', { name: 'Saturday, January 9' })).toBeChecked();
  });

  test('an earlier week is reachable', async () => {
    await renderApp({ url: '/meals', seed: seedMeal({ localDate: '2027-01-03' }) });
    await pressButton('Previous week');
    expect(screen.getByText('1 serving · 100 kcal')).toBeOnTheScreen();
  });
});

test('search lists the user’s own foods before the everyday ones', async () => {
  await renderApp({ url: '/meals', seed: seedMeal() });
  await pressButton('Add to dinner');
  await typeText('Search foods', 'YÓGURT greek');
  const [firstResult, secondResult] = screen.getAllByRole('button', { name: /^Log Greek/ });
  expect(firstResult).toHaveAccessibleName('Log Greek yogurt');
  expect(secondResult).toHaveAccessibleName('Log Greek yogurt, nonfat');
});

test('copies a meal from yesterday', async () => {
  const { database } = await renderApp({ url: '/meals', seed: seedMeal({ localDate: YESTERDAY }) });
  await pressButton('Copy from yesterday');
  expect(await listStoredMeals(database)).toMatchObject([
    { localDate: YESTERDAY },
    { localDate: TEST_TODAY, slot: 'breakfast', kcal: 100 },
  ]);
});

test('shows the pacing tip on each remaining meal', async () => {
  await renderApp({ url: '/meals', seed: seedMeal() });
  expect(screen.getAllByText('Aim for about 34 g of protein at this meal.')).toHaveLength(2);
});

test('says when the protein target is met', async () => {
  await renderApp({ url: '/meals', seed: seedMeal({ proteinG: 85 }) });
  expect(screen.getByText('You’ve met today’s protein target.')).toBeOnTheScreen();
});
