import fc from 'fast-check';

import { buildMedication } from '@dev/testing/builders';

import type { DosePeriod } from '../../doses/dosePeriods';
import { addDays } from '../../localDate';
import { listBoundaryDates, summarizeDoseLevels, type WeighInDay } from '../doseVersusLoss';

const FIRST_DATE = '2026-01-01';

function buildPeriod(doseMg: number, startDay: number, endDay: number): DosePeriod {
  return {
    medication: buildMedication(),
    doseMg,
    doseCount: 1,
    startDate: addDays(FIRST_DATE, startDay),
    endDate: addDays(FIRST_DATE, endDay),
  };
}

/** The keys of `weightsByDay` are days since `FIRST_DATE`. */
function buildWeights(weightsByDay: Record<number, number>): WeighInDay[] {
  return Object.entries(weightsByDay).map(([day, weightKg]) => ({
    localDate: addDays(FIRST_DATE, Number(day)),
    weightKg,
  }));
}

test('reports the days, both weights and the weekly change of each level', () => {
  const periods = [buildPeriod(2.5, 0, 28), buildPeriod(5, 28, 42)];
  expect(summarizeDoseLevels(periods, buildWeights({ 0: 100, 28: 96, 42: 97 }))).toMatchObject([
    { doseMg: 2.5, dayCount: 28, startKg: 100, endKg: 96, kgPerWeek: -1 },
    { doseMg: 5, dayCount: 14, startKg: 96, endKg: 97, kgPerWeek: 0.5 },
  ]);
});

test('uses the nearest weigh-in, and none that is more than 7 days away', () => {
  const weights = buildWeights({ [-3]: 101, 2: 100, 36: 95 });
  expect(summarizeDoseLevels([buildPeriod(5, 0, 28)], weights)).toMatchObject([
    { startKg: 100, endKg: null, kgPerWeek: null },
  ]);
});

test('divides by the days between the weigh-ins', () => {
  const weights = buildWeights({ [-7]: 100, 21: 96 });
  expect(summarizeDoseLevels([buildPeriod(5, 0, 14)], weights)[0].kgPerWeek).toBe(-1);
});

test('gives no rate for a level held less than a week', () => {
  const weights = buildWeights({ 0: 100, 7: 98 });
  expect(summarizeDoseLevels([buildPeriod(5, 0, 6)], weights)[0].kgPerWeek).toBeNull();
});

test('adds up repeated periods without the loss between them', () => {
  const periods = [buildPeriod(5, 0, 14), buildPeriod(7.5, 14, 28), buildPeriod(5, 28, 42)];
  const [level] = summarizeDoseLevels(periods, buildWeights({ 0: 100, 14: 99, 28: 95, 42: 94 }));
  expect(level).toMatchObject({ periodCount: 2, dayCount: 28, endKg: 94, kgPerWeek: -0.5 });
});

test('separates two products at the same dose', () => {
  const medication = buildMedication({ brand: 'Mounjaro' });
  const periods = [buildPeriod(5, 0, 14), { ...buildPeriod(5, 14, 28), medication }];
  expect(summarizeDoseLevels(periods, [])).toHaveLength(2);
});

test('needs only the weights on the boundary dates', () => {
  const periods = [buildPeriod(2.5, 10, 50), buildPeriod(5, 50, 90)];
  const boundaryDates = listBoundaryDates(periods);
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(100)), (days) => {
      const weights = buildWeights(Object.fromEntries(days.map((day) => [day, 150 - day])));
      const boundaryWeights = weights.filter((day) => boundaryDates.includes(day.localDate));
      expect(summarizeDoseLevels(periods, boundaryWeights)).toEqual(
        summarizeDoseLevels(periods, weights),
      );
    }),
  );
});
