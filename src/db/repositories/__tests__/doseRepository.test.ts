import fc from 'fast-check';

import { getSiteRotation } from '@/core/doses/siteRotation';
import { INJECTION_SITES, type DoseEntry } from '@/core/entities';
import { addDays, ALL_DATES } from '@/core/localDate';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildDose, buildMedication } from '@dev/testing/builders';

import type { Database } from '../../database';
import {
  deleteDose,
  getLastDose,
  listDoses,
  listLatestInjections,
  listRecentDoses,
  saveDose,
} from '../doseRepository';
import { getCurrentMedication, saveMedication } from '../medicationRepository';

const earlierDose = buildDose({ localDate: '2026-12-27', doseMg: 5 });
const laterDose = buildDose({ localDate: '2027-01-03', doseMg: 7.5 });

async function openDatabaseWithDoses(entries: DoseEntry[]): Promise<Database> {
  const database = await openNodeDatabase();
  await saveMedication(database, buildMedication({ initialDoseMg: 2.5 }));
  for (const entry of entries) await saveDose(database, entry);
  return database;
}

async function getCurrentDoseMg(database: Database): Promise<number | undefined> {
  return (await getCurrentMedication(database))?.currentDoseMg;
}

describe('currentDoseMg', () => {
  it('is that of the latest dose, even when an earlier dose is added afterwards', async () => {
    const database = await openDatabaseWithDoses([laterDose, earlierDose]);
    expect(await getCurrentDoseMg(database)).toBe(7.5);
  });

  it('follows an edit', async () => {
    const database = await openDatabaseWithDoses([laterDose, { ...laterDose, doseMg: 10 }]);
    expect(await getCurrentDoseMg(database)).toBe(10);
  });

  it('returns to the previous dose when the latest is deleted', async () => {
    const database = await openDatabaseWithDoses([earlierDose, laterDose]);
    await deleteDose(database, laterDose.id);
    expect(await getCurrentDoseMg(database)).toBe(5);
  });

  it('returns to the set-up value when the only dose is deleted', async () => {
    const database = await openDatabaseWithDoses([laterDose]);
    await deleteDose(database, laterDose.id);
    expect(await getCurrentDoseMg(database)).toBe(2.5);
  });
});

it('lists only the doses of a date range', async () => {
  const database = await openDatabaseWithDoses([laterDose, earlierDose]);
  const range = { startDate: '2027-01-03', endDate: '2027-01-10' };
  expect(await listDoses(database, range)).toEqual([laterDose]);
});

it('lists recent doses newest first', async () => {
  const database = await openDatabaseWithDoses([earlierDose, laterDose]);
  expect(await listRecentDoses(database, 10)).toEqual([laterDose, earlierDose]);
});

it('does not return the last dose of another medication', async () => {
  const database = await openDatabaseWithDoses([laterDose]);
  expect(await getLastDose(database, 'other-medication')).toBeNull();
});

it('rejects an invalid dose and stores nothing', async () => {
  const database = await openDatabaseWithDoses([]);
  await expect(saveDose(database, buildDose({ doseMg: 0 }))).rejects.toThrow('doseMg');
  expect(await listDoses(database, ALL_DATES)).toEqual([]);
});

it('rolls the dose back when currentDoseMg cannot be written', async () => {
  const onStatement = jest.fn();
  const database = await openNodeDatabase({ onStatement });
  await saveMedication(database, buildMedication());
  onStatement.mockImplementation((statement: string) => {
    if (statement.startsWith('update "medications"')) throw new Error('disk is full');
  });
  await expect(saveDose(database, laterDose)).rejects.toThrow('medications');
  expect(await listDoses(database, ALL_DATES)).toEqual([]);
});

describe('listLatestInjections', () => {
  it('omits doses at or after beforeInstant', async () => {
    const database = await openDatabaseWithDoses([earlierDose, laterDose]);
    expect(await listLatestInjections(database, laterDose.takenAt)).toEqual([earlierDose]);
  });

  it('gives the same rotation as the whole history', async () => {
    const sitesArbitrary = fc.array(fc.constantFrom(...INJECTION_SITES, null), {
      maxLength: 30,
      size: 'max',
    });
    const property = fc.asyncProperty(sitesArbitrary, async (sites) => {
      const history = sites.map((site, index) =>
        buildDose({ site, localDate: addDays('2026-01-01', index) }),
      );
      const injections = await listLatestInjections(await openDatabaseWithDoses(history));
      expect(getSiteRotation(injections)).toEqual(getSiteRotation(history));
    });
    await fc.assert(property, { numRuns: 15 });
  });
});
