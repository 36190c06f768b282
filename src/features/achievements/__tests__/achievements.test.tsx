import { act, screen } from 'expo-router/testing-library';

import { getRangeEndingOn, listDates } from '@/core/localDate';
import type { Database } from '@/db/database';
import { deleteWeight } from '@/db/repositories/weightRepository';
import { badges, doses, victories, water, weights } from '@/db/schema';
import { buildDose, buildWater, buildWeight, TEST_NOW, TEST_TODAY } from '@dev/testing/builders';
import { launchApp, pressButton, renderApp, settleApp, typeText } from '@dev/testing/renderApp';

import { CELEBRATION_DURATION_MS, RECONCILE_DELAY_MS } from '../BadgeSync';

const url = '/achievements';

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await settleApp();
}

function insertStreak(database: Database, endDate: string, dayCount: number) {
  const dates = listDates(getRangeEndingOn(endDate, dayCount));
  return database.insert(water).values(dates.map((localDate) => buildWater({ localDate })));
}

const seedDose = (database: Database) => database.insert(doses).values(buildDose());

test('shows the current streak, the best streak and the progress of the next badge', async () => {
  await renderApp({
    url,
    async seed(database) {
      await insertStreak(database, '2026-12-01', 9);
      await insertStreak(database, TEST_TODAY, 3);
    },
  });
  expect(screen.getByText('3 days')).toBeOnTheScreen();
  expect(screen.getByText('9 days')).toBeOnTheScreen();
  expect(screen.getByText('3 of 30 days')).toBeOnTheScreen();
});

describe('the celebration', () => {
  test('covers every badge of a bulk write at once, and then ends', async () => {
    const { database } = await renderApp({ url });
    await act(() =>
      database.transaction(async (transaction) => {
        await seedDose(transaction);
        await insertStreak(transaction, TEST_TODAY, 30);
      }),
    );
    await advanceTime(RECONCILE_DELAY_MS);
    expect(screen.getByText('You earned 3 new badges')).toBeOnTheScreen();
    await advanceTime(CELEBRATION_DURATION_MS);
    expect(screen.queryByTestId('badge-celebration')).not.toBeOnTheScreen();
  });

  test('is not repeated after a relaunch', async () => {
    const services = await renderApp({ url, seed: seedDose });
    await advanceTime(RECONCILE_DELAY_MS);
    expect(screen.getByTestId('badge-celebration')).toBeOnTheScreen();
    screen.unmount();
    await launchApp(services, url);
    await advanceTime(RECONCILE_DELAY_MS);
    expect(screen.queryByTestId('badge-celebration')).not.toBeOnTheScreen();
  });
});

test('deleting a mistyped weigh-in removes the badges that it caused', async () => {
  const typo = buildWeight({ weightKg: 79 });
  const start = buildWeight({ localDate: '2027-01-01', weightKg: 90 });
  const { database } = await renderApp({
    url,
    seed: (log) => log.insert(weights).values([start, typo]),
  });
  await advanceTime(RECONCILE_DELAY_MS);
  expect(await database.$count(badges)).toBe(2);
  await act(() => deleteWeight(database, typo.id, TEST_TODAY));
  await advanceTime(RECONCILE_DELAY_MS);
  expect(await database.$count(badges)).toBe(0);
});

describe('a non-scale victory', () => {
  const seed = (database: Database) =>
    database
      .insert(victories)
      .values({ id: 'victory', date: TEST_NOW, localDate: TEST_TODAY, text: 'Stairs' });

  test('is added', async () => {
    await renderApp({ url });
    await pressButton('Add a victory');
    await typeText('What went well?', 'New belt hole');
    await pressButton('Save victory');
    expect(screen.getByRole('button', { name: 'New belt hole' })).toBeOnTheScreen();
  });

  test('is edited', async () => {
    const { database } = await renderApp({ url, seed });
    await pressButton('Stairs');
    await typeText('What went well?', 'Four flights of stairs');
    await pressButton('Save victory');
    expect(await database.select().from(victories)).toMatchObject([
      { text: 'Four flights of stairs' },
    ]);
  });

  test('is deleted after a confirmation', async () => {
    const { database } = await renderApp({ url, seed });
    await pressButton('Stairs');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(await database.$count(victories)).toBe(0);
  });
});
