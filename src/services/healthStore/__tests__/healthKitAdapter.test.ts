import * as library from '@kingstinct/react-native-healthkit';

import { TEST_NOW } from '@dev/testing/builders';

import { healthKitAdapter as adapter } from '../healthKitAdapter';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  currentAppSource: () => ({ bundleIdentifier: 'app.andante' }),
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  getEarliestAuthorizedSampleDates: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
  saveQuantitySample: jest.fn(),
}));

const mocks = jest.requireMock<Record<keyof typeof library, jest.Mock>>(
  '@kingstinct/react-native-healthkit',
);
const BODY_MASS = 'HKQuantityTypeIdentifierBodyMass';
const NOW = new Date(TEST_NOW);
const WEIGHT = { id: 'entry', date: TEST_NOW, weightKg: 85.457 };

function buildSample(uuid: string, bundleIdentifier: string): object {
  return { uuid, startDate: NOW, quantity: 88, sourceRevision: { source: { bundleIdentifier } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  mocks.getEarliestAuthorizedSampleDates.mockResolvedValue({});
  mocks.queryQuantitySamplesWithAnchor.mockResolvedValue({
    samples: [buildSample('own', 'app.andante'), buildSample('scale', 'com.scale')],
    deletedSamples: [{ uuid: 'deleted' }],
    newAnchor: 'next',
  });
});

test('a refused write is detected, although the request resolves to true', async () => {
  mocks.requestAuthorization.mockResolvedValue(true);
  mocks.authorizationStatusFor.mockReturnValue(library.AuthorizationStatus.sharingDenied);
  expect(await adapter.requestAccess('write')).toBe(false);
  expect(mocks.requestAuthorization).toHaveBeenCalledWith({ toShare: [BODY_MASS] });
});

test.each([
  [library.AuthorizationRequestStatus.shouldRequest, false],
  [library.AuthorizationRequestStatus.unnecessary, true],
])('with request status %d, read access is %s', async (status, hasAccess) => {
  mocks.getRequestStatusForAuthorization.mockResolvedValue(status);
  expect(await adapter.hasAccess('read')).toBe(hasAccess);
});

test('regression 23: the history is queried in kilograms and without a limit', async () => {
  await adapter.readHistory(NOW);
  expect(mocks.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(BODY_MASS, {
    limit: 0,
    unit: 'kg',
  });
});

test('an earliest authorized date marks the history as limited', async () => {
  mocks.getEarliestAuthorizedSampleDates.mockResolvedValue({ [BODY_MASS]: NOW });
  expect((await adapter.readHistory(NOW)).isLimited).toBe(true);
});

test('regression 22: the changes exclude the samples of this app', async () => {
  expect(await adapter.readChanges('anchor')).toEqual({
    records: [{ externalId: 'scale', measuredAt: NOW, weightKg: 88, utcOffsetSeconds: null }],
    deletedIds: ['deleted'],
    cursor: 'next',
  });
});

test('regression 4: a write names its unit and uses the entry id as the sync identifier', async () => {
  mocks.saveQuantitySample.mockResolvedValue(buildSample('own', 'app.andante'));
  await adapter.writeWeights([WEIGHT], 7);
  expect(mocks.saveQuantitySample).toHaveBeenCalledWith(BODY_MASS, 'kg', 85.457, NOW, NOW, {
    HKSyncIdentifier: 'entry',
    HKSyncVersion: 7,
    HKWasUserEntered: true,
  });
});

test('a write that saves nothing rejects', async () => {
  await expect(adapter.writeWeights([WEIGHT], 7)).rejects.toThrow('"entry"');
});

test('a deletion goes by sync identifier', async () => {
  await adapter.deleteWeights(['entry']);
  expect(mocks.deleteObjects).toHaveBeenCalledWith(BODY_MASS, {
    metadata: { withMetadataKey: 'HKSyncIdentifier', value: 'entry' },
  });
});
