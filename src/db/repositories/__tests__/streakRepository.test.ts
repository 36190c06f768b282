import fc from 'fast-check';

import { addDays, ALL_DATES, listDates, type LocalDate } from '@/core/localDate';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildMeal, buildSymptom, buildWater, TEST_TODAY } from '@dev/testing/builders';

import type { Database } from '../../database';
import { saveMeal } from '../mealRepository';
import { getCurrentStreak, listLoggingStreaks, listProteinStreaks } from '../streakRepository';
import { saveSymptom } from '../symptomRepository';
import { saveWater } from '../waterRepository';

function getPastDate(daysAgo: number): LocalDate {
  return addDays(TEST_TODAY, -daysAgo);
}

async function openLog(daysAgoList: number[]): Promise<Database> {
  const database = await openNodeDatabase();
  for (const daysAgo of daysAgoList) {
    await saveWater(database, buildWater({ localDate: getPastDate(daysAgo) }));
  }
  return database;
}

test.each([
  ['an empty log', [], 0],
  ['a gap', [0, 1, 3, 4, 5], 2],
  ['an empty today', [1, 2, 3], 3],
  ['an empty yesterday and today', [2, 3], 0],
  ['several entries on one day', [0, 0, 1], 2],
  ['more days than the first window', Array.from({ length: 300 }, (_, index) => index), 300],
])('counts the current streak of %s', async (_, daysAgoList, expected) => {
  expect(await getCurrentStreak(await openLog(daysAgoList), TEST_TODAY)).toBe(expected);
});

test('entries of different kinds form one streak', async () => {
  const database = await openLog([0]);
  await saveMeal(database, buildMeal({ localDate: getPastDate(1) }));
  await saveSymptom(database, buildSymptom({ localDate: getPastDate(2) }));
  expect(await getCurrentStreak(database, TEST_TODAY)).toBe(3);
});

test('regression 5: the streak is unchanged when travel moves today back by a day', async () => {
  expect(await getCurrentStreak(await openLog([0, 1, 2]), getPastDate(1))).toBe(3);
});

test('the streaks cover exactly the logged days and never touch', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(fc.nat(20)), async (daysAgoList) => {
      const streaks = await listLoggingStreaks(await openLog(daysAgoList), ALL_DATES);
      const loggedDates = daysAgoList.map(getPastDate).sort();
      expect(streaks.flatMap(listDates)).toEqual(loggedDates);
      for (const streak of streaks) expect(loggedDates).not.toContain(addDays(streak.endDate, 1));
    }),
    { numRuns: 25 },
  );
});

test('a protein streak holds the days whose total reaches the target', async () => {
  const database = await openNodeDatabase();
  const entries = [
    [2, 60],
    [1, 40],
    [1, 44.6],
    [0, 90],
  ];
  for (const [daysAgo, proteinG] of entries) {
    await saveMeal(database, buildMeal({ localDate: getPastDate(daysAgo), proteinG }));
  }
  expect(await listProteinStreaks(database, 85)).toEqual([
    { startDate: getPastDate(1), endDate: TEST_TODAY },
  ]);
});
