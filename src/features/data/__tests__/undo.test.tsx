import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { listMedications } from '@/db/repositories/medicationRepository';
import { doses } from '@/db/schema';
import { buildArchive, buildBackup } from '@dev/testing/backupBuilders';
import { buildDose, TEST_NOW } from '@dev/testing/builders';
import type { TestServices } from '@dev/testing/createTestServices';
import { pressButton, pressRadio, renderApp } from '@dev/testing/renderApp';

async function deleteOnlyDose(): Promise<TestServices> {
  const services = await renderApp({
    url: '/doses',
    seed: (database) => database.insert(doses).values(buildDose({ takenAt: TEST_NOW })),
  });
  await pressButton(/^Today, /);
  await pressButton('Delete');
  await pressButton('Delete');
  return services;
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

test('an Undo that fails can be tried again', async () => {
  const { database, setDiskFull } = await deleteOnlyDose();
  setDiskFull(true);
  await pressButton('Undo');
  setDiskFull(false);
  await pressButton('Try again');
  expect(await database.$count(doses)).toBe(1);
});

test('a restore withdraws the Undo of the replaced log', async () => {
  const { documentPicker } = await deleteOnlyDose();
  act(() => router.navigate('/data'));
  documentPicker.enqueueFile({ name: 'backup.zip', bytes: buildArchive(buildBackup()) });
  await pressButton('Restore from a backup');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await pressButton('Replace my data');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('"delete all data" withdraws the Undo before it has finished', async () => {
  const { files } = await deleteOnlyDose();
  act(() => router.navigate('/data'));
  jest.spyOn(files, 'deleteDirectory').mockReturnValue(new Promise(() => undefined));
  await pressButton('Delete all data');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await pressButton('Delete everything');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('after a medication switch, Undo reverts the switch and not the change before it', async () => {
  const { database } = await deleteOnlyDose();
  await pressButton(/^Medication/);
  await pressRadio('Mounjaro');
  await pressRadio(/^10\smg/);
  await pressButton('Switch medication');
  await pressButton('Undo');
  expect(await listMedications(database)).toMatchObject([{ brand: 'Zepbound', isCurrent: true }]);
  expect(await database.$count(doses)).toBe(0);
});
