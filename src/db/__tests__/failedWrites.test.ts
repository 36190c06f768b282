import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildMeal, buildWater } from '@dev/testing/builders';
import { seedWriteCases, WRITE_CASES } from '@dev/testing/writeCases';

import type { Database } from '../database';
import { saveMeal } from '../repositories/mealRepository';
import { saveWater } from '../repositories/waterRepository';
import * as tables from '../schema';

type SaveEntry = (database: Database) => Promise<void>;

function listAllRows(database: Database): Promise<unknown[][]> {
  return Promise.all(Object.values(tables).map((table) => database.select().from(table)));
}

test.each(Object.entries(WRITE_CASES))(
  '%s changes nothing when any one statement fails, and then succeeds',
  async (_, write) => {
    const onStatement = jest.fn();
    const database = await openNodeDatabase({ onStatement });
    await seedWriteCases(database);
    const initialRows = await listAllRows(database);
    const onChange = jest.fn();
    database.subscribeToChanges(onChange);

    for (let failingIndex = 0; ; failingIndex++) {
      let statementCount = 0;
      onStatement.mockImplementation(() => {
        if (statementCount++ === failingIndex) throw new Error('SQLITE_IOERR');
      });
      const [{ status }] = await Promise.allSettled([write(database)]);
      onStatement.mockReset();
      const hasFailed = statementCount > failingIndex;
      expect(status).toBe(hasFailed ? 'rejected' : 'fulfilled');
      if (!hasFailed) break;
      expect(await listAllRows(database)).toEqual(initialRows);
      expect(onChange).not.toHaveBeenCalled();
    }
    expect(await listAllRows(database)).not.toEqual(initialRows);
  },
);

describe('when SQLite has no free page', () => {
  const UNLIMITED_PAGE_COUNT = 1_000_000;
  /** More than fit in the pages that a table already has. */
  const ENTRY_COUNT = 200;

  /** SQLite raises a limit below the current size to that size. */
  async function setMaxPageCount(database: Database, pageCount: number): Promise<void> {
    await database.run(sql.raw(`PRAGMA max_page_count = ${pageCount}`));
  }

  async function openFullDatabase(): Promise<Database> {
    const database = await openNodeDatabase();
    await seedWriteCases(database);
    await setMaxPageCount(database, 1);
    return database;
  }

  async function saveManyEntries(database: Database, saveEntry: SaveEntry): Promise<void> {
    await database.transaction(async (transaction) => {
      for (let count = 0; count < ENTRY_COUNT; count++) await saveEntry(transaction);
    });
  }

  // SQLite aborts only the statement if it has a statement journal, as one with a foreign key does.
  describe.each<[string, SaveEntry, SQLiteTable]>([
    ['aborts one statement', (database) => saveMeal(database, buildMeal()), tables.meals],
    [
      'rolls the transaction back by itself',
      (database) => saveWater(database, buildWater()),
      tables.water,
    ],
  ])('and %s', (_, saveEntry, table) => {
    test('the error names the full disk', async () => {
      const error = await saveManyEntries(await openFullDatabase(), saveEntry).catch(
        (reason) => reason,
      );
      expect(String(error.cause)).toContain('disk is full');
    });

    test('every row stays as it was', async () => {
      const database = await openFullDatabase();
      const initialRows = await listAllRows(database);
      await expect(saveManyEntries(database, saveEntry)).rejects.toThrow();
      expect(await listAllRows(database)).toEqual(initialRows);
    });

    test('the next transaction succeeds once there is space', async () => {
      const database = await openFullDatabase();
      const initialCount = await database.$count(table);
      await expect(saveManyEntries(database, saveEntry)).rejects.toThrow();
      await setMaxPageCount(database, UNLIMITED_PAGE_COUNT);
      await saveManyEntries(database, saveEntry);
      expect(await database.$count(table)).toBe(initialCount + ENTRY_COUNT);
    });
  });

  test('exactly the saves that reported success are stored', async () => {
    const database = await openFullDatabase();
    const initialCount = await database.$count(tables.water);
    const results = await Promise.allSettled(
      Array.from({ length: ENTRY_COUNT }, () => saveWater(database, buildWater())),
    );
    const savedCount = results.filter(({ status }) => status === 'fulfilled').length;
    expect(savedCount).toBeLessThan(results.length);
    expect(await database.$count(tables.water)).toBe(initialCount + savedCount);
  });
});
