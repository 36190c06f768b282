import { Linking } from 'react-native';
import * as library from 'react-native-health-connect';

import { TEST_NOW } from '@dev/testing/builders';

import { healthConnectAdapter as adapter } from '../healthConnectAdapter';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.andante' } } }));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  deleteRecordsByUuids: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const { getChanges, getGrantedPermissions, getSdkStatus, readRecords } = jest.mocked(library);
const NOW = new Date(TEST_NOW);

type WeightResult = library.RecordResult<'Weight'> & { recordType: 'Weight' };

function buildResult(
  id: string,
  time = '2027-01-09T07:00:00Z',
  dataOrigin = 'com.scale',
): WeightResult {
  return {
    recordType: 'Weight',
    time,
    zoneOffset: { id: '+01:00', totalSeconds: 3600 },
    metadata: { id, dataOrigin },
    weight: {
      inKilograms: 88,
      inPounds: 194,
      inGrams: 88e3,
      inMilligrams: 88e6,
      inMicrograms: 88e9,
      inOunces: 3104,
    },
  };
}

function buildChangesPage(
  overrides: Partial<library.GetChangesResults>,
): library.GetChangesResults {
  return {
    upsertionChanges: [],
    deletionChanges: [],
    nextChangesToken: 'token',
    changesTokenExpired: false,
    hasMore: false,
    ...overrides,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  getChanges.mockResolvedValue(buildChangesPage({}));
});

test.each([
  [1, 'unavailable'],
  [2, 'update_required'],
  [3, 'available'],
])('SDK status %d is %s', async (status, availability) => {
  getSdkStatus.mockResolvedValue(status);
  expect(await adapter.getAvailability()).toBe(availability);
});

test('a read request also asks for the history permission', async () => {
  getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Weight' }]);
  expect(await adapter.requestAccess('read')).toBe(true);
  expect(library.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'Weight' },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
});

test('a granted read does not count as a granted write', async () => {
  getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Weight' }]);
  expect(await adapter.requestAccess('write')).toBe(false);
});

test('regression 23: the history follows page tokens until one is empty', async () => {
  const results = Array.from({ length: 1200 }, (_, index) =>
    buildResult(`id-${index}`, '2025-03-01T07:00:00Z'),
  );
  readRecords
    .mockResolvedValueOnce({ records: results.slice(0, 1000), pageToken: 'page-2' })
    .mockResolvedValueOnce({ records: results.slice(1000), pageToken: '' });
  const history = await adapter.readHistory(NOW);
  expect(readRecords.mock.calls.map(([, options]) => options.pageToken)).toEqual([
    undefined,
    'page-2',
  ]);
  expect(history.records).toHaveLength(1200);
  expect(history.isLimited).toBe(false);
});

test('regression 23: a rejected read of older records falls back to 30 days', async () => {
  readRecords
    .mockRejectedValueOnce(Object.assign(new Error('denied'), { code: 'PERMISSION_ERROR' }))
    .mockResolvedValueOnce({ records: [buildResult('recent')] });
  expect(await adapter.readHistory(NOW)).toMatchObject({
    records: [{ externalId: 'recent' }],
    isLimited: true,
  });
});

test('any other failure of a read rejects', async () => {
  readRecords.mockRejectedValueOnce(Object.assign(new Error('disk'), { code: 'IO_EXCEPTION' }));
  await expect(adapter.readHistory(NOW)).rejects.toThrow('disk');
});

test('regression 22: the records of this app are excluded from a read', async () => {
  readRecords.mockResolvedValue({
    records: [buildResult('own', undefined, 'app.andante'), buildResult('scale')],
  });
  expect((await adapter.readHistory(NOW)).records).toEqual([
    {
      externalId: 'scale',
      measuredAt: new Date('2027-01-09T07:00:00Z'),
      weightKg: 88,
      utcOffsetSeconds: 3600,
    },
  ]);
});

test('a deletion on a later page of changes cancels an earlier upsert', async () => {
  const upsertionChanges = [{ record: buildResult('kept') }, { record: buildResult('deleted') }];
  getChanges
    .mockResolvedValueOnce(buildChangesPage({ upsertionChanges, hasMore: true }))
    .mockResolvedValueOnce(
      buildChangesPage({ deletionChanges: [{ recordId: 'deleted' }], nextChangesToken: 'last' }),
    );
  expect(await adapter.readChanges('first')).toMatchObject({
    records: [{ externalId: 'kept' }],
    deletedIds: ['deleted'],
    cursor: 'last',
  });
});

test('an expired token gives null', async () => {
  getChanges.mockResolvedValue(buildChangesPage({ changesTokenExpired: true }));
  expect(await adapter.readChanges('old')).toBeNull();
});

test('regression 4: a write names its unit and uses the entry id as the client record id', async () => {
  await adapter.writeWeights([{ id: 'entry', date: TEST_NOW, weightKg: 85.457 }], 7);
  expect(library.insertRecords).toHaveBeenCalledWith([
    {
      recordType: 'Weight',
      time: TEST_NOW,
      weight: { unit: 'kilograms', value: 85.457 },
      metadata: { clientRecordId: 'entry', clientRecordVersion: 7, recordingMethod: 3 },
    },
  ]);
});

test('a deletion goes by client record id', async () => {
  await adapter.deleteWeights(['entry']);
  expect(library.deleteRecordsByUuids).toHaveBeenCalledWith('Weight', [], ['entry']);
});

test('the settings of an outdated Health Connect are its store page', async () => {
  getSdkStatus.mockResolvedValue(2);
  await adapter.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('market://details'));
});
