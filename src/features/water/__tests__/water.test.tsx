import { screen } from 'expo-router/testing-library';

import { water } from '@/db/schema';
import { buildWater } from '@dev/testing/builders';
import { pressButton, renderApp, resumeApp, typeText } from '@dev/testing/renderApp';

const ADD_GLASS = /^Add .* of water/;

/** The water tile is the only button that shows a volume. */
const openWaterSheet = () => pressButton(/^\d+.(mL|fl oz)$/);

async function enterOtherAmount(text) {
  await openWaterSheet();
  await pressButton('Other amount');
  await typeText('Amount', text);
  await pressButton('Save');
}

test('a double tap on Today adds one glass', async () => {
  const { database } = await renderApp();
  await pressButton(ADD_GLASS, { tapCount: 2 });
  expect(await database.select().from(water)).toMatchObject([{ ml: 250 }]);
});

test('a glass is 8 fl oz with US units', async () => {
  const { database } = await renderApp({ profile: { units: 'lb' } });
  await pressButton(ADD_GLASS);
  expect(await database.select().from(water)).toMatchObject([{ ml: 237 }]);
});

test('regression 3: 1,000 mL is stored as 1000', async () => {
  const { database } = await renderApp();
  await enterOtherAmount('1,000');
  expect(await database.select().from(water)).toMatchObject([{ ml: 1000 }]);
});

test('an amount over the limit gets a message and stays in the field', async () => {
  await renderApp();
  await enterOtherAmount('5001');
  expect(screen.getByText('Enter a number from 1 to 5,000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5001');
});

test('saving an unchanged entry in fl oz keeps its mL', async () => {
  const seed = (database) => database.insert(water).values(buildWater({ ml: 333 }));
  const { database } = await renderApp({ profile: { units: 'lb' }, seed });
  await openWaterSheet();
  await pressButton(/^8:00/);
  await pressButton('Save');
  expect(await database.select().from(water)).toMatchObject([{ ml: 333 }]);
});

test('regression 7: water logged after a resume past midnight has the new date', async () => {
  const services = await renderApp({ now: '2027-01-10T23:55:00Z' });
  await resumeApp(services, '2027-01-11T07:00:00Z');
  await pressButton(ADD_GLASS);
  expect(await services.database.select().from(water)).toMatchObject([{ localDate: '2027-01-11' }]);
});
