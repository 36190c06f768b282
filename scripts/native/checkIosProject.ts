import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { queryAutolinking } from './expoCommands';
import { readNativeStrings } from '../../plugins/readNativeStrings';

const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': ['group.app.andante'] };

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-client adds this key, and its build phase removes it from a release build. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function readText(projectDirectory: string, relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readPlist(projectDirectory: string, relativePath: string): Record<string, unknown> {
  return { ...plist.parse(readText(projectDirectory, relativePath)) };
}

function checkInfoPlist(projectDirectory: string): void {
  const info = readPlist(projectDirectory, 'ios/Andante/Info.plist');
  const usageKeys = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  assert.equal(info.NSHealthShareUsageDescription, readNativeStrings().en.healthReadPermission);
  assert.equal(info.UIBackgroundModes, undefined);
  assert.notEqual(info.UIFileSharingEnabled, true);
}

function checkTranslations(projectDirectory: string): void {
  const widgetCatalog = JSON.parse(
    readText(projectDirectory, 'targets/widget/Localizable.xcstrings'),
  );
  for (const [language, strings] of Object.entries(readNativeStrings())) {
    const tablePath = `ios/Andante/Supporting/${language}.lproj/InfoPlist.strings`;
    const tableKeys = readText(projectDirectory, tablePath).match(/^\w+(?= = ")/gm);
    assert.deepEqual(tableKeys, EXPECTED_USAGE_KEYS);
    assert.equal(
      widgetCatalog.strings.widget_description.localizations[language].stringUnit.value,
      strings.widgetDescription,
    );
  }
}

/** The exact comparison also rules out the push and iCloud entitlements. */
function checkEntitlements(projectDirectory: string): void {
  assert.deepEqual(readPlist(projectDirectory, 'ios/Andante/Andante.entitlements'), {
    ...APP_GROUP_ENTITLEMENT,
    'com.apple.developer.healthkit': true,
  });
}

function checkWidget(projectDirectory: string): void {
  assert.deepEqual(
    readPlist(projectDirectory, 'ios/.targets/AndanteWidget/generated.entitlements'),
    APP_GROUP_ENTITLEMENT,
  );
  const project = readText(projectDirectory, 'ios/Andante.xcodeproj/project.pbxproj');
  assert.ok(project.includes('AndanteWidget.appex in Embed'), 'the app does not embed the widget');
}

function checkBackupExclusion(projectDirectory: string): void {
  const { modules } = queryAutolinking<{ modules: { appDelegateSubscribers: string[] }[] }>(
    projectDirectory,
    'resolve',
    'apple',
  );
  const subscribers = modules.flatMap((module) => module.appDelegateSubscribers);
  assert.ok(subscribers.includes('BackupExclusionSubscriber'), 'backup-exclusion is not linked');
}

export function checkIosProject(projectDirectory: string): void {
  checkInfoPlist(projectDirectory);
  checkTranslations(projectDirectory);
  checkEntitlements(projectDirectory);
  checkWidget(projectDirectory);
  checkBackupExclusion(projectDirectory);
}
