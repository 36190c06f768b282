import { createDeviceFiles } from '../createDeviceFiles';
import { getChildLocation } from '../fileLocations';
import type { FileLocation } from '../files';

// These tests run against the in-memory native module that expo-file-system ships for Jest.
jest.unmock('expo-file-system');

const files = createDeviceFiles();
const DIRECTORY: FileLocation = { root: 'document', path: 'outer/inner' };
const FILE = getChildLocation(DIRECTORY, 'a.bin');

beforeEach(async () => {
  await files.deleteDirectory(DIRECTORY);
  await files.writeBytes(FILE, Uint8Array.of(1, 2, 3));
});

it('resolves a location under its root', () => {
  expect(files.getUri(FILE)).toBe('file:///mock/document/outer/inner/a.bin');
});

it('replaces a file', async () => {
  await files.writeBytes(FILE, Uint8Array.of(9));
  expect([...(await files.readBytes(FILE))]).toEqual([9]);
});

it('appends to a file', async () => {
  await files.appendBytes(FILE, Uint8Array.of(4));
  expect([...(await files.readBytes(FILE))]).toEqual([1, 2, 3, 4]);
});

it('reads a range that ends past the file', async () => {
  expect([...(await files.readRange(FILE, 1, 10))]).toEqual([2, 3]);
});

it('lists files and not directories', async () => {
  await files.writeBytes(getChildLocation(DIRECTORY, 'nested/b.bin'), Uint8Array.of(1));
  expect(await files.listFileNames(DIRECTORY)).toEqual(['a.bin']);
});

it('has no size for a deleted file, and deletes it again without an error', async () => {
  expect(await files.getSize(FILE)).toBe(3);
  await files.deleteFile(FILE);
  await files.deleteFile(FILE);
  expect(await files.getSize(FILE)).toBeNull();
});

it('lists nothing in a deleted directory', async () => {
  await files.deleteDirectory(DIRECTORY);
  expect(await files.listFileNames(DIRECTORY)).toEqual([]);
});
