import { sql } from 'drizzle-orm';

import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildMeal, buildWater } from '@dev/testing/builders';
import { seedWriteCases, WRITE_CASES } from '@dev/testing/writeCases';

import type { Database } from '../database';
import { saveMeals } from '../repositories/mealLogRepository';
import { saveWater } from '../repositories/waterRepository';
import * as tables from '../schema';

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

  function saveManyMeals(database: Database): Promise<void> {
    return saveMeals(
      database,
      Array.from({ length: 200 }, () => buildMeal()),
    );
  }

  test('a transaction that SQLite rolls back by itself leaves every row as it was', async () => {
    const database = await openFullDatabase();
    const initialRows = await listAllRows(database);
    await expect(saveManyMeals(database)).rejects.toThrow();
    expect(await listAllRows(database)).toEqual(initialRows);
  });

  test('the next transaction succeeds once there is space', async () => {
    const database = await openFullDatabase();
    await expect(saveManyMeals(database)).rejects.toThrow();
    await setMaxPageCount(database, UNLIMITED_PAGE_COUNT);
    await saveManyMeals(database);
    expect(await database.$count(tables.meals)).toBe(201);
  });

  test('exactly the saves that reported success are stored', async () => {
    const database = await openFullDatabase();
    const initialCount = await database.$count(tables.water);
    const results = await Promise.allSettled(
      Array.from({ length: 200 }, () => saveWater(database, buildWater())),
    );
    const savedCount = results.filter(({ status }) => status === 'fulfilled').length;
    expect(savedCount).toBeLessThan(results.length);
    expect(await database.$count(tables.water)).toBe(initialCount + savedCount);
  });
});
