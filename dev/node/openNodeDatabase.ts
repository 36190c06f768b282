import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import SqliteConnection from 'better-sqlite3';

import { createDatabase, type ExecuteSql, type ObservableDatabase } from '@/db/database';
import { prepareDatabase } from '@/db/prepareDatabase';

const MIGRATION_DIRECTORY = join(__dirname, '../../src/db/migrations');

export interface NodeDatabaseOptions {
  /** Defaults to an in-memory database. */
  filePath?: string;
  /** Runs before each statement. Throw from it to simulate a failed write. */
  onStatement?: (statement: string) => void;
}

function readMigrationScripts(): string[] {
  return readdirSync(MIGRATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(join(MIGRATION_DIRECTORY, fileName), 'utf8'));
}

/** Opens real SQLite with the app's migrations, for tests, `inspect` and the benchmark. */
export async function openNodeDatabase(
  options: NodeDatabaseOptions = {},
): Promise<ObservableDatabase> {
  const connection = new SqliteConnection(options.filePath ?? ':memory:');
  const executeSql: ExecuteSql = async (statement, parameters) => {
    options.onStatement?.(statement);
    try {
      const prepared = connection.prepare(statement);
      if (prepared.reader) return prepared.raw().all(parameters) as unknown[][];
      prepared.run(parameters);
      return [];
    } catch (cause) {
      // The native module's error class belongs to the first Jest realm that loaded it.
      throw new Error(String(cause), { cause });
    }
  };
  const database = createDatabase(executeSql);
  await prepareDatabase(database, readMigrationScripts());
  return database;
}
