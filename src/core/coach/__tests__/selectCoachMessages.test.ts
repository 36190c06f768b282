import fc from 'fast-check';

import { buildDose, buildFood, buildMeal, TEST_TODAY } from '@dev/testing/builders';
import {
  buildCoachLog,
  buildPastNutrition,
  buildWeeklyWeights,
  COACH_CASES,
  type CoachCase,
} from '@dev/testing/coachCases';

import { addDays, toDateAtTime } from '../../localDate';
import { selectCoachMessages, SITUATIONS, type CoachMessage } from '../selectCoachMessages';

function selectMessages(...cases: CoachCase[]): CoachMessage[] {
  return selectCoachMessages(buildCoachLog(Object.assign({}, ...cases)));
}

function selectIds(...cases: CoachCase[]): string[] {
  return selectMessages(...cases).map((message) => message.id);
}

const casesArbitrary = fc.shuffledSubarray(Object.values(COACH_CASES), { maxLength: 6 });

test('selects only the protein pacing for an uneventful log', () => {
  expect(selectIds()).toEqual(['proteinPacing']);
});

test.each([...new Set(SITUATIONS.map(({ id }) => id))])(
  'selects %s for a log in that situation',
  (id) => {
    expect(selectIds(COACH_CASES[id])).toContain(id);
  },
);

test('always returns a message, and at most one for each topic', () => {
  fc.assert(
    fc.property(casesArbitrary, (cases) => {
      const topics = selectMessages(...cases).map((message) => message.topic);
      expect(topics.length).toBeGreaterThan(0);
      expect(new Set(topics).size).toBe(topics.length);
    }),
  );
});

test('puts a severe symptom before everything else', () => {
  fc.assert(
    fc.property(casesArbitrary, (cases) => {
      expect(selectIds(...cases, COACH_CASES.severeSymptom)[0]).toBe('severeSymptom');
    }),
  );
});

test.each<[string, CoachCase]>([
  ['very fast loss', { dailyWeights: buildWeeklyWeights(73, 69), firstWeightKg: 76 }],
  ['a day under the floor', { dailyNutrition: buildPastNutrition(1, 1199) }],
  ['an evening under the floor', COACH_CASES.underFloorToday],
  ['a goal below BMI 18.5', COACH_CASES.goalTooLow],
])('never celebrates with %s', (_, caution) => {
  fc.assert(
    fc.property(casesArbitrary, (cases) => {
      const moods = selectMessages(...cases, caution).map((message) => message.mood);
      expect(moods).not.toContain('celebrating');
    }),
  );
});

test('warns of a sudden drop after weeks of slow loss', () => {
  const dailyWeights = buildWeeklyWeights(94, 94, 94, 92, 90);
  expect(selectMessages({ dailyWeights })[0]).toMatchObject({
    id: 'fastLoss',
    figures: { weightKg: 2 },
  });
});

test("names the user's most frequent food that covers the remaining protein", () => {
  const [message] = selectMessages({
    todayMeals: [buildMeal({ proteinG: 54 })],
    frequentFoods: [buildFood(), buildFood({ name: 'Salmon bowl', proteinGPerServing: 33 })],
  });
  expect(message.figures).toEqual({ proteinG: 31, foodName: 'Salmon bowl' });
});

test('shows the original date of an overdue dose', () => {
  expect(selectMessages(COACH_CASES.doseOverdue)[0].figures).toEqual({ date: '2027-01-08' });
});

test('stops mentioning a dose that is more than two weeks overdue', () => {
  expect(selectIds({ lastDose: buildDose({ localDate: '2026-12-19' }) })).not.toContain(
    'doseOverdue',
  );
});

test('does not treat a switch of medication as a new dose level', () => {
  const previousDose = buildDose({ medicationId: 'earlier' });
  expect(selectIds(COACH_CASES.newDoseLevel, { previousDose })).not.toContain('newDoseLevel');
});

test.each([
  [29, ['proteinPacing']],
  [30, ['backupDue', 'proteinPacing']],
  [31, ['proteinPacing', 'backupDue']],
  [37, ['backupDue', 'proteinPacing']],
])('%i days after a backup, selects %j', (dayCount, expectedIds) => {
  const lastBackupAt = toDateAtTime(addDays(TEST_TODAY, -dayCount), 12).toISOString();
  expect(selectIds({ lastBackupAt })).toEqual(expectedIds);
});
