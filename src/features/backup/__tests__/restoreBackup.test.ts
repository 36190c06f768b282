import fc from 'fast-check';
import { unzipSync } from 'fflate';

import type { Backup, BackupData } from '@/core/backup/backupSchema';
import { getBackupData, replaceAllRecords } from '@/db/repositories/backupRepository';
import { getEntitlement, updateEntitlement } from '@/db/repositories/entitlementRepository';
import { getProfile } from '@/db/repositories/profileRepository';
import { healthExports, profiles } from '@/db/schema';
import {
  getPhotoLocation,
  getTemporaryLocation,
  PICKED_LOCATION,
} from '@/services/files/fileLocations';
import type { Files } from '@/services/files/files';
import { createFakeFiles } from '@dev/fakes/createFakeFiles';
import { openNodeDatabase } from '@dev/node/openNodeDatabase';
import { backupArbitrary } from '@dev/testing/backupArbitrary';
import { buildArchive, buildBackup, buildPhotoRecord } from '@dev/testing/backupBuilders';
import {
  buildDose,
  buildProfile,
  buildWater,
  buildWeight,
  createTestId,
  TEST_NOW,
} from '@dev/testing/builders';

import { deleteUnusedFiles } from '../deleteUnusedFiles';
import { openBackup, restoreBackup, type RestoreServices } from '../restoreBackup';
import { writeBackup } from '../writeBackup';

interface Phone extends RestoreServices {
  store: Map<string, Uint8Array>;
  /** Runs before each SQL statement and file operation. */
  onOperation: jest.Mock<void, [string]>;
}

interface Snapshot {
  data: BackupData;
  photoFiles: Record<string, number[]>;
}

const EXPORT_LOCATION = getTemporaryLocation('backup.zip');
const OLD_BACKUP = buildBackup({
  weights: [buildWeight({ weightKg: 101 })],
  photos: [buildPhotoRecord('old'), buildPhotoRecord('shared')],
});
const NEW_BACKUP = buildBackup({
  doses: [buildDose()],
  weights: [buildWeight(), buildWeight(), buildWeight()],
  photos: [buildPhotoRecord('new'), buildPhotoRecord('shared')],
});
const NEW_ARCHIVE = buildArchive(NEW_BACKUP, {
  'photos/new.jpg': [Uint8Array.of(7, 7, 7, 7), { level: 0 }],
  'photos/shared.jpg': Uint8Array.of(8),
});

async function createPhone(
  backup?: Backup,
  photoBytes = [Uint8Array.of(1), Uint8Array.of(2)] as Uint8Array[],
): Promise<Phone> {
  const onOperation = jest.fn<void, [string]>();
  const store = new Map<string, Uint8Array>();
  const files = new Proxy<Files>(createFakeFiles({ store }), {
    get(target, methodName: keyof Files) {
      onOperation(methodName);
      return target[methodName];
    },
  });
  const database = await openNodeDatabase({ onStatement: onOperation });
  if (backup) await replaceAllRecords(database, backup);
  backup?.photos.forEach(({ filePath }, index) =>
    store.set(`document/${filePath}`, photoBytes[index]),
  );
  return { database, files, store, onOperation, createId: createTestId };
}

async function takeSnapshot({ database, store }: Phone): Promise<Snapshot> {
  const photoFiles = [...store].filter(([key]) => key.startsWith('document/'));
  return {
    data: await getBackupData(database),
    photoFiles: Object.fromEntries(photoFiles.map(([key, bytes]) => [key, [...bytes]])),
  };
}

async function exportBytes(phone: Phone): Promise<Uint8Array> {
  await writeBackup(phone, EXPORT_LOCATION, new Date(TEST_NOW));
  return phone.files.readBytes(EXPORT_LOCATION);
}

async function restoreBytes(phone: Phone, bytes: Uint8Array): Promise<void> {
  phone.store.set(`cache/${PICKED_LOCATION.path}`, bytes);
  await restoreBackup(phone, await openBackup(phone.files, PICKED_LOCATION));
}

/** Returns the operations of a successful restore over `OLD_BACKUP`, and the index of its commit. */
async function recordRestore(): Promise<{ operationCount: number; commitIndex: number }> {
  const phone = await createPhone(OLD_BACKUP);
  phone.onOperation.mockClear();
  await restoreBytes(phone, NEW_ARCHIVE);
  const operations = phone.onOperation.mock.calls.map(([operation]) => operation);
  return { operationCount: operations.length, commitIndex: operations.indexOf('commit') };
}

/** Makes the operations at the selected indexes fail. A rollback always succeeds, as in SQLite. */
function injectFailure(phone: Phone, isFailing: (operationIndex: number) => boolean): void {
  let operationIndex = 0;
  phone.onOperation.mockImplementation((operation) => {
    if (isFailing(operationIndex++) && operation !== 'rollback')
      throw new Error('injected failure');
  });
}

describe('export, then restore', () => {
  it('returns every record and photo unchanged', () =>
    fc.assert(
      fc.asyncProperty(backupArbitrary, async ({ backup, photoBytes }) => {
        const oldPhone = await createPhone(backup, photoBytes);
        const newPhone = await createPhone(OLD_BACKUP);
        await restoreBytes(newPhone, await exportBytes(oldPhone));
        const snapshot = await takeSnapshot(newPhone);
        expect(backup).toMatchObject(snapshot.data);
        expect(snapshot).toEqual(await takeSnapshot(oldPhone));
      }),
      { numRuns: 40 },
    ));

  it('changes nothing on the phone that made the backup', async () => {
    const phone = await createPhone(OLD_BACKUP);
    const expected = await takeSnapshot(phone);
    await restoreBytes(phone, await exportBytes(phone));
    expect(await takeSnapshot(phone)).toEqual(expected);
  });

  it('keeps the order of a log that spans several batches', async () => {
    const water = Array.from({ length: 1234 }, (_, index) => buildWater({ ml: index + 1 }));
    const phone = await createPhone();
    await restoreBytes(phone, await exportBytes(await createPhone(buildBackup({ water }))));
    expect((await getBackupData(phone.database)).water).toEqual(water);
  });

  it('keeps a large photo that contains ZIP signatures', async () => {
    const bytes = new Uint8Array(Buffer.from('PK\x07\x08PK\x03\x04PK\x05\x06'.repeat(50_000)));
    const backup = buildBackup({ photos: [buildPhotoRecord('a')] });
    const phone = await createPhone();
    await restoreBytes(phone, await exportBytes(await createPhone(backup, [bytes])));
    const restoredBytes = await phone.files.readBytes(getPhotoLocation('photos/a.jpg'));
    expect(Buffer.compare(restoredBytes, bytes)).toBe(0);
  });
});

describe('export', () => {
  it('writes a ZIP that another reader opens', async () => {
    const entries = unzipSync(await exportBytes(await createPhone(OLD_BACKUP)));
    expect(Object.keys(entries)).toEqual(['backup.json', 'photos/old.jpg', 'photos/shared.jpg']);
  });

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();
    await writeBackup(
      await createPhone(OLD_BACKUP),
      EXPORT_LOCATION,
      new Date(TEST_NOW),
      onProgress,
    );
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('leaves out a photo whose file is gone, so that the backup still restores', async () => {
    const phone = await createPhone(OLD_BACKUP);
    phone.store.delete('document/photos/old.jpg');
    const result = await writeBackup(phone, EXPORT_LOCATION, new Date(TEST_NOW));
    const { backup } = await openBackup(phone.files, EXPORT_LOCATION);
    expect([result.missingPhotoCount, backup.photos.length]).toEqual([1, 1]);
  });

  it('leaves no partial file after a failure', async () => {
    const phone = await createPhone(OLD_BACKUP);
    phone.onOperation.mockImplementation((operation) => {
      if (operation === 'readBytes') throw new Error('injected failure');
    });
    await expect(exportBytes(phone)).rejects.toThrow('injected failure');
    expect(await phone.files.getSize(EXPORT_LOCATION)).toBeNull();
  });
});

describe('restore', () => {
  it('reports progress while it inserts records', async () => {
    const phone = await createPhone();
    const water = Array.from({ length: 999 }, () => buildWater());
    await phone.files.writeBytes(PICKED_LOCATION, buildArchive(buildBackup({ water })));
    const onProgress = jest.fn();
    await restoreBackup(phone, await openBackup(phone.files, PICKED_LOCATION), onProgress);
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('gives a new name to a photo whose name holds other bytes', async () => {
    const phone = await createPhone(OLD_BACKUP);
    await restoreBytes(phone, NEW_ARCHIVE);
    const { data, photoFiles } = await takeSnapshot(phone);
    expect(photoFiles).toEqual({
      'document/photos/new.jpg': [7, 7, 7, 7],
      [`document/${data.photos[1].filePath}`]: [8],
    });
  });

  it('never grants Pro or lowers the scan count', async () => {
    const phone = await createPhone();
    await updateEntitlement(phone.database, { freeScansUsed: 4 });
    const entitlement = { isPro: true, freeScansUsed: 1, firstInsightId: null };
    await restoreBytes(phone, buildArchive({ ...buildBackup(), entitlement }));
    expect(await getEntitlement(phone.database)).toMatchObject({ isPro: false, freeScansUsed: 4 });
  });

  it.each([true, false])('keeps the lock and health settings at %s', async (isOn) => {
    const toSettings = (value: boolean): object => ({
      lockEnabled: value,
      healthSyncIn: value,
      healthSyncOut: value,
    });
    const phone = await createPhone(buildBackup());
    await phone.database.update(profiles).set(toSettings(isOn));
    await restoreBytes(
      phone,
      buildArchive(buildBackup({ profile: buildProfile(toSettings(!isOn)) })),
    );
    expect(await getProfile(phone.database)).toMatchObject(toSettings(isOn));
  });

  it('forgets what was written to the health store, so that sync deletes nothing there', async () => {
    const phone = await createPhone(OLD_BACKUP);
    await phone.database
      .insert(healthExports)
      .values({ weightId: 'a', date: TEST_NOW, weightKg: 90 });
    await restoreBytes(phone, NEW_ARCHIVE);
    expect(await phone.database.$count(healthExports)).toBe(0);
  });

  it('refuses a damaged photo and changes nothing', async () => {
    const phone = await createPhone(OLD_BACKUP);
    const expected = await takeSnapshot(phone);
    const bytes = NEW_ARCHIVE.slice();
    bytes[Buffer.from(bytes).indexOf(Buffer.of(7, 7, 7, 7))] = 0;
    await expect(restoreBytes(phone, bytes)).rejects.toMatchObject({ reason: 'damaged' });
    expect(await takeSnapshot(phone)).toEqual(expected);
  });
});

describe('an interrupted restore', () => {
  it('regression 18: a failure at any step up to the commit leaves the old data whole', async () => {
    const { commitIndex } = await recordRestore();
    expect(commitIndex).toBeGreaterThan(20);
    for (let failingIndex = 0; failingIndex <= commitIndex; failingIndex++) {
      const phone = await createPhone(OLD_BACKUP);
      const expected = await takeSnapshot(phone);
      injectFailure(phone, (index) => index === failingIndex);
      await expect(restoreBytes(phone, NEW_ARCHIVE)).rejects.toThrow();
      expect(await takeSnapshot(phone)).toEqual(expected);
    }
  });

  it('leaves all the old data or all the new data when the process ends at any step', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { operationCount, commitIndex } = await recordRestore();
    for (let lastIndex = 0; lastIndex < operationCount; lastIndex++) {
      const phone = await createPhone(OLD_BACKUP);
      injectFailure(phone, (index) => index > lastIndex);
      await Promise.allSettled([restoreBytes(phone, NEW_ARCHIVE)]);
      phone.onOperation.mockReset();
      await deleteUnusedFiles(phone);

      const { data, photoFiles } = await takeSnapshot(phone);
      const isCommitted = lastIndex >= commitIndex;
      expect(data.weights).toEqual((isCommitted ? NEW_BACKUP : OLD_BACKUP).weights);
      expect(data.photos.map(({ filePath }) => photoFiles[`document/${filePath}`])).toEqual(
        isCommitted ? [[7, 7, 7, 7], [8]] : [[1], [2]],
      );
      expect(phone.store.size).toBe(2);
    }
    warn.mockRestore();
  });
});
