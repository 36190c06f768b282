import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAppBuildGradle,
  withDangerousMod,
  withInfoPlist,
  withStringsXml,
} from 'expo/config-plugins';

import { readNativeStrings, type NativeStrings } from './readNativeStrings';

type StringTable = Record<string, string>;
type StringsByLanguage = Record<string, NativeStrings>;

/** Android looks up the resources of these languages by their withdrawn ISO 639 codes. */
const LEGACY_ANDROID_CODES: StringTable = { he: 'iw', id: 'in' };
const WIDGET_CATALOG_PATH = 'targets/widget/Localizable.xcstrings';

function mapValues<Input, Output>(
  record: Record<string, Input>,
  mapValue: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

function getUsageDescriptions(strings: NativeStrings): StringTable {
  return {
    NSCameraUsageDescription: strings.cameraPermission,
    NSFaceIDUsageDescription: strings.faceIdPermission,
    NSHealthShareUsageDescription: strings.healthReadPermission,
    NSHealthUpdateUsageDescription: strings.healthWritePermission,
    NSPhotoLibraryAddUsageDescription: strings.savePhotoPermission,
    NSPhotoLibraryUsageDescription: strings.photosPermission,
  };
}

function getWidgetStrings(strings: NativeStrings): StringTable {
  return { widget_name: strings.widgetName, widget_description: strings.widgetDescription };
}

/** Expo writes each value of `locales` between double quotes, without escaping it. */
function escapeQuotes(table: StringTable): StringTable {
  return mapValues(table, (text) => text.replace(/["\\]/g, '\\$&'));
}

function buildLocales(stringsByLanguage: StringsByLanguage): ExpoConfig['locales'] {
  const locales = mapValues(stringsByLanguage, (strings) => ({
    ios: escapeQuotes(getUsageDescriptions(strings)),
    android: escapeQuotes(getWidgetStrings(strings)),
  }));
  // Keep these last: Expo stops writing iOS files at the first language without iOS strings.
  const legacyLocales = Object.entries(LEGACY_ANDROID_CODES)
    .filter(([code]) => code in locales)
    .map(([code, legacyCode]) => [legacyCode, { android: locales[code].android }]);
  return { ...locales, ...Object.fromEntries(legacyLocales) };
}

/** Returns an Xcode string catalog, since `locales` reaches only the main iOS target. */
function buildWidgetCatalog(stringsByLanguage: StringsByLanguage): object {
  const tables = mapValues(stringsByLanguage, getWidgetStrings);
  const entries = Object.keys(tables.en).map((key) => [
    key,
    {
      extractionState: 'manual',
      localizations: mapValues(tables, (table) => ({
        stringUnit: { state: 'translated', value: table[key] },
      })),
    },
  ]);
  return { sourceLanguage: 'en', version: '1.0', strings: Object.fromEntries(entries) };
}

function withIosStrings(config: ExpoConfig, stringsByLanguage: StringsByLanguage): ExpoConfig {
  const plistConfig = withInfoPlist(config, (mod) => {
    Object.assign(mod.modResults, getUsageDescriptions(stringsByLanguage.en));
    return mod;
  });
  return withDangerousMod(plistConfig, [
    'ios',
    (mod) => {
      const catalogPath = path.join(mod.modRequest.projectRoot, WIDGET_CATALOG_PATH);
      writeFileSync(catalogPath, JSON.stringify(buildWidgetCatalog(stringsByLanguage), null, 2));
      return mod;
    },
  ]);
}

function withAndroidStrings(config: ExpoConfig, englishStrings: NativeStrings): ExpoConfig {
  const stringsConfig = withStringsXml(config, (mod) => {
    const items = Object.entries(getWidgetStrings(englishStrings)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
  // expo-localization packages only the resources of the codes in `supportedLocales`.
  return withAppBuildGradle(stringsConfig, (mod) => {
    const legacyCodes = JSON.stringify(Object.values(LEGACY_ANDROID_CODES));
    const statement = `\nandroid.defaultConfig.resourceConfigurations.addAll(${legacyCodes})\n`;
    if (!mod.modResults.contents.includes(statement)) mod.modResults.contents += statement;
    return mod;
  });
}

/** Fills the permission prompts and the widget gallery's text from the app's catalogs. */
export default function withNativeStrings(config: ExpoConfig): ExpoConfig {
  const stringsByLanguage = readNativeStrings();
  const localizedConfig = { ...config, locales: buildLocales(stringsByLanguage) };
  return withAndroidStrings(
    withIosStrings(localizedConfig, stringsByLanguage),
    stringsByLanguage.en,
  );
}
