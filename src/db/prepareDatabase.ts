import { sql } from 'drizzle-orm';

import type { Database } from './database';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/**
 * Sets the connection's pragmas and applies the pending `migrationScripts`, each in one transaction.
 * `PRAGMA user_version` holds the number of applied scripts.
 */
export async function prepareDatabase(
  database: Database,
  migrationScripts: readonly string[],
): Promise<void> {
  await database.run(sql`PRAGMA journal_mode = WAL`);
  // Overwrites deleted rows, so that they cannot be recovered from the file.
  await database.run(sql`PRAGMA secure_delete = ON`);
  // A restore touches each index page many times. The default cache of 2 MB would spill them to disk.
  await database.run(sql`PRAGMA cache_size = -32000`);
  await database.run(sql`PRAGMA temp_store = MEMORY`);
  const [[appliedCount]] = await database.values<[number]>(sql`PRAGMA user_version`);
  if (appliedCount > migrationScripts.length) {
    throw new Error(
      `user_version ${appliedCount} exceeds the supported version ${migrationScripts.length}`,
    );
  }
  for (let index = appliedCount; index < migrationScripts.length; index++) {
    await database.transaction(async (transaction) => {
      for (const statement of migrationScripts[index].split(STATEMENT_SEPARATOR)) {
        await transaction.run(sql.raw(statement));
      }
      await transaction.run(sql.raw(`PRAGMA user_version = ${index + 1}`));
    });
  }
  // Enabled after the migrations, which may rebuild a referenced table.
  await database.run(sql`PRAGMA foreign_keys = ON`);
}
