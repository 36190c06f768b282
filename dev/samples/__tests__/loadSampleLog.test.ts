import fc from 'fast-check';

import * as entities from '@/core/entities';
import { findPatterns } from '@/core/insights/findPatterns';
import { buildLogDays } from '@/core/insights/logDays';
import { addDays, ALL_DATES, toLocalDate } from '@/core/localDate';
import type { Database } from '@/db/database';
import {
  listDailyNutrition,
  listDailyWater,
  listDailyWeights,
} from '@/db/repositories/dailyTotalsRepository';
import { getProfile } from '@/db/repositories/profileRepository';
import { getCurrentStreak } from '@/db/repositories/streakRepository';
import { listSymptoms } from '@/db/repositories/symptomRepository';
import { listWeights } from '@/db/repositories/weightRepository';
import * as schema from '@/db/schema';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { TEST_NOW, TEST_TODAY } from '@dev/testing/builders';

import { generateSampleLog } from '../generateSampleLog';
import { loadSampleLog, type SampleLogName } from '../loadSampleLog';
import { DAILY_PILL, NEW_USER, TWELVE_WEEKS, TWENTY_YEARS, TWO_YEARS } from '../personas';

const NOW = new Date(TEST_NOW);
const nowArbitrary = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

async function openSampleLog(name: SampleLogName, now = NOW): Promise<Database> {
  const database = await openNodeDatabase();
  await loadSampleLog(database, name, now);
  return database;
}

async function listPatternNames(database: Database, now: Date): Promise<string[]> {
  const [{ proteinTargetG }] = await database.select().from(schema.profiles);
  const doses = await database.select().from(schema.doses).orderBy(schema.doses.takenAt);
  const days = buildLogDays({
    today: toLocalDate(now),
    proteinTargetG,
    doses: doses.map(({ localDate }) => ({ localDate, intervalDays: 7 })),
    dailyNutrition: await listDailyNutrition(database, ALL_DATES),
    dailyWater: await listDailyWater(database, ALL_DATES),
    dailyWeights: await listDailyWeights(database, ALL_DATES),
    symptoms: await listSymptoms(database, ALL_DATES),
  });
  return findPatterns(days, proteinTargetG).map(
    ({ kind, symptomType }) => `${kind} ${symptomType}`,
  );
}

beforeEach(() => setTimeZone('UTC'));

test.each([NEW_USER, TWELVE_WEEKS, DAILY_PILL, TWO_YEARS])(
  'every record of the $dayCount-day log is valid',
  (persona) => {
    const log = generateSampleLog(persona, NOW);
    expect({
      profiles: entities.profileSchema.array().parse(log.profiles),
      medications: entities.medicationSchema.array().parse(log.medications),
      doses: entities.doseEntrySchema.array().parse(log.doses),
      weights: entities.weightEntrySchema.array().parse(log.weights),
      foods: entities.foodSchema.array().parse(log.foods),
      meals: entities.mealEntrySchema.array().parse(log.meals),
      water: entities.waterEntrySchema.array().parse(log.water),
      symptoms: entities.symptomEntrySchema.array().parse(log.symptoms),
      victories: entities.victorySchema.array().parse(log.victories),
    }).toEqual(log);
  },
);

test('no instant is later than now', () => {
  setTimeZone('Pacific/Auckland');
  fc.assert(
    fc.property(nowArbitrary, (now) => {
      const instants = JSON.stringify(generateSampleLog(TWELVE_WEEKS, now)).match(
        /[\d-]+T[\d:.]+Z/g,
      );
      expect(instants?.filter((instant) => instant > now.toISOString())).toEqual([]);
    }),
    { numRuns: 20 },
  );
});

test('the twelve-week log has exactly two patterns on any day', async () => {
  await fc.assert(
    fc.asyncProperty(nowArbitrary, async (now) => {
      const database = await openSampleLog('twelve_weeks', now);
      expect(await listPatternNames(database, now)).toEqual([
        'hydration fatigue',
        'symptom_dose nausea',
      ]);
    }),
    { numRuns: 5 },
  );
});

test('the twelve-week log has its last dose one interval before today', () => {
  expect(generateSampleLog(TWELVE_WEEKS, NOW).doses.at(-1)).toMatchObject({
    localDate: addDays(TEST_TODAY, -7),
    doseMg: 7.5,
  });
});

test('the twelve-week log has a 23-day streak', async () => {
  expect(await getCurrentStreak(await openSampleLog('twelve_weeks'), TEST_TODAY)).toBe(23);
});

test('the twenty-year log has about 80,000 records', () => {
  const recordCount = Object.values(generateSampleLog(TWENTY_YEARS, NOW)).flat().length;
  expect(recordCount / 80_000).toBeCloseTo(1, 1);
});

test('a sample log replaces the earlier rows', async () => {
  const database = await openSampleLog('twelve_weeks');
  await loadSampleLog(database, 'new_user', NOW);
  expect(await listWeights(database, ALL_DATES)).toHaveLength(1);
  expect(await database.$count(schema.meals)).toBe(0);
});

test('the empty log has no profile', async () => {
  const database = await openSampleLog('daily_pill');
  await loadSampleLog(database, 'empty', NOW);
  expect(await getProfile(database)).toBeNull();
});
