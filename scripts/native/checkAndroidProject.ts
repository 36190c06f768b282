import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { queryAutolinking } from './expoCommands';
import { readNativeStrings } from '../../plugins/readNativeStrings';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

/** docs/release.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_WEIGHT',
  'health.WRITE_WEIGHT',
].map((name) => `android.permission.${name}`);

const RATIONALE_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];

/** Returns the manifest paths of the autolinked packages. Maven dependencies are not included. */
function listLibraryManifestPaths(projectDirectory: string): string[] {
  const { modules } = queryAutolinking<{ modules: { projects: { sourceDir: string }[] }[] }>(
    projectDirectory,
    'resolve',
    'android',
  );
  const { dependencies } = queryAutolinking<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>(projectDirectory, 'react-native-config', 'android');
  return [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

async function checkPermissions(manifestPaths: string[]): Promise<void> {
  const manifests = await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  const declarations = (manifests as Manifest[]).flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

function checkBackupIsOff(manifest: Manifest, resourceDirectory: string): void {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal($['android:allowBackup'], 'false');
  assert.equal($['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = readFileSync(path.join(resourceDirectory, 'xml/data_extraction_rules.xml'), 'utf8');
  assert.match(rules, /<cloud-backup>\s*<exclude domain="root"/);
  assert.match(rules, /<device-transfer>\s*<exclude domain="root"/);
  assert.doesNotMatch(rules, /<include/);
}

function checkGoogleServicesAreOff(manifest: Manifest): void {
  assert.equal(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      manifest,
      'firebase_messaging_auto_init_enabled',
    ),
    'false',
  );
  const { service = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const discovery = service.find(({ $ }) => $['android:name'].endsWith('BackendDiscovery'));
  assert.equal(discovery?.$['tools:node'], 'remove', 'the metrics upload service is not removed');
}

/** A second handler would make Android show a chooser or open the wrong screen. */
function checkHealthRationale(manifestPaths: string[]): void {
  for (const action of RATIONALE_ACTIONS) {
    const handlerPaths = manifestPaths.filter((manifestPath) =>
      readFileSync(manifestPath, 'utf8').includes(`"${action}"`),
    );
    assert.equal(handlerPaths.length, 1, `${handlerPaths.length} manifests handle ${action}`);
    assert.match(handlerPaths[0], /health-rationale/);
  }
}

/** With the `supportsRTL` option, expo-localization overrides the app's direction on each start. */
function checkLayoutDirection(manifest: Manifest, resourceDirectory: string): void {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal($['android:supportsRtl'], 'true');
  const strings = readFileSync(path.join(resourceDirectory, 'values/strings.xml'), 'utf8');
  assert.doesNotMatch(strings, /ExpoLocalization_\w+RTL/);
}

function checkWidget(manifest: Manifest, resourceDirectory: string): void {
  const { receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.deepEqual(
    receiver.map(({ $ }) => $['android:name']),
    ['.widget.Today'],
  );
  const readResource = (name: string): string =>
    readFileSync(path.join(resourceDirectory, name), 'utf8');
  assert.match(readResource('xml/widgetprovider_today.xml'), /updatePeriodMillis="1800000"/);
  for (const language of Object.keys(readNativeStrings())) {
    assert.match(readResource(`values-b+${language}/strings.xml`), /name="widget_description"/);
  }
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const resourceDirectory = path.join(mainDirectory, 'res');
  const appManifestPath = path.join(mainDirectory, 'AndroidManifest.xml');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(appManifestPath);
  const manifestPaths = [appManifestPath, ...listLibraryManifestPaths(projectDirectory)];

  await checkPermissions(manifestPaths);
  checkBackupIsOff(manifest, resourceDirectory);
  checkGoogleServicesAreOff(manifest);
  checkHealthRationale(manifestPaths);
  checkLayoutDirection(manifest, resourceDirectory);
  checkWidget(manifest, resourceDirectory);
}
