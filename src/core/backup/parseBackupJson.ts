import * as z from 'zod';

import { BackupError } from './backupError';
import { assertWithinLimit } from './backupLimits';
import {
  BACKUP_SCHEMA_VERSION,
  backupSchema,
  COLLECTION_NAMES,
  countRecords,
  type Backup,
} from './backupSchema';

const versionedDocumentSchema = z.looseObject({ schemaVersion: z.int().positive() });

/** The fields of each collection whose non-null values are unique, besides `id`. */
const UNIQUE_FIELDS: Partial<Record<keyof Backup, string[]>> = {
  weights: ['externalId'],
  foods: ['barcode', 'catalogId'],
  photos: ['filePath'],
  badges: ['code'],
  healthTombstones: ['externalId'],
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new BackupError('damaged', 'backup.json is not valid JSON', { cause });
  }
}

function assertUniqueFields(backup: Backup): void {
  for (const name of COLLECTION_NAMES) {
    const records: Record<string, unknown>[] = backup[name];
    for (const field of ['id', ...(UNIQUE_FIELDS[name] ?? [])]) {
      const values = records.flatMap((record) => record[field] ?? []);
      if (new Set(values).size < values.length) {
        throw new BackupError('invalid_record', `${name} repeats a value of ${field}`);
      }
    }
  }
}

function assertCurrentMedication({ profile, medications }: Backup): void {
  const currentCount = medications.filter((medication) => medication.isCurrent).length;
  const expectedCount = profile ? 1 : 0;
  if (currentCount !== expectedCount) {
    throw new BackupError(
      'invalid_record',
      `${currentCount} medications are current; expected ${expectedCount}`,
    );
  }
}

function assertReferencesExist(
  fieldName: string,
  references: (string | null)[],
  targets: { id: string }[],
): void {
  const targetIds = new Set(targets.map((target) => target.id));
  const danglingId = references.find((id) => id !== null && !targetIds.has(id));
  if (danglingId) {
    throw new BackupError('dangling_reference', `${fieldName} "${danglingId}" has no record`);
  }
}

/** Validates every record and reference of `backup.json`. Throws `BackupError`. */
export function parseBackupJson(text: string): Backup {
  const { data: document } = versionedDocumentSchema.safeParse(parseJson(text));
  if (!document) throw new BackupError('not_backup', 'backup.json has no schemaVersion');
  if (document.schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError(
      'newer_version',
      `schemaVersion ${document.schemaVersion} exceeds ${BACKUP_SCHEMA_VERSION}`,
    );
  }
  assertWithinLimit('recordCount', countRecords(document));

  const { data: backup, error } = backupSchema.safeParse(document);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new BackupError('invalid_record', `${path.join('.')}: ${message}`);
  }
  assertWithinLimit('photoCount', backup.photos.length);
  assertUniqueFields(backup);
  assertCurrentMedication(backup);

  const medicationIds = backup.doses.map((dose) => dose.medicationId);
  assertReferencesExist('medicationId', medicationIds, backup.medications);
  const foodIds = backup.meals.map((meal) => meal.foodId);
  assertReferencesExist('foodId', foodIds, backup.foods);
  assertReferencesExist('firstInsightId', [backup.entitlement.firstInsightId], backup.insights);
  return backup;
}
