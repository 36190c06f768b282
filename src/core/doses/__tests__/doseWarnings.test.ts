import { buildDose, buildMedication } from '@dev/testing/builders';

import { listDoseWarnings } from '../doseWarnings';

const zepbound = buildMedication();
const otherDose = buildDose({ localDate: '2027-01-03' });

describe('a dose above the label', () => {
  it('is reported with the largest strength', () => {
    expect(listDoseWarnings(buildDose({ doseMg: 17 }), zepbound, [])).toEqual([
      { kind: 'aboveLabel', largestStrengthMg: 15 },
    ]);
  });

  it('does not include the largest strength itself', () => {
    expect(listDoseWarnings(buildDose({ doseMg: 15 }), zepbound, [])).toEqual([]);
  });

  it('does not apply to a medication outside the catalog', () => {
    const medication = buildMedication({ brand: 'Clinic blend' });
    expect(listDoseWarnings(buildDose({ doseMg: 17 }), medication, [])).toEqual([]);
  });
});

describe('a dose close to another', () => {
  it.each(['2027-01-06T19:59:00.000Z', '2026-12-30T20:01:00.000Z'])(
    'is reported within half the interval, at %s',
    (takenAt) => {
      expect(listDoseWarnings(buildDose({ takenAt }), zepbound, [otherDose])).toEqual([
        { kind: 'tooSoon', otherDose },
      ]);
    },
  );

  it('is not reported at exactly half the interval', () => {
    const entry = buildDose({ takenAt: '2027-01-06T20:00:00.000Z' });
    expect(listDoseWarnings(entry, zepbound, [otherDose])).toEqual([]);
  });

  it('is reported for a second pill on the same day', () => {
    const entry = buildDose({ localDate: '2027-01-03', takenAt: '2027-01-03T22:00:00.000Z' });
    expect(listDoseWarnings(entry, buildMedication({ intervalDays: 1 }), [otherDose])).toEqual([
      { kind: 'tooSoon', otherDose },
    ]);
  });
});

describe('an edit', () => {
  it('is not compared with its own earlier version', () => {
    const entry = { ...otherDose, takenAt: '2027-01-03T09:00:00.000Z' };
    expect(listDoseWarnings(entry, zepbound, [otherDose])).toEqual([]);
  });

  it('does not repeat warnings for an unchanged amount and time', () => {
    const storedEntry = buildDose({ localDate: '2027-01-04', doseMg: 17 });
    const entry = { ...storedEntry, notes: 'Slight bruise' };
    expect(listDoseWarnings(entry, zepbound, [otherDose, storedEntry])).toEqual([]);
  });
});
