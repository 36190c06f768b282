import type { Units } from '@/core/entities';
import { replaceAllRecords } from '@/db/repositories/backupRepository';
import { buildBackup } from '@dev/testing/backupBuilders';
import {
  buildDose,
  buildMeal,
  buildSymptom,
  buildWater,
  buildWeight,
  TEST_NOW,
  TEST_TODAY,
} from '@dev/testing/builders';
import { createTestFormatters } from '@dev/testing/createTestFormatters';
import { createTestServices } from '@dev/testing/createTestServices';
import { getImportPlan } from '@dev/testing/importText';

import { exportCsv, type CsvLogName } from '../exportCsv';

const BACKUP = buildBackup({
  doses: [buildDose({ doseMg: 0.25, site: 'thigh_l', notes: '=1+1' })],
  weights: [buildWeight({ weightKg: 90 })],
  meals: [buildMeal({ servings: 1.5, kcal: 150, proteinG: 25.5 })],
  water: [buildWater()],
  symptoms: [buildSymptom()],
  victories: [{ id: 'a', date: TEST_NOW, localDate: TEST_TODAY, text: 'Ran 5 km' }],
});

async function exportText(logName: CsvLogName, units: Units = 'kg'): Promise<string> {
  const services = await createTestServices();
  await replaceAllRecords(services.database, BACKUP);
  await exportCsv(services, logName, createTestFormatters().t, units);
  return Buffer.from(services.sharing.sharedFiles[0].bytes).toString();
}

it.each([
  ['doses', 'Medication,Dose (mg),Injection site,Note', "08:00,Zepbound,0.25,Left thigh,'=1+1"],
  ['weights', 'Weight (kg)', '08:00,90'],
  [
    'meals',
    'Meal,Food,Servings,Calories (kcal),Protein (g)',
    '08:00,Breakfast,Greek yogurt,1.5,150,25.5',
  ],
  ['water', 'Water (mL)', '08:00,250'],
  ['symptoms', 'Symptom,Severity (1–5),Note', '08:00,Nausea,2,'],
  ['victories', 'Note', '14:30,Ran 5 km'],
] as const)('exports the %s', async (logName, headers, cells) => {
  const text = (await exportText(logName)).replace(/"/g, '');
  expect(text).toBe(`\ufeffDate,Time,${headers}\r\n2027-01-10,${cells}\r\n`);
});

it('exports weights in pounds that the importer reads back', async () => {
  const text = await exportText('weights', 'lb');
  expect(text).toContain('198.42');
  expect(getImportPlan(text).weights[0].weightKg).toBeCloseTo(90);
});
