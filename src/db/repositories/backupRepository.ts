import { sql } from 'drizzle-orm';

import {
  COLLECTION_NAMES,
  LOG_NAMES,
  type BackupData,
  type CollectionName,
  type Collections,
  type LogCounts,
} from '@/core/backup/backupSchema';

import type { Database } from '../database';
import { insertRows } from '../insertRows';
import * as tables from '../schema';
import { getEntitlement, updateEntitlement } from './entitlementRepository';
import { getProfile } from './profileRepository';

const COLLECTION_TABLES: Pick<typeof tables, CollectionName> = tables;

export async function getLogCounts(database: Database): Promise<LogCounts> {
  const entries = await Promise.all(
    LOG_NAMES.map(async (name) => [name, await database.$count(COLLECTION_TABLES[name])]),
  );
  return Object.fromEntries(entries) as LogCounts;
}

export async function listPhotoFilePaths(database: Database): Promise<string[]> {
  const rows = await database.select({ filePath: tables.photos.filePath }).from(tables.photos);
  return rows.map((row) => row.filePath);
}

/** Returns a consistent snapshot. Rows are in insertion order, which breaks ties between instants. */
export function getBackupData(database: Database): Promise<BackupData> {
  return database.transaction(async (transaction) => {
    const entries: [string, unknown[]][] = [];
    for (const name of COLLECTION_NAMES) {
      entries.push([
        name,
        await transaction
          .select()
          .from(COLLECTION_TABLES[name])
          .orderBy(sql`rowid`),
      ]);
    }
    const { freeScansUsed, firstInsightId } = await getEntitlement(transaction);
    return {
      profile: await getProfile(transaction),
      entitlement: { freeScansUsed, firstInsightId },
      ...(Object.fromEntries(entries) as Collections),
    };
  });
}

/** Empties every table except the entitlement's. */
async function deleteRows(transaction: Database): Promise<void> {
  for (const name of [...COLLECTION_NAMES].reverse())
    await transaction.delete(COLLECTION_TABLES[name]);
  await transaction.delete(tables.profiles);
  // Without these rows, health sync leaves the health store's copies of the old weigh-ins alone.
  await transaction.delete(tables.healthExports);
}

/** Keeps this phone's Pro status, lock and health settings, and never lowers the scan count. */
export function replaceAllRecords(
  database: Database,
  data: BackupData,
  onBatchInserted?: (rowCount: number) => void,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const previousProfile = await getProfile(transaction);
    const previousEntitlement = await getEntitlement(transaction);
    await deleteRows(transaction);
    for (const name of COLLECTION_NAMES) {
      await insertRows(transaction, COLLECTION_TABLES[name], data[name], onBatchInserted);
    }
    if (data.profile) {
      await transaction.insert(tables.profiles).values({
        ...data.profile,
        lockEnabled: previousProfile?.lockEnabled ?? false,
        healthSyncIn: previousProfile?.healthSyncIn ?? false,
        healthSyncOut: previousProfile?.healthSyncOut ?? false,
      });
    }
    await updateEntitlement(transaction, {
      freeScansUsed: Math.max(previousEntitlement.freeScansUsed, data.entitlement.freeScansUsed),
      firstInsightId: data.entitlement.firstInsightId,
    });
  });
}

/** Keeps the Pro status and the scan count. */
export function deleteAllRecords(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    await deleteRows(transaction);
    await updateEntitlement(transaction, { firstInsightId: null });
  });
}

/** The write-ahead log holds copies of deleted rows until it is truncated. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await database.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
