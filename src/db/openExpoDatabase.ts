import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import { createDatabase, type ExecuteSql, type ObservableDatabase } from './database';
import migrationBundle from './migrations/migrations';
import { prepareDatabase } from './prepareDatabase';

const MAX_CACHED_STATEMENT_COUNT = 200;

/** Caches prepared statements, which saves two native calls for each query. */
function createExecutor(connection: SQLiteDatabase): ExecuteSql {
  const cachedStatements = new Map<string, SQLiteStatement>();
  return async (source, parameters) => {
    const statement = cachedStatements.get(source) ?? (await connection.prepareAsync(source));
    // Reinsertion keeps the map ordered from least to most recently used.
    cachedStatements.delete(source);
    cachedStatements.set(source, statement);
    if (cachedStatements.size > MAX_CACHED_STATEMENT_COUNT) {
      const [[oldestSource, oldestStatement]] = cachedStatements;
      cachedStatements.delete(oldestSource);
      await oldestStatement.finalizeAsync();
    }
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
      return await result.getAllAsync();
    } catch (error) {
      // SQLite repeats a statement's error when it is reset or finalized, so it is not reused.
      cachedStatements.delete(source);
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
  };
}

/**
 * Android mounts the app again in the same runtime when it recreates the activity. A second handle
 * would share the native connection, which expo-sqlite destroys when it collects the first handle.
 */
const databasesByName = new Map<string, ObservableDatabase>();

export async function openExpoDatabase(databaseName: string): Promise<ObservableDatabase> {
  const database =
    databasesByName.get(databaseName) ??
    createDatabase(createExecutor(await openDatabaseAsync(databaseName)));
  databasesByName.set(databaseName, database);
  await prepareDatabase(database, Object.values(migrationBundle.migrations));
  return database;
}
