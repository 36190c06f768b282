import { getTableName } from 'drizzle-orm';
import fc from 'fast-check';

import { COLLECTION_NAMES } from '@/core/backup/backupSchema';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { backupArbitrary } from '@dev/testing/backupArbitrary';
import { TEST_NOW } from '@dev/testing/builders';

import * as tables from '../../schema';
import { deleteAllRecords, replaceAllRecords, truncateWriteAheadLog } from '../backupRepository';
import { getEntitlement, updateEntitlement } from '../entitlementRepository';

it('accounts for every table, so that a new one is not left out of backups', () => {
  const expectedNames = [...COLLECTION_NAMES, 'profiles', 'entitlements', 'healthExports'];
  expect(Object.keys(tables).sort()).toEqual(expectedNames.sort());
});

describe('deleteAllRecords', () => {
  it("empties every table except the entitlement's", () =>
    fc.assert(
      fc.asyncProperty(backupArbitrary, async ({ backup }) => {
        const database = await openNodeDatabase();
        await replaceAllRecords(database, backup);
        await database
          .insert(tables.healthExports)
          .values({ weightId: 'a', date: TEST_NOW, weightKg: 90 });
        await deleteAllRecords(database);
        for (const table of Object.values(tables)) {
          const name = getTableName(table);
          expect([name, await database.$count(table)]).toEqual([
            name,
            name === 'entitlements' ? 1 : 0,
          ]);
        }
      }),
      { numRuns: 10 },
    ));

  it('keeps Pro and the scan count', async () => {
    const database = await openNodeDatabase();
    await updateEntitlement(database, { isPro: true, freeScansUsed: 3, firstInsightId: 'a' });
    await deleteAllRecords(database);
    await truncateWriteAheadLog(database);
    expect(await getEntitlement(database)).toMatchObject({
      isPro: true,
      freeScansUsed: 3,
      firstInsightId: null,
    });
  });
});
