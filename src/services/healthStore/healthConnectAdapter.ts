import Constants from 'expo-constants';
import { Linking } from 'react-native';
import {
  deleteRecordsByUuids,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';

import type { HealthRecord } from '@/core/health/healthRecord';
import { MS_PER_DAY } from '@/core/localDate';

import { hasErrorCode } from '../errorCode';
import type { HealthAdapter, HealthAvailability, HealthDirection } from './healthStore';

type WeightResult = RecordResult<'Weight'>;

/** How far back Health Connect shares records without the history permission. */
const DEFAULT_HISTORY_MS = 30 * MS_PER_DAY;
const PROVIDER_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

function toHealthRecords(results: readonly WeightResult[]): HealthRecord[] {
  const ownPackageName = Constants.expoConfig?.android?.package;
  return results.flatMap(({ metadata, time, weight, zoneOffset }) => {
    if (!metadata?.id || metadata.dataOrigin === ownPackageName) return [];
    return {
      externalId: metadata.id,
      measuredAt: new Date(time),
      weightKg: weight.inKilograms,
      utcOffsetSeconds: zoneOffset?.totalSeconds ?? null,
    };
  });
}

async function readRecordsAfter(startTime: Date): Promise<HealthRecord[]> {
  const records: HealthRecord[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('Weight', {
      timeRangeFilter: { operator: 'after', startTime: startTime.toISOString() },
      pageToken,
    });
    records.push(...toHealthRecords(page.records));
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** Without the history permission, a read of older records is either truncated or rejected. */
async function readAllPermittedRecords(limitTime: Date): Promise<HealthRecord[]> {
  try {
    return await readRecordsAfter(new Date(0));
  } catch (error) {
    if (!hasErrorCode(error, 'PERMISSION_ERROR')) throw error;
    return readRecordsAfter(limitTime);
  }
}

async function getAvailability(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  const needsUpdate = status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
  return needsUpdate ? 'update_required' : 'unavailable';
}

async function hasAccess(direction: HealthDirection): Promise<boolean> {
  await initialize();
  const permissions = await getGrantedPermissions();
  return permissions.some(
    ({ accessType, recordType }) => accessType === direction && recordType === 'Weight',
  );
}

export const healthConnectAdapter: HealthAdapter = {
  getAvailability,
  hasAccess,

  async requestAccess(direction) {
    await initialize();
    await requestPermission([
      { accessType: direction, recordType: 'Weight' },
      ...(direction === 'read'
        ? [{ accessType: 'read', recordType: 'ReadHealthDataHistory' } as const]
        : []),
    ]);
    return hasAccess(direction);
  },

  async readHistory(now) {
    await initialize();
    // Tracking starts before the read, so that a record written during the read is not missed.
    const { nextChangesToken } = await getChanges({ recordTypes: ['Weight'] });
    const limitTime = new Date(now.getTime() - DEFAULT_HISTORY_MS);
    const records = await readAllPermittedRecords(limitTime);
    // The library does not report the history permission. An older record is the only evidence.
    const isLimited = records.every((record) => record.measuredAt >= limitTime);
    return { records, cursor: nextChangesToken, isLimited };
  },

  async readChanges(cursor) {
    await initialize();
    const recordsById = new Map<string, HealthRecord>();
    const deletedIds = new Set<string>();
    let changesToken = cursor;
    let hasMore = true;
    while (hasMore) {
      const page = await getChanges({ changesToken });
      if (page.changesTokenExpired) return null;
      const results = page.upsertionChanges.flatMap(({ record }) =>
        record.recordType === 'Weight' ? [record] : [],
      );
      for (const record of toHealthRecords(results)) {
        recordsById.set(record.externalId, record);
        deletedIds.delete(record.externalId);
      }
      for (const { recordId } of page.deletionChanges) {
        recordsById.delete(recordId);
        deletedIds.add(recordId);
      }
      changesToken = page.nextChangesToken;
      hasMore = page.hasMore;
    }
    return {
      records: [...recordsById.values()],
      deletedIds: [...deletedIds],
      cursor: changesToken,
    };
  },

  async writeWeights(weights, version) {
    await initialize();
    await insertRecords(
      weights.map(({ id, date, weightKg }) => ({
        recordType: 'Weight',
        time: date,
        weight: { unit: 'kilograms', value: weightKg },
        metadata: {
          clientRecordId: id,
          clientRecordVersion: version,
          recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
        },
      })),
    );
  },

  async deleteWeights(weightIds) {
    await initialize();
    await deleteRecordsByUuids('Weight', [], [...weightIds]);
  },

  async openSettings() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(PROVIDER_STORE_URL);
  },
};
