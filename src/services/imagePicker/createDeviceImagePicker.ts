import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

import { parseExifDate } from '@/core/photos/exifDate';

import { hasErrorCode } from '../errorCode';
import { consumeTemporaryFile } from '../temporaryFile';
import type { ImagePicker, ImageSource, PickedImage, PickImageResult } from './imagePicker';

const MAX_EDGE_PX = 1920;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true };

/** The manipulator applies the EXIF orientation and writes only the pixels. */
async function encodeJpeg({ uri, width, height }: ImagePickerAsset): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return consumeTemporaryFile(result.uri);
}

async function readAsset(asset: ImagePickerAsset): Promise<PickedImage> {
  try {
    const jpegBytes = await encodeJpeg(asset);
    return { jpegBytes, capturedAt: parseExifDate(asset.exif?.DateTimeOriginal) };
  } finally {
    // `asset.uri` is the picker's copy in the app's cache, which still holds the metadata.
    new File(asset.uri).delete();
  }
}

async function pickImage(source: ImageSource): Promise<PickImageResult> {
  if (source === 'camera') {
    const { granted, canAskAgain } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied', canAskAgain };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const result = await launchPicker(PICKER_OPTIONS);
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', image: await readAsset(result.assets[0]) };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT')) {
      return { status: 'unavailable' };
    }
    throw error;
  }
}

async function recoverPendingImage(): Promise<PickedImage | null> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(`${result.code}: ${result.message}`);
  return result?.assets ? readAsset(result.assets[0]) : null;
}

export function createDeviceImagePicker(): ImagePicker {
  return { pickImage, recoverPendingImage };
}
