import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { buildArchive, buildBackup, buildPhotoRecord } from '@dev/testing/backupBuilders';
import { buildDose, buildMeal, buildMedication, buildWeight } from '@dev/testing/builders';

import { BackupError } from '../backupError';
import { BACKUP_LIMITS } from '../backupLimits';
import { readBackupArchive, type BackupArchive } from '../readBackupArchive';
import { readZipEntry } from '../zipReader';

const PHOTO_BYTES = Uint8Array.from([1, 2, 3, 4, 5, 6, 7, 8]);
const BACKUP = buildBackup({ weights: [buildWeight()], photos: [buildPhotoRecord('a')] });
const ARCHIVE = buildArchive(BACKUP, { 'photos/a.jpg': [PHOTO_BYTES, { level: 0 }] });

function readBytes(bytes: Uint8Array): Promise<BackupArchive> {
  return readBackupArchive({
    byteCount: bytes.length,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
  });
}

async function expectRefusal(bytes: Uint8Array, reason: string): Promise<void> {
  await expect(readBytes(bytes)).rejects.toMatchObject({ name: 'BackupError', reason });
}

/** Overwrites the expanded size that the central directory declares for each matching entry. */
function setDeclaredSize(archive: Uint8Array, namePrefix: string, byteCount: number): Uint8Array {
  const buffer = Buffer.from(archive);
  const signature = Buffer.from('PK\x01\x02');
  for (let at = buffer.indexOf(signature); at >= 0; at = buffer.indexOf(signature, at + 1)) {
    const name = buffer.toString('utf8', at + 46, at + 46 + namePrefix.length);
    if (name === namePrefix) buffer.writeUInt32LE(byteCount, at + 24);
  }
  return new Uint8Array(buffer);
}

describe('a valid archive', () => {
  it('yields its records', async () => {
    expect((await readBytes(ARCHIVE)).backup).toEqual(BACKUP);
  });

  it('may have a directory entry and compressed photos, as other tools write them', async () => {
    const archive = await readBytes(buildArchive(BACKUP, { photos: { 'a.jpg': PHOTO_BYTES } }));
    expect(await readZipEntry(archive.source, archive.photoEntries[0].entry)).toEqual(PHOTO_BYTES);
  });

  it('may hold entries dated in the future', async () => {
    const backup = buildBackup({ weights: [buildWeight({ localDate: '2099-01-01' })] });
    expect((await readBytes(buildArchive(backup))).backup).toEqual(backup);
  });
});

describe('a file that is not a backup', () => {
  it.each([
    ['an empty file', new Uint8Array()],
    ['a text file', strToU8('Date,Weight\n2026-02-02,100')],
    ['another ZIP', zipSync({ 'notes.txt': strToU8('text') })],
    ['a backup.json of another app', buildArchive({ version: 3 })],
  ])('refuses %s', (_, bytes) => expectRefusal(bytes, 'not_backup'));
});

describe('a damaged archive', () => {
  it('is refused wherever it is truncated', async () => {
    for (let length = 30; length < ARCHIVE.length; length++) {
      await expectRefusal(ARCHIVE.slice(0, length), 'damaged');
    }
  });

  it('is refused when backup.json is not JSON', () =>
    expectRefusal(zipSync({ 'backup.json': strToU8('{"schemaVersion":1,') }), 'damaged'));

  it('never yields altered data after one byte changes', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(ARCHIVE.length - 1),
        fc.integer({ min: 1, max: 255 }),
        async (index, mask) => {
          const bytes = ARCHIVE.slice();
          bytes[index] ^= mask;
          const result = await readBytes(bytes)
            .then(async ({ backup, source, photoEntries }) => ({
              backup,
              photo: await readZipEntry(source, photoEntries[0].entry),
            }))
            .catch((error: unknown) => error);
          if (result instanceof BackupError) return;
          expect(result).toEqual({ backup: BACKUP, photo: PHOTO_BYTES });
        },
      ),
      { numRuns: 500 },
    ));
});

describe('invalid contents', () => {
  it('refuses a newer schemaVersion before anything that it may have added', () =>
    expectRefusal(
      buildArchive({ schemaVersion: 2 }, { 'videos/a.mp4': PHOTO_BYTES }),
      'newer_version',
    ));

  it.each([
    ['a value out of range', { weights: [buildWeight({ weightKg: 900 })] }],
    ['a repeated id', { weights: [buildWeight({ id: 'a' }), buildWeight({ id: 'a' })] }],
    [
      'a repeated externalId',
      { weights: ['a', 'b'].map((id) => buildWeight({ id, externalId: 'x' })) },
    ],
    ['two current medications', { medications: [buildMedication(), buildMedication({ id: 'b' })] }],
    [
      'a photo path outside photos/',
      { photos: [{ ...buildPhotoRecord('a'), filePath: '../a.jpg' }] },
    ],
  ])('refuses %s', (_, overrides) =>
    expectRefusal(buildArchive(buildBackup(overrides)), 'invalid_record'),
  );

  it.each([
    ['medication', { doses: [buildDose({ medicationId: 'missing' })] }],
    ['food', { meals: [buildMeal({ foodId: 'missing' })] }],
    ['insight', { entitlement: { freeScansUsed: 0, firstInsightId: 'missing' } }],
  ])('refuses a reference to a missing %s', (_, overrides) =>
    expectRefusal(buildArchive(buildBackup(overrides)), 'dangling_reference'),
  );

  it('refuses a photo record without its file', () =>
    expectRefusal(buildArchive(BACKUP), 'missing_photo'));

  it.each(['../a.jpg', '/photos/a.jpg', 'photos/../a.jpg', 'photos\\a.jpg', 'SQLite/andante.db'])(
    'refuses the entry %s',
    (name) =>
      expectRefusal(buildArchive(buildBackup(), { [name]: PHOTO_BYTES }), 'unexpected_entry'),
  );
});

describe('limits', () => {
  it('refuses an oversized file without reading it', async () => {
    const readRange = jest.fn();
    const byteCount = BACKUP_LIMITS.archiveByteCount + 1;
    await expect(readBackupArchive({ byteCount, readRange })).rejects.toMatchObject({
      reason: 'too_large',
    });
    expect(readRange).not.toHaveBeenCalled();
  });

  it.each([
    ['backup.json', BACKUP_LIMITS.jsonByteCount + 1],
    ['photos/a.jpg', BACKUP_LIMITS.photoByteCount + 1],
  ])('refuses an entry %s that expands to %d bytes', (name, byteCount) =>
    expectRefusal(setDeclaredSize(ARCHIVE, name, byteCount), 'too_large'),
  );

  it('refuses entries that together expand past the limit', () => {
    const names = Array.from({ length: 50 }, (_, index) => `photos/${index}.jpg`);
    const archive = buildArchive(
      buildBackup(),
      Object.fromEntries(names.map((name) => [name, PHOTO_BYTES])),
    );
    return expectRefusal(
      setDeclaredSize(archive, 'photos/', BACKUP_LIMITS.photoByteCount),
      'too_large',
    );
  });

  it('refuses an entry that expands past its declared size', () => {
    const archive = zipSync({ 'backup.json': new Uint8Array(1_000_000) });
    return expectRefusal(setDeclaredSize(archive, 'backup.json', 100), 'damaged');
  });

  it('refuses too many records', () => {
    const water = new Array(BACKUP_LIMITS.recordCount + 1).fill(0);
    return expectRefusal(buildArchive({ ...buildBackup(), water }), 'too_large');
  });

  it('refuses too many photos', () => {
    const photos = Array.from({ length: BACKUP_LIMITS.photoCount + 1 }, (_, index) =>
      buildPhotoRecord(`${index}`),
    );
    return expectRefusal(buildArchive(buildBackup({ photos })), 'too_large');
  });
});
