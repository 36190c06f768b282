import { screen } from 'expo-router/testing-library';

import { getProfile } from '@/db/repositories/profileRepository';
import { weights } from '@/db/schema';
import { readPreferences } from '@/services/storage/preferenceStorage';
import { buildWeight } from '@dev/testing/builders';
import { pressButton, pressRadio, renderApp, typeText } from '@dev/testing/renderApp';

function renderSettings(profile) {
  return renderApp({
    url: '/settings',
    profile,
    seed: (database) => database.insert(weights).values(buildWeight()),
  });
}

test('a change of program recomputes the calorie goal', async () => {
  await renderSettings();
  await pressButton('Calorie program');
  await pressRadio('Gentle');
  expect(screen.getByText(/^1,921/)).toBeOnTheScreen();
});

test('Undo restores the program and its calorie goal', async () => {
  const { database } = await renderSettings();
  await pressButton('Calorie program');
  await pressRadio('Gentle');
  await pressButton('Undo');
  expect(await getProfile(database)).toMatchObject({ program: 'moderate', calorieGoal: 1671 });
});

test('regression 3: a goal weight in lb is converted once and sets the protein target', async () => {
  const { database } = await renderSettings({ units: 'lb' });
  await pressButton('Goal weight');
  await typeText('Goal weight', '150');
  await pressButton('Save');
  expect(await getProfile(database)).toMatchObject({
    goalWeightKg: 150 * 0.45359237,
    proteinTargetG: 80,
  });
});

test('an untouched height in feet and inches keeps its centimeters', async () => {
  const { database } = await renderSettings({ units: 'lb' });
  await pressButton('Profile');
  await typeText('Year of birth', '1990');
  await pressButton('Save');
  expect(await getProfile(database)).toMatchObject({ birthYear: 1990, heightCm: 168 });
});

test('stores the theme', async () => {
  const { keyValueStorage } = await renderSettings();
  await pressButton('Theme');
  await pressRadio('Dark');
  expect((await readPreferences(keyValueStorage)).theme).toBe('dark');
});
