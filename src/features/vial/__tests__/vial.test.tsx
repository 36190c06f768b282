import { screen } from 'expo-router/testing-library';

import { renderApp, typeText } from '@dev/testing/renderApp';

async function fillCalculator(strength: string, dose: string): Promise<void> {
  await renderApp({ url: '/vial', medication: { currentDoseMg: 0.25 } });
  await typeText('Vial strength', strength);
  await typeText('Prescribed dose', dose);
}

test('regression 1: both fields accept a decimal comma', async () => {
  await fillCalculator('2,5', '0,25');
  expect(screen.getByText('10 units')).toBeOnTheScreen();
});

test('a volume above the capacity shows no mark to draw up to', async () => {
  await fillCalculator('0.5', '0.25');
  expect(screen.getByText('That doesn’t fit this syringe')).toBeOnTheScreen();
  expect(screen.queryByText('Draw up to')).not.toBeOnTheScreen();
});

test('a zero strength gets a message at its field', async () => {
  await fillCalculator('0', '0.25');
  expect(screen.getByText('Enter a number above 0.')).toBeOnTheScreen();
});

test('ten times the current dose shows a warning although it fits', async () => {
  await fillCalculator('10', '2.5');
  expect(screen.getByText(/at least twice your current dose of 0.25\smg/)).toBeOnTheScreen();
});

test('a result between marks names both marks', async () => {
  await fillCalculator('2', '0.25');
  expect(screen.getByText(/between the 12 and 13 marks/)).toBeOnTheScreen();
});
