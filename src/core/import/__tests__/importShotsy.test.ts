import { buildMedication } from '@dev/testing/builders';
import { getImportPlan, importText } from '@dev/testing/importText';

import { listMedicationOptions } from '../medicationOptions';
import { toInjectionSite } from '../shotsyValues';

const HEADER = 'Date,Shot,Time,Site,Taken,Shot Notes,Recorded Weight (lbs),Nausea';

function buildJson(day: object): string {
  return JSON.stringify({ exportVersion: 2, days: [{ '1779278400': day }] });
}

describe('CSV', () => {
  it('reads a shot with its time, site and notes', () => {
    const { doses } = getImportPlan(
      `${HEADER}\n2026-05-20,Zepbound® 7.5 mg,18:30,Left Thigh,,stung,,`,
    );
    expect(doses).toMatchObject([
      {
        takenAt: '2026-05-20T18:30:00.000Z',
        doseMg: 7.5,
        site: 'thigh_l',
        notes: 'stung',
        medication: { brand: 'Zepbound' },
      },
    ]);
  });

  it('splits the shots of one day and skips one that was not taken', () => {
    const row =
      '2026-05-20,Ozempic 1mg | Ozempic 0.5mg,07:10 | 19:45,Arm - Right | Arm - Left,No | Yes,,,';
    const { doses, skippedRows } = getImportPlan(`${HEADER}\n${row}`);
    expect(doses).toMatchObject([{ doseMg: 0.5, site: 'arm_l' }]);
    expect(skippedRows).toMatchObject([{ reason: 'not_taken' }]);
  });

  it('reads the British headers', () => {
    const { doses } = getImportPlan('Date,Jab,Jab Notes\n2026-05-20,"Mounjaro 2,5 mg",fine');
    expect(doses).toMatchObject([{ doseMg: 2.5, notes: 'fine' }]);
  });

  it('leaves out symptom columns, whose scale is unknown', () => {
    expect(getImportPlan(`${HEADER}\n2026-05-20,,,,,,200,4`).symptoms).toEqual([]);
  });

  it.each([
    ['Mounjaro', 'invalid_value'],
    ['Mounjaro 50 mg', 'out_of_range'],
  ])('skips the shot "%s"', (shot, reason) => {
    expect(getImportPlan(`${HEADER}\n2026-05-20,${shot}`).skippedRows).toMatchObject([{ reason }]);
  });

  it('asks which product an ingredient means', () => {
    const text = `${HEADER}\n2026-05-20,Tirzepatide 5.0 mg`;
    expect(importText(text).status).toBe('medication_required');
    const { doses } = getImportPlan(text, { medicationIndexes: { 'injection:tirzepatide': 1 } });
    expect(doses[0].medication.brand).toBe('Zepbound');
  });
});

describe('JSON', () => {
  it('reads taken shots and skips planned ones', () => {
    const shot = {
      medicationName: 'Wegovy',
      dosageStrength: 25,
      deliveryMethod: 'pill',
      timestamp: 1779300000,
    };
    const plan = getImportPlan(
      buildJson({
        shots: [
          { ...shot, taken: true },
          { ...shot, taken: false },
        ],
      }),
    );
    expect(plan.doses).toMatchObject([
      { takenAt: '2026-05-20T18:00:00.000Z', doseMg: 25, medication: { form: 'pill' } },
    ]);
    expect(plan.skippedRows).toEqual([
      { rowNumber: null, reason: 'not_taken', text: '2026-05-20 · Wegovy 25 mg' },
    ]);
  });

  it('reads a weight in its unit', () => {
    const { weights } = getImportPlan(
      buildJson({ Weight: { value: 200, unit: 'lb', date: '2026-05-20T06:55:00.250Z' } }),
    );
    expect(weights[0].weightKg).toBeCloseTo(90.718);
  });

  it.each([
    [1, 1],
    [4, 2],
    [5, 3],
    [10, 5],
  ])('converts severity %d to %d', (severity, expected) => {
    const { symptoms } = getImportPlan(
      buildJson({ sideEffectRecords: [{ name: 'Heartburn', severity }] }),
    );
    expect(symptoms).toMatchObject([
      { type: 'reflux', severity: expected, localDate: '2026-05-20' },
    ]);
  });

  it('keeps the name of an unknown symptom in its notes', () => {
    const { symptoms } = getImportPlan(
      buildJson({ sideEffectRecords: [{ name: 'Hair Loss', severity: 2 }] }),
    );
    expect(symptoms).toMatchObject([{ type: 'other', notes: 'Hair Loss' }]);
  });

  it.each(['{"days":[', '{"version":1}', '[{"weight":90}]'])('refuses %s', (text) => {
    expect(importText(text).status).toBe('invalid_json');
  });
});

it.each([
  ['Stomach - Lower Right', 'abd_lr'],
  ['Thigh - Right', 'thigh_r'],
  ['Stomach - Left Mid', null],
  ['Buttock - Left', null],
])('maps the site "%s" to %s', (name, expected) => expect(toInjectionSite(name)).toBe(expected));

describe('listMedicationOptions', () => {
  it.each([
    ['OZEMPIC', ['Ozempic']],
    ['Semaglutide', ['Ozempic', 'Wegovy', 'Semaglutide']],
    ['Retatrutide', ['Retatrutide']],
  ])('offers for %s: %j', (name, expected) => {
    expect(listMedicationOptions(name, 'injection', []).map(({ brand }) => brand)).toEqual(
      expected,
    );
  });

  it("offers the user's own compounded medication instead of a new one", () => {
    const compounded = buildMedication({ brand: 'Pharmacy blend' });
    expect(listMedicationOptions('Tirzepatide', 'injection', [compounded])[2]).toBe(compounded);
  });
});
