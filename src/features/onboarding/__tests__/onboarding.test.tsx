import { screen } from 'expo-router/testing-library';

import { medications, profiles, weights } from '@/db/schema';
import { pressButton, pressRadio, renderApp, typeText } from '@dev/testing/renderApp';

async function openBodyStep() {
  const services = await renderApp({ sample: 'empty' });
  await pressButton('Get started');
  await pressButton('I understand and accept');
  await pressButton('Continue');
  return services;
}

async function openSummaryStep() {
  const services = await openBodyStep();
  await pressRadio('Male');
  await typeText('Year of birth', '1980');
  await typeText('Height, feet', '5');
  await typeText('Height, inches', '10');
  await pressButton('Continue');
  await typeText('Weight', '233');
  await pressButton('Continue');
  await typeText('Goal weight', '180');
  await pressButton('Continue');
  await pressRadio('Lightly active');
  await pressButton('Continue');
  await pressRadio('Mounjaro');
  await pressRadio(/^2\.5/);
  await pressButton('Continue');
  await pressButton('Continue');
  return services;
}

test('a link to the log leads to the welcome screen before onboarding', async () => {
  await renderApp({ sample: 'empty', url: '/doses' });
  expect(screen.getByText('Get started')).toBeOnTheScreen();
});

test('stores the profile, the medication and the first weigh-in once for a double tap', async () => {
  const { database } = await openSummaryStep();
  await pressButton('Start using Andante', { tapCount: 2 });
  // (1056.87 + 1111.25 - 235 + 5) * 1.375 - 500
  expect(await database.select().from(profiles)).toMatchObject([
    { units: 'lb', sex: 'm', heightCm: 177.8, calorieGoal: 2165, proteinTargetG: 100 },
  ]);
  expect(await database.select().from(medications)).toMatchObject([
    { brand: 'Mounjaro', currentDoseMg: 2.5, intervalDays: 7 },
  ]);
  expect(await database.select().from(weights)).toMatchObject([{ weightKg: 233 * 0.45359237 }]);
});

test('shows no floor note for a goal above the floor', async () => {
  await openSummaryStep();
  expect(screen.getByText(/^2,165/)).toBeOnTheScreen();
  expect(screen.queryByText(/held at/)).toBeNull();
});

test('a failed save keeps the answers for another try', async () => {
  const { database, setDiskFull } = await openSummaryStep();
  setDiskFull(true);
  await pressButton('Start using Andante');
  setDiskFull(false);
  await pressButton('Start using Andante');
  expect(await database.$count(profiles)).toBe(1);
});

test('a year of birth under age 18 gets a message at its field', async () => {
  await openBodyStep();
  await typeText('Year of birth', '2015');
  await pressButton('Continue');
  expect(screen.getByText('Enter a whole number from 1917 to 2009.')).toBeOnTheScreen();
});

test('going back keeps the typed text', async () => {
  await openBodyStep();
  await typeText('Year of birth', '19');
  await pressButton('Back');
  await pressButton('Continue');
  expect(screen.getByLabelText('Year of birth')).toHaveDisplayValue('19');
});
