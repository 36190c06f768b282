import { readFileSync } from 'node:fs';

import { ExtensionStorage } from '@bacons/apple-targets';

import { buildWidgetSnapshot } from '@dev/testing/buildWidgetSnapshot';

import { publishIosWidget } from '../iosWidget';

jest.mock('@bacons/apple-targets');

const SWIFT_SOURCE = readFileSync('targets/widget/WidgetSnapshot.swift', 'utf8');
const SNAPSHOT = buildWidgetSnapshot(['2027-01-10']);

beforeEach(() => jest.clearAllMocks());

test('stores the snapshot where the Swift widget reads it, and reloads the widget', async () => {
  await publishIosWidget(SNAPSHOT);

  const [appGroup] = jest.mocked(ExtensionStorage).mock.calls[0];
  const [key, json] = jest.mocked(ExtensionStorage.prototype.set).mock.calls[0];
  expect(SWIFT_SOURCE).toContain(`let appGroup = "${appGroup}"`);
  expect(SWIFT_SOURCE).toContain(`let snapshotKey = "${key}"`);
  expect(json).toBe(JSON.stringify(SNAPSHOT));
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test('removes the stored snapshot when there is no log', async () => {
  await publishIosWidget(null);

  expect(ExtensionStorage.prototype.remove).toHaveBeenCalledWith('widgetSnapshot');
});

test('the Swift structs declare exactly the fields of the snapshot', () => {
  const swiftFields = SWIFT_SOURCE.match(/(?<=^ {2}let )\w+(?=:)/gm);

  expect(swiftFields).toEqual(
    [SNAPSHOT.lightColors, SNAPSHOT.days[0], SNAPSHOT].flatMap(Object.keys),
  );
});
