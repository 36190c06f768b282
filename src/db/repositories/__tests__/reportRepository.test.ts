import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildDose, buildMedication, buildSymptom, buildWater } from '@dev/testing/builders';

import { saveDose } from '../doseRepository';
import { saveMedication } from '../medicationRepository';
import { getFirstLogDate, getReportLog } from '../reportRepository';
import { saveSymptom } from '../symptomRepository';
import { saveWater } from '../waterRepository';

test('reads the doses shortly before the range, but not the symptoms', async () => {
  const database = await openNodeDatabase();
  await saveMedication(database, buildMedication());
  await saveDose(database, buildDose({ localDate: '2026-06-01' }));
  await saveDose(database, buildDose({ localDate: '2026-11-28' }));
  await saveSymptom(database, buildSymptom({ localDate: '2026-11-28' }));
  const log = await getReportLog(database, { startDate: '2026-12-01', endDate: '2026-12-31' });
  expect(log).toMatchObject({ doses: [{ localDate: '2026-11-28' }], symptoms: [] });
});

test('finds the oldest entry of any kind', async () => {
  const database = await openNodeDatabase();
  await saveWater(database, buildWater({ localDate: '2026-12-05' }));
  await saveSymptom(database, buildSymptom({ localDate: '2026-11-28' }));
  expect(await getFirstLogDate(database)).toBe('2026-11-28');
});

test('an empty log has no first date', async () => {
  expect(await getFirstLogDate(await openNodeDatabase())).toBeNull();
});
