import { act, screen } from 'expo-router/testing-library';

import { EXPOSURES } from '@/core/insights/candidates';
import { addDays, getRangeEndingOn, listDates } from '@/core/localDate';
import type { Database } from '@/db/database';
import { deleteDose } from '@/db/repositories/doseRepository';
import { doses, symptoms, water, weights } from '@/db/schema';
import { buildDose, buildWater, buildWeight, TEST_TODAY } from '@dev/testing/builders';
import { renderApp, settleApp } from '@dev/testing/renderApp';

import { PATTERN_TITLE_KEYS } from '../patternTitles';

const url = '/insights';
const FREE_TITLE = 'Fatigue tends to follow your low-water days';

function seedWater(dayCount: number): (database: Database) => PromiseLike<unknown> {
  const dates = listDates(getRangeEndingOn(addDays(TEST_TODAY, -1), dayCount));
  return (database) =>
    database.insert(water).values(dates.map((localDate) => buildWater({ localDate })));
}

test('every candidate has a title', () => {
  for (const { kind, symptomTypes } of EXPOSURES) {
    expect(Object.keys(PATTERN_TITLE_KEYS[kind])).toEqual(symptomTypes);
  }
});

test('shows the progress toward 14 logged days', async () => {
  await renderApp({ url, seed: seedWater(13) });
  expect(screen.getByRole('progressbar', { value: { text: '13 of 14 days' } })).toBeOnTheScreen();
});

test('says so when 14 logged days hold no pattern', async () => {
  await renderApp({ url, seed: seedWater(14) });
  expect(screen.getByText('No clear pattern')).toBeOnTheScreen();
});

test('renders nothing of a locked pattern, and still shows a plateau', async () => {
  await renderApp({ url, sample: 'two_years' });
  const titles = screen.queryAllByText(/tends to/, { includeHiddenElements: true });
  expect(titles).toHaveLength(1);
  expect(screen.getAllByTestId('locked-insight')).toHaveLength(1);
  expect(screen.getByText('Your weight has held steady for two weeks')).toBeOnTheScreen();
});

test('keeps the free pattern, with a note, once the log no longer supports it', async () => {
  const { database } = await renderApp({ url, sample: 'twelve_weeks' });
  await act(async () => void (await database.delete(symptoms)));
  await settleApp();
  expect(screen.getByText(FREE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/no longer shows this pattern/)).toBeOnTheScreen();
});

test('shows a pill user a pattern in their units, and no dose week', async () => {
  await renderApp({ url, sample: 'daily_pill' });
  expect(screen.getByRole('progressbar', { name: /After days under 51\sfl oz/ })).toBeOnTheScreen();
  expect(screen.queryByText('Your dose week')).not.toBeOnTheScreen();
});

test('removes the level of a deleted dose from the table', async () => {
  const startDate = addDays(TEST_TODAY, -14);
  const lastDose = buildDose({ doseMg: 7.5 });
  const { database } = await renderApp({
    url,
    async seed(seedDatabase) {
      await seedDatabase.insert(doses).values([buildDose({ localDate: startDate }), lastDose]);
      await seedDatabase
        .insert(weights)
        .values([buildWeight({ localDate: startDate, weightKg: 91 }), buildWeight()]);
    },
  });
  expect(screen.getByLabelText(/^7.5\smg, Days: 0, .* kg\/week: No data$/)).toBeOnTheScreen();
  await act(() => deleteDose(database, lastDose.id));
  await settleApp();
  expect(screen.queryByLabelText(/^7.5\smg/)).not.toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^5\smg, Days: 14, Start: 91.0, End: 90.0, kg\/week: −0.5$/),
  ).toBeOnTheScreen();
});
