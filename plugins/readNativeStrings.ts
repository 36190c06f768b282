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

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, relativePath), 'utf8'));
}

/** Returns the `native` section of each catalog, by language code. */
export function readNativeStrings(): Record<string, NativeStrings> {
  return Object.fromEntries(
    readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
      .filter((entry) => entry.isDirectory() || entry.name.endsWith('.json'))
      .map((entry) => [
        path.basename(entry.name, '.json'),
        entry.isDirectory()
          ? readJson<NativeStrings>(`${entry.name}/native.json`)
          : readJson<{ native: NativeStrings }>(entry.name).native,
      ]),
  );
}
