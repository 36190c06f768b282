import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface NativeStrings {
  cameraPermission: string;
  photosPermission: string;
  savePhotoPermission: string;
  faceIdPermission: string;
  healthReadPermission: string;
  healthWritePermission: string;
  widgetName: string;
  widgetDescription: string;
}

const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');

/** Returns the `native` section of each catalog, by language code. */
export function readNativeStrings(): Record<string, NativeStrings> {
  return Object.fromEntries(
    readdirSync(LOCALES_DIRECTORY).map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, fileName), 'utf8')).native,
    ]),
  );
}
