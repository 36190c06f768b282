import { File, Paths } from 'expo-file-system';
import * as ExpoImagePicker from 'expo-image-picker';

import { createDeviceImagePicker } from '../createDeviceImagePicker';

const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const library = jest.mocked(ExpoImagePicker);
const imagePicker = createDeviceImagePicker();
const originalFile = new File(Paths.cache, 'original.heic');
const encodedFile = new File(Paths.cache, 'encoded.jpg');
const ENCODED_BYTES = Uint8Array.of(0xff, 0xd8);

function buildResult(
  overrides: Partial<ExpoImagePicker.ImagePickerAsset> = {},
): ExpoImagePicker.ImagePickerResult {
  return {
    canceled: false,
    assets: [{ uri: originalFile.uri, width: 900, height: 1200, ...overrides }],
  };
}

function stubCameraPermission(granted: boolean, canAskAgain: boolean): void {
  const response = { granted, canAskAgain } as ExpoImagePicker.PermissionResponse;
  library.requestCameraPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  originalFile.write('pixels and GPS position');
  encodedFile.write(ENCODED_BYTES);
  library.launchImageLibraryAsync.mockResolvedValue(buildResult());
  mockContext.renderAsync.mockResolvedValue({
    saveAsync: async () => ({ uri: encodedFile.uri }),
    release: jest.fn(),
  });
});

test('returns the re-encoded image and the date of the original', async () => {
  const exif = { DateTimeOriginal: '2026:10:03 08:15:00', GPSLatitude: 48.2 };
  library.launchImageLibraryAsync.mockResolvedValue(buildResult({ exif }));
  expect(await imagePicker.pickImage('library')).toEqual({
    status: 'picked',
    image: { jpegBytes: ENCODED_BYTES, capturedAt: new Date(2026, 9, 3, 8, 15) },
  });
});

test('leaves no copy in the cache', async () => {
  await imagePicker.pickImage('library');
  expect([originalFile.exists, encodedFile.exists]).toEqual([false, false]);
});

test('deletes the copy of an image that cannot be decoded', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('corrupted image'));
  await expect(imagePicker.pickImage('library')).rejects.toThrow('corrupted image');
  expect(originalFile.exists).toBe(false);
});

test.each([
  [3024, 4032, [[{ height: 1920 }]]],
  [4032, 3024, [[{ width: 1920 }]]],
  [900, 1200, []],
])('limits the longer edge of a %d by %d image', async (width, height, expectedCalls) => {
  library.launchImageLibraryAsync.mockResolvedValue(buildResult({ width, height }));
  await imagePicker.pickImage('library');
  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

test('requests no permission for the library', async () => {
  await imagePicker.pickImage('library');
  expect(library.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

test.each([true, false])('reports a refused camera with canAskAgain %s', async (canAskAgain) => {
  stubCameraPermission(false, canAskAgain);
  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied', canAskAgain });
  expect(library.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports an Android phone without a camera app', async () => {
  stubCameraPermission(true, true);
  const code = 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT';
  library.launchCameraAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'unavailable' });
});

test('recovers the result that Android kept', async () => {
  library.getPendingResultAsync.mockResolvedValue(buildResult());
  expect(await imagePicker.recoverPendingImage()).toEqual({
    jpegBytes: ENCODED_BYTES,
    capturedAt: null,
  });
});

test('recovers nothing when no result is pending', async () => {
  library.getPendingResultAsync.mockResolvedValue(null);
  expect(await imagePicker.recoverPendingImage()).toBeNull();
});
