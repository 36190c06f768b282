import { screen } from 'expo-router/testing-library';

import { getLogCounts } from '@/db/repositories/backupRepository';
import { getEntitlement, updateEntitlement } from '@/db/repositories/entitlementRepository';
import { getProfile } from '@/db/repositories/profileRepository';
import { photos, water, weights } from '@/db/schema';
import { getSyncState, updateSyncState } from '@/features/health/syncState';
import { getPhotoLocation, getTemporaryLocation } from '@/services/files/fileLocations';
import { readPreferences, writePreferences } from '@/services/storage/preferenceStorage';
import { buildArchive, buildBackup, buildPhotoRecord } from '@dev/testing/backupBuilders';
import { buildDose, buildWater, buildWeight, TEST_NOW } from '@dev/testing/builders';
import type { TestServices } from '@dev/testing/createTestServices';
import { pressButton, renderApp } from '@dev/testing/renderApp';

const PHOTO = buildPhotoRecord('a');
const ARCHIVE = buildArchive(buildBackup({ doses: [buildDose(), buildDose()] }));

async function seedLog({ database, files }: TestServices): Promise<void> {
  await database.insert(weights).values(buildWeight());
  await database.insert(photos).values(PHOTO);
  await files.writeBytes(getPhotoLocation(PHOTO.filePath), Uint8Array.of(1));
}

function renderDataScreen(modes?: Record<string, string>): Promise<TestServices> {
  return renderApp({ url: '/data', modes, seed: (_, services) => seedLog(services) });
}

async function pickBackup({ documentPicker }: TestServices, bytes: Uint8Array): Promise<void> {
  documentPicker.enqueueFile({ name: 'backup.zip', bytes });
  await pressButton('Restore from a backup');
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

describe('export', () => {
  test('shares one backup for a double tap, and records when', async () => {
    const { sharing, keyValueStorage } = await renderDataScreen();
    await pressButton('Export a backup', { tapCount: 2 });
    expect(sharing.sharedFiles).toMatchObject([{ name: 'andante-backup-2027-01-10.zip' }]);
    expect((await readPreferences(keyValueStorage)).lastBackupAt).toMatch(/^2027-01-10T14:30/);
  });

  test('a failure shows a message and records no backup', async () => {
    await renderDataScreen({ sharing: 'failing' });
    await pressButton('Export a backup');
    expect(screen.getByText(/^The file couldn’t be made/)).toBeOnTheScreen();
    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });

  test('a log is shared as CSV', async () => {
    const { sharing } = await renderDataScreen();
    await pressButton('Weight');
    expect(sharing.sharedFiles).toMatchObject([{ name: 'andante-weights-2027-01-10.csv' }]);
  });
});

describe('restore', () => {
  test('regression 19: restores before onboarding and shows the counts', async () => {
    const services = await renderApp({ sample: 'empty' });
    await pickBackup(services, ARCHIVE);
    await pressButton('Restore');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent('Doses2');
    expect(screen).toHavePathname('/');
  });

  test('regression 19: a picked file that cannot be read shows an error', async () => {
    await pickBackup(await renderDataScreen({ documentPicker: 'unreadable' }), ARCHIVE);
    expect(screen.getByText(/^The file couldn’t be read/)).toBeOnTheScreen();
  });

  test("regression 20: the confirmation shows both counts and the backup's date", async () => {
    const services = await renderApp({
      url: '/data',
      seed: (database) =>
        database.insert(water).values(Array.from({ length: 300 }, () => buildWater())),
    });
    await pickBackup(services, buildArchive(buildBackup()));
    expect(screen.getByLabelText('Water: 300 on this phone, 0 in the backup')).toBeOnTheScreen();
    expect(screen.getByText(/^Made on Jan 3, 2027/)).toBeOnTheScreen();
    expect((await getLogCounts(services.database)).water).toBe(300);
  });

  test('a damaged file is refused with its reason', async () => {
    await pickBackup(await renderDataScreen(), ARCHIVE.slice(0, -10));
    expect(screen.getByText(/^This file is damaged/)).toBeOnTheScreen();
  });

  test('regression 18: a failed write shows an error and keeps the log', async () => {
    const services = await renderDataScreen();
    await pickBackup(services, ARCHIVE);
    services.setDiskFull(true);
    await pressButton('Replace my data');
    expect(screen.getByText(/^The backup couldn’t be saved/)).toBeOnTheScreen();
    expect(await getLogCounts(services.database)).toMatchObject({
      doses: 0,
      weights: 1,
      photos: 1,
    });
  });
});

describe('delete all data', () => {
  test('changes nothing when cancelled', async () => {
    const { database } = await renderDataScreen();
    await pressButton('Delete all data');
    await pressButton('Cancel');
    expect(await getProfile(database)).not.toBeNull();
  });

  test('forgets the health sync history', async () => {
    const { keyValueStorage } = await renderDataScreen();
    await updateSyncState(keyValueStorage, { cursor: '1', lastSyncAt: TEST_NOW });
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    expect(await getSyncState(keyValueStorage)).toMatchObject({ cursor: null, lastSyncAt: null });
  });

  test('deletes the photos even if the write-ahead log cannot be truncated', async () => {
    const { database, files } = await renderDataScreen();
    jest.spyOn(database, 'run').mockImplementation(() => {
      throw new Error('SQLITE_FULL');
    });
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    expect(await files.getSize(getPhotoLocation(PHOTO.filePath))).toBeNull();
  });

  test('leaves only Pro and the scan count', async () => {
    const exportLocation = getTemporaryLocation('andante-backup-2027-01-10.zip');
    const { database, files, keyValueStorage, notifications, secureStorage } = await renderApp({
      url: '/data',
      profile: { lockEnabled: true },
      modes: { billing: 'unreachable' },
      async seed(database, services) {
        await seedLog(services);
        await updateEntitlement(database, { isPro: true, freeScansUsed: 3, checkedAt: TEST_NOW });
        await writePreferences(services.keyValueStorage, { theme: 'dark' });
      },
    });
    await pressButton('Export a backup');
    await notifications.schedule({
      id: 'a',
      kind: 'dose',
      date: new Date('2027-02-01'),
      title: '',
      body: '',
    });
    expect(await secureStorage.getItem('lockEnabled')).toBe('true');
    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(screen).toHavePathname('/onboarding');
    expect(await getEntitlement(database)).toMatchObject({ isPro: true, freeScansUsed: 3 });
    expect(await files.getSize(getPhotoLocation(PHOTO.filePath))).toBeNull();
    expect(await files.getSize(exportLocation)).toBeNull();
    expect(await readPreferences(keyValueStorage)).toMatchObject({
      theme: 'system',
      lastBackupAt: null,
    });
    expect(await secureStorage.getItem('lockEnabled')).toBeNull();
    expect(await notifications.listScheduledIds()).toEqual([]);
  });
});

test('a launch deletes temporary files and unused photos, and keeps the others', async () => {
  const locations = [getTemporaryLocation('old.zip'), getPhotoLocation('photos/unused.jpg')];
  const { files } = await renderApp({
    url: '/data',
    async seed(_, services) {
      await seedLog(services);
      for (const location of locations) await services.files.writeBytes(location, Uint8Array.of(1));
    },
  });
  const sizes = [...locations, getPhotoLocation(PHOTO.filePath)].map(files.getSize);
  expect(await Promise.all(sizes)).toEqual([null, null, 1]);
});
