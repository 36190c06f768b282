import { sql } from 'drizzle-orm';

import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { buildDose, buildWater, buildWeight } from '@dev/testing/builders';

import { prepareDatabase } from '../prepareDatabase';
import { doses, water, weights } from '../schema';

test('keeps a concurrent insert when a transaction rolls back', async () => {
  const database = await openNodeDatabase();
  await Promise.allSettled([
    database.transaction(async (transaction) => {
      await transaction.insert(water).values(buildWater({ ml: 1 }));
      transaction.rollback();
    }),
    database
      .insert(water)
      .values(buildWater({ ml: 2 }))
      .run(),
  ]);
  expect(await database.select({ ml: water.ml }).from(water)).toEqual([{ ml: 2 }]);
});

test('reports the tables of a transaction once, after it commits', async () => {
  const database = await openNodeDatabase();
  const listener = jest.fn();
  database.subscribeToChanges(listener);
  await database.transaction(async (transaction) => {
    await transaction.insert(water).values(buildWater());
    await transaction.insert(weights).values(buildWeight());
  });
  expect(listener.mock.calls).toEqual([[new Set(['water', 'weights'])]]);
});

test('reports no change for a transaction that rolls back', async () => {
  const database = await openNodeDatabase();
  const listener = jest.fn();
  database.subscribeToChanges(listener);
  await Promise.allSettled([
    database.transaction(async (transaction) => {
      await transaction.insert(water).values(buildWater());
      transaction.rollback();
    }),
  ]);
  expect(listener).not.toHaveBeenCalled();
});

test('rejects a dose whose medication does not exist', async () => {
  const database = await openNodeDatabase();
  await expect(database.insert(doses).values(buildDose()).run()).rejects.toThrow();
});

test('a failed migration keeps the rows and the version', async () => {
  const database = await openNodeDatabase();
  await database.insert(water).values(buildWater());
  const failingScript = 'DELETE FROM water;--> statement-breakpoint\nNOT SQL';
  await expect(prepareDatabase(database, ['', failingScript])).rejects.toThrow();
  expect(await database.$count(water)).toBe(1);
  expect(await database.values(sql`PRAGMA user_version`)).toEqual([[1]]);
});

test('refuses a database from a newer version', async () => {
  const database = await openNodeDatabase();
  await expect(prepareDatabase(database, [])).rejects.toThrow('user_version 1 exceeds');
});
