import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  deleteObjects,
  getEarliestAuthorizedSampleDates,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthAdapter, HealthChanges, HealthDirection } from './healthStore';

const BODY_MASS = 'HKQuantityTypeIdentifierBodyMass';
/** Without an explicit unit, the library uses the one that the user prefers. */
const UNIT = 'kg';
const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

async function hasAccess(direction: HealthDirection): Promise<boolean> {
  if (direction === 'write') {
    return authorizationStatusFor(BODY_MASS) === AuthorizationStatus.sharingAuthorized;
  }
  // HealthKit reveals only whether the user was asked. A query before that throws.
  const status = await getRequestStatusForAuthorization({ toRead: [BODY_MASS] });
  return status === AuthorizationRequestStatus.unnecessary;
}

async function querySamples(anchor?: string): Promise<HealthChanges> {
  const { bundleIdentifier } = currentAppSource();
  const { samples, deletedSamples, newAnchor } = await queryQuantitySamplesWithAnchor(BODY_MASS, {
    anchor,
    limit: NO_LIMIT,
    unit: UNIT,
  });
  return {
    records: samples
      .filter((sample) => sample.sourceRevision.source.bundleIdentifier !== bundleIdentifier)
      .map((sample) => ({
        externalId: sample.uuid,
        measuredAt: sample.startDate,
        weightKg: sample.quantity,
        utcOffsetSeconds: null,
      })),
    deletedIds: deletedSamples.map((sample) => sample.uuid),
    cursor: newAnchor,
  };
}

export const healthKitAdapter: HealthAdapter = {
  hasAccess,
  readChanges: querySamples,

  async getAvailability() {
    return isHealthDataAvailable() ? 'available' : 'unavailable';
  },

  async requestAccess(direction) {
    await requestAuthorization(
      direction === 'read' ? { toRead: [BODY_MASS] } : { toShare: [BODY_MASS] },
    );
    return hasAccess(direction);
  },

  async readHistory() {
    const { records, cursor } = await querySamples();
    const earliestDates = await getEarliestAuthorizedSampleDates([BODY_MASS]);
    return { records, cursor, isLimited: BODY_MASS in earliestDates };
  },

  async writeWeights(weights, version) {
    for (const { id, date, weightKg } of weights) {
      const measuredAt = new Date(date);
      const sample = await saveQuantitySample(BODY_MASS, UNIT, weightKg, measuredAt, measuredAt, {
        HKSyncIdentifier: id,
        HKSyncVersion: version,
        HKWasUserEntered: true,
      });
      if (!sample) throw new Error(`saveQuantitySample did not save the weigh-in "${id}"`);
    }
  },

  async deleteWeights(weightIds) {
    for (const id of weightIds) {
      await deleteObjects(BODY_MASS, {
        metadata: { withMetadataKey: 'HKSyncIdentifier', value: id },
      });
    }
  },

  async openSettings() {
    await Linking.openURL(HEALTH_APP_URL);
  },
};
