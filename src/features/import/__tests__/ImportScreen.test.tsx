import { screen } from 'expo-router/testing-library';

import { MAX_IMPORT_BYTE_COUNT } from '@/core/import/importFile';
import { ALL_DATES } from '@/core/localDate';
import { listDoses } from '@/db/repositories/doseRepository';
import { listWeights } from '@/db/repositories/weightRepository';
import { weights } from '@/db/schema';
import { buildWeight } from '@dev/testing/builders';
import type { TestServices } from '@dev/testing/createTestServices';
import { pressButton, pressRadio, renderApp, type RenderAppOptions } from '@dev/testing/renderApp';

const WEIGHT_CSV = 'Date,Weight (kg)\n2026-05-20,91.5\n2026-05-21,915';

async function pickFile(
  content: string | Uint8Array,
  seed?: RenderAppOptions['seed'],
): Promise<TestServices> {
  const services = await renderApp({ url: '/import', seed });
  services.documentPicker.enqueueFile({ name: 'log.csv', bytes: Buffer.from(content) });
  await pressButton('Choose a file');
  return services;
}

test('previews the entries and the skipped rows, and adds nothing yet', async () => {
  const { database } = await pickFile(WEIGHT_CSV);
  expect(screen.getByText('Latest: 91.5 kg')).toBeOnTheScreen();
  expect(screen.getByText('Row 3: Value is too high or too low')).toBeOnTheScreen();
  expect(await database.$count(weights)).toBe(0);
});

test('asks for the date order and the unit, and applies the answers', async () => {
  const { database } = await pickFile('Date,Weight\n02/03/2026,200');
  await pressRadio('02/03/2026 means Mar 2, 2026');
  expect(screen.getByRole('button', { name: 'Add to my log' })).toBeDisabled();
  await pressRadio('200 lb');
  await pressButton('Add to my log');
  expect(await listWeights(database, ALL_DATES)).toMatchObject([
    { localDate: '2026-03-02', weightKg: expect.closeTo(90.718) },
  ]);
});

test('asks which product an ingredient means', async () => {
  const { database } = await pickFile('Date,Shot\n2026-05-20,Tirzepatide 5 mg');
  await pressRadio('Zepbound');
  await pressButton('Add to my log');
  expect(await listDoses(database, ALL_DATES)).toMatchObject([{ medicationId: 'medication' }]);
});

test('Undo removes the import', async () => {
  const { database } = await pickFile(WEIGHT_CSV);
  await pressButton('Add to my log');
  expect(screen.getByText('1 entry added')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(await database.$count(weights)).toBe(0);
});

test('offers nothing that the log already has', async () => {
  const weight = buildWeight({ localDate: '2026-05-20', weightKg: 91.5 });
  await pickFile(WEIGHT_CSV, (database) => database.insert(weights).values(weight));
  expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to my log' })).toBeNull();
});

test.each([
  ['a UTF-16 file', Buffer.from(`\ufeff${WEIGHT_CSV}`, 'utf16le'), /save it as “CSV UTF-8”/],
  ['an oversized file', new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1), /^The limit is 20 MB/],
])('explains the refusal of %s', async (_, bytes, expectedMessage) => {
  await pickFile(bytes);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
