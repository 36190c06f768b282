import { fireEvent, screen } from 'expo-router/testing-library';

import type { Units, WeightEntry } from '@/core/entities';
import { ALL_DATES } from '@/core/localDate';
import type { Database } from '@/db/database';
import { listWeights } from '@/db/repositories/weightRepository';
import { weights } from '@/db/schema';
import { buildWeight } from '@dev/testing/builders';
import { pickDateTime, pressButton, renderApp, settleApp, typeText } from '@dev/testing/renderApp';

async function openWeightScreen(units: Units, entries: WeightEntry[] = []): Promise<Database> {
  const { database } = await renderApp({
    url: '/weight',
    profile: { units },
    seed: async (seedDatabase) => {
      for (const entry of entries) await seedDatabase.insert(weights).values(entry);
    },
  });
  return database;
}

async function enterWeight(text: string): Promise<void> {
  await pressButton('Add weigh-in');
  await typeText('Weight', text);
}

async function decrementSlider(name: string | RegExp): Promise<void> {
  const slider = await screen.findByRole('adjustable', { name });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await settleApp();
}

test('regression 1: a decimal comma is read as a decimal point', async () => {
  const database = await openWeightScreen('kg');
  await enterWeight('93,5');
  await pressButton('Save weigh-in');
  expect(await listWeights(database, ALL_DATES)).toMatchObject([{ weightKg: 93.5 }]);
});

test('regression 2: 233 lb is listed as 233 lb', async () => {
  await openWeightScreen('lb');
  await enterWeight('233');
  await pressButton('Save weigh-in');
  expect(screen.getByRole('button', { name: /^233\.0\slb$/ })).toBeOnTheScreen();
});

test('regression 2: saving an unchanged edit leaves the entry as it is', async () => {
  const entry = buildWeight({ weightKg: 88.1234, source: 'health', externalId: 'scale' });
  const database = await openWeightScreen('lb', [entry]);
  await pressButton('Today');
  await pressButton('Save weigh-in');
  expect(await listWeights(database, ALL_DATES)).toEqual([entry]);
});

test('regression 3: the field keeps each keystroke as typed', async () => {
  await openWeightScreen('lb');
  await pressButton('Add weigh-in');
  for (const text of ['1', '15', '150', '150.']) {
    await typeText('Weight', text);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue(text);
  }
});

test('a weight out of range gets a message in the chosen unit, and the form keeps it', async () => {
  await openWeightScreen('lb');
  await enterWeight('66.1');
  await pressButton('Save weigh-in');
  expect(screen.getByText(/from 66\.2\slb to 771\.6\slb/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('66.1');
});

test('a future time is not saved', async () => {
  const database = await openWeightScreen('kg');
  await enterWeight('90');
  await pickDateTime('When', '2027-01-10 23:00');
  await pressButton('Save weigh-in');
  expect(screen.getByText(/in the future/)).toBeOnTheScreen();
  expect(await database.$count(weights)).toBe(0);
});

test('the ruler moves the latest weight by a tenth', async () => {
  await openWeightScreen('kg', [buildWeight({ weightKg: 90 })]);
  await pressButton('Add weigh-in');
  await decrementSlider('Ruler');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('89.9');
});

test('a screen reader can step through the chart', async () => {
  await openWeightScreen('kg', [
    buildWeight({ localDate: '2027-01-09', weightKg: 91 }),
    buildWeight(),
  ]);
  await decrementSlider(/^Weight chart/);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^91\.0\skg, Yesterday/,
  });
});

test('deleting the only weigh-in shows the empty state', async () => {
  await openWeightScreen('kg', [buildWeight()]);
  await pressButton('Today');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByText('No weigh-ins yet')).toBeOnTheScreen();
});
