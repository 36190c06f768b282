import fc from 'fast-check';

import { calculateDrawVolume, compareWithCurrentDose, SYRINGES } from '../vialCalculation';

const [smallSyringe, mediumSyringe, largeSyringe] = SYRINGES;

describe('calculateDrawVolume', () => {
  it('converts 0.5 mg at 5 mg/mL to 0.1 mL and 10 units', () => {
    const result = calculateDrawVolume({ strengthMgPerMl: 5, doseMg: 0.5, syringe: smallSyringe });
    expect(result).toEqual({ status: 'fits', ml: 0.1, units: 10, adjacentMarks: null });
  });

  it('accepts exactly the capacity despite floating-point error', () => {
    const result = calculateDrawVolume({ strengthMgPerMl: 9, doseMg: 2.7, syringe: smallSyringe });
    expect(result).toMatchObject({ status: 'fits', units: 30, adjacentMarks: null });
  });

  it('rejects a volume above the capacity', () => {
    const result = calculateDrawVolume({ strengthMgPerMl: 5, doseMg: 2.6, syringe: mediumSyringe });
    expect(result).toEqual({ status: 'over_capacity', ml: 0.52 });
  });

  it('reports an odd unit count as between the marks of a 1 mL syringe', () => {
    const result = calculateDrawVolume({ strengthMgPerMl: 10, doseMg: 2.5, syringe: largeSyringe });
    expect(result).toMatchObject({ units: 25, adjacentMarks: { lower: 24, upper: 26 } });
  });

  it.each([
    [0, 1],
    [5, 0],
    [-5, -1],
    [NaN, 1],
    [Infinity, 1],
  ])('rejects strengthMgPerMl %d with doseMg %d', (strengthMgPerMl, doseMg) => {
    const result = calculateDrawVolume({ strengthMgPerMl, doseMg, syringe: largeSyringe });
    expect(result).toEqual({ status: 'invalid' });
  });

  it('recovers the mark from which a dose was computed', () => {
    const strengthArbitrary = fc.integer({ min: 1, max: 3000 }).map((value) => value / 100);
    fc.assert(
      fc.property(strengthArbitrary, fc.integer({ min: 1, max: 50 }), (strengthMgPerMl, units) => {
        const doseMg = Number(((strengthMgPerMl * units) / 100).toFixed(4));
        const result = calculateDrawVolume({ strengthMgPerMl, doseMg, syringe: mediumSyringe });
        expect(result).toMatchObject({ status: 'fits', units, adjacentMarks: null });
      }),
    );
  });
});

it.each([
  [2.5, 0.25, 'higher'],
  [0.5, 0.25, 'higher'],
  [7.5, 5, null],
  [1.2, 2.4, 'lower'],
])('compares %d mg with a current dose of %d mg as %s', (doseMg, currentDoseMg, expected) => {
  expect(compareWithCurrentDose(doseMg, currentDoseMg)).toBe(expected);
});
