import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildDose, buildMedication } from '@dev/testing/builders';

import type { Database } from '../../database';
import { saveDose } from '../doseRepository';
import {
  getCurrentMedication,
  listMedications,
  saveMedication,
  switchMedication,
} from '../medicationRepository';

const zepbound = buildMedication();
const wegovy = buildMedication({ id: 'wegovy', brand: 'Wegovy', startedAt: '2027-01-10' });
let database: Database;

beforeEach(async () => {
  database = await openNodeDatabase();
  await saveMedication(database, zepbound);
});

it('keeps the current medication when an earlier one is saved', async () => {
  await saveMedication(database, { ...wegovy, isCurrent: false });
  expect(await getCurrentMedication(database)).toEqual(zepbound);
});

it('derives currentDoseMg instead of storing a stale value', async () => {
  await saveDose(database, buildDose({ doseMg: 10 }));
  await saveMedication(database, { ...zepbound, intervalDays: 10 });
  expect(await getCurrentMedication(database)).toMatchObject({
    intervalDays: 10,
    currentDoseMg: 10,
  });
});

it('keeps an earlier medication that has doses after a switch', async () => {
  await saveDose(database, buildDose());
  await switchMedication(database, wegovy);
  expect(await listMedications(database)).toEqual([{ ...zepbound, isCurrent: false }, wegovy]);
});

it('removes an earlier medication that has no dose after a switch', async () => {
  await switchMedication(database, wegovy);
  expect(await listMedications(database)).toEqual([wegovy]);
});

it('keeps the current medication when the new one is invalid', async () => {
  const invalidMedication = { ...wegovy, intervalDays: 29 };
  await expect(switchMedication(database, invalidMedication)).rejects.toThrow('intervalDays');
  expect(await listMedications(database)).toEqual([zepbound]);
});
