import fc from 'fast-check';

import { calculateExactPValue, type ContingencyTable } from '../exactTest';

function buildTable(counts: [number, number, number, number]): ContingencyTable {
  const [exposedSymptomDayCount, exposedDayCount, otherSymptomDayCount, otherDayCount] = counts;
  return { exposedSymptomDayCount, exposedDayCount, otherSymptomDayCount, otherDayCount };
}

const tableArbitrary = fc
  .tuple(fc.nat(20), fc.nat(20), fc.nat(20), fc.nat(20))
  .map(([exposedWith, exposedWithout, otherWith, otherWithout]) =>
    buildTable([exposedWith, exposedWith + exposedWithout, otherWith, otherWith + otherWithout]),
  );

test("matches Fisher's tea-tasting probabilities", () => {
  expect(calculateExactPValue([buildTable([4, 4, 0, 4])])).toBeCloseTo(1 / 70, 12);
  expect(calculateExactPValue([buildTable([3, 4, 1, 4])])).toBeCloseTo(17 / 70, 12);
});

test('equals the sign test for matched pairs', () => {
  const strata = Array.from({ length: 6 }, () => buildTable([1, 1, 0, 1]));
  expect(calculateExactPValue(strata)).toBeCloseTo(1 / 64, 12);
});

test('ignores a stratum in which every day is exposed', () => {
  fc.assert(
    fc.property(tableArbitrary, (table) => {
      const pValue = calculateExactPValue([table, buildTable([7, 9, 0, 0])]);
      expect(pValue).toBeCloseTo(calculateExactPValue([table]), 9);
    }),
  );
});

test('is unchanged when exposure and symptom swap roles', () => {
  fc.assert(
    fc.property(tableArbitrary, (table) => {
      const symptomDayCount = table.exposedSymptomDayCount + table.otherSymptomDayCount;
      const transposed = buildTable([
        table.exposedSymptomDayCount,
        symptomDayCount,
        table.exposedDayCount - table.exposedSymptomDayCount,
        table.exposedDayCount + table.otherDayCount - symptomDayCount,
      ]);
      expect(calculateExactPValue([transposed])).toBeCloseTo(calculateExactPValue([table]), 9);
    }),
  );
});
