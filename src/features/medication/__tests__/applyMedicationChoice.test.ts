import type { Medication } from '@/core/entities';
import { toMedicationChoice, type MedicationChoice } from '@/core/medication/medicationChoice';
import type { Database } from '@/db/database';
import { saveDose } from '@/db/repositories/doseRepository';
import { listMedications, saveMedication } from '@/db/repositories/medicationRepository';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildDose, buildMedication, createTestId, TEST_TODAY } from '@dev/testing/builders';

import { applyMedicationChoice, undoMedicationChoice } from '../applyMedicationChoice';

const medication = buildMedication({ brand: 'Clinic blend' });
let database: Database;

function applyChanges(changes: Partial<MedicationChoice>): Promise<Medication[]> {
  const choice = { ...toMedicationChoice(medication), ...changes };
  return applyMedicationChoice(database, choice, createTestId(), TEST_TODAY);
}

beforeEach(async () => {
  database = await openNodeDatabase();
  await saveMedication(database, medication);
});

it('changes the set-up dose while no dose is logged', async () => {
  await applyChanges({ doseMg: 2.5 });
  expect(await listMedications(database)).toMatchObject([
    { id: medication.id, currentDoseMg: 2.5 },
  ]);
});

describe('with a logged dose', () => {
  beforeEach(() => saveDose(database, buildDose()));

  it('renames a compounded medication instead of starting another', async () => {
    await applyChanges({ brand: 'Pharmacy blend' });
    expect(await listMedications(database)).toEqual([{ ...medication, brand: 'Pharmacy blend' }]);
  });

  it('starts another product today and keeps the earlier one', async () => {
    await applyChanges({ brand: 'Zepbound' });
    expect(await listMedications(database)).toMatchObject([
      { brand: 'Clinic blend', isCurrent: false },
      { brand: 'Zepbound', isCurrent: true, startedAt: TEST_TODAY },
    ]);
  });

  it('resumes the earlier medication after a switch that logged no dose', async () => {
    await applyChanges({ brand: 'Zepbound' });
    await applyChanges({});
    expect(await listMedications(database)).toEqual([medication]);
  });

  it('Undo restores the interval of a resumed medication', async () => {
    await applyChanges({ brand: 'Zepbound' });
    const expectedMedications = await listMedications(database);
    await undoMedicationChoice(database, await applyChanges({ intervalDays: 14 }));
    expect(await listMedications(database)).toEqual(expectedMedications);
  });
});
