import { findPatterns } from '../findPatterns';
import type { LogDay } from '../logDays';

const PROTEIN_TARGET_G = 100;

function buildDays(dayCount: number, getFields: (index: number) => Partial<LogDay>): LogDay[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    isLogged: true,
    waterMl: 2000,
    proteinG: 100,
    symptomTypes: [],
    cycle: { dayIndex: index % 7, lengthDays: 7 },
    ...getFields(index),
  }));
}

/** Even days have `lowIntake`, and each following day has fatigue. */
function buildAlternatingDays(dayCount: number, lowIntake: Partial<LogDay>): LogDay[] {
  return buildDays(dayCount, (index) =>
    index % 2 === 0 ? lowIntake : { symptomTypes: ['fatigue'] },
  );
}

test('finds a clean pattern in 14 days, with its counts', () => {
  expect(findPatterns(buildAlternatingDays(14, { waterMl: 1499 }), PROTEIN_TARGET_G)).toEqual([
    {
      kind: 'hydration',
      symptomType: 'fatigue',
      table: {
        exposedDayCount: 7,
        exposedSymptomDayCount: 7,
        otherDayCount: 6,
        otherSymptomDayCount: 0,
      },
      pValue: expect.closeTo(1 / 1716, 9),
    },
  ]);
});

test('finds nothing in 13 days', () => {
  const days = buildAlternatingDays(13, { waterMl: 1000 }).map((day) => ({ ...day, cycle: null }));
  expect(findPatterns(days, PROTEIN_TARGET_G)).toEqual([]);
});

test.each([
  [4, 0],
  [5, 1],
])('with %i paired observations finds %i patterns', (pairCount, expectedCount) => {
  const days = buildDays(90, (index) =>
    index < pairCount * 2 ? buildAlternatingDays(2, { waterMl: 1000 })[index % 2] : {},
  ).map((day) => ({ ...day, cycle: null }));
  expect(findPatterns(days, PROTEIN_TARGET_G)).toHaveLength(expectedCount);
});

test.each<[string, Partial<LogDay>]>([
  ['unknown water', { waterMl: null }],
  ['unknown protein', { proteinG: null }],
  ['exactly 1.5 L', { waterMl: 1500 }],
  ['exactly 80% of the protein target', { proteinG: 80 }],
])('does not count %s as low intake', (_, intake) => {
  expect(findPatterns(buildAlternatingDays(60, intake), PROTEIN_TARGET_G)).toEqual([]);
});

test('attributes a symptom to the dose when water is low only on the day before it', () => {
  const days = buildDays(84, (index) => ({
    waterMl: [6, 0].includes(index % 7) ? 1000 : 2000,
    symptomTypes: index % 7 < 2 ? ['fatigue'] : [],
  }));
  expect(findPatterns(days, PROTEIN_TARGET_G).map(({ kind }) => kind)).toEqual(['symptom_dose']);
});

test('orders patterns by p-value', () => {
  const days = buildDays(84, (index) => ({
    symptomTypes: index % 7 >= 5 ? ['food_noise'] : index % 7 === 0 ? ['nausea'] : [],
  }));
  const kinds = findPatterns(days, PROTEIN_TARGET_G).map(({ kind }) => kind);
  expect(kinds).toEqual(['food_noise', 'symptom_dose']);
});
