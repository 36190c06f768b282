import { fireEvent, screen } from 'expo-router/testing-library';

import { meals } from '@/db/schema';
import { TEST_TODAY } from '@dev/testing/builders';
import { pressButton, renderApp, settleApp } from '@dev/testing/renderApp';

test('a filter hides the recipes without its tag', async () => {
  await renderApp({ url: '/recipes' });
  expect(screen.getByText('Salmon rice bowl')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Vegetarian' }));
  await settleApp();
  expect(screen.queryByText('Salmon rice bowl')).toBeNull();
  expect(screen.getByText('Berry yogurt bowl')).toBeOnTheScreen();
});

test('the detail shows the ingredients and the numbered steps', async () => {
  await renderApp({ url: '/recipe/mangoLassi' });
  expect(screen.getByText('Nonfat Greek yogurt')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
  expect(screen.getByText('Thin with cold water, and sip slowly.')).toBeOnTheScreen();
});

test('regression 8: a recipe is saved to the selected date and slot', async () => {
  const { database } = await renderApp({ url: '/recipes?date=2027-01-09&slot=breakfast' });
  await pressButton('Berry yogurt bowl');
  await pressButton('Log as meal');
  await pressButton('Save meal');
  expect(await database.select().from(meals)).toMatchObject([
    {
      name: 'Berry yogurt bowl',
      localDate: '2027-01-09',
      slot: 'breakfast',
      kcal: 224,
      proteinG: 23,
    },
  ]);
});

test.each(['2027-02-30', '2030-01-01'])('a link with the date %s logs to today', async (date) => {
  const { database } = await renderApp({ url: `/recipe/mangoLassi?date=${date}&slot=brunch` });
  await pressButton('Log as meal');
  await pressButton('Save meal');
  expect(await database.select().from(meals)).toMatchObject([{ localDate: TEST_TODAY }]);
});

test('an unknown recipe shows the not-found screen', async () => {
  await renderApp({ url: '/recipe/unknown' });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
