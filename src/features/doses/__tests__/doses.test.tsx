import { screen } from 'expo-router/testing-library';

import type { DoseEntry } from '@/core/entities';
import { ALL_DATES } from '@/core/localDate';
import type { Database } from '@/db/database';
import { listDoses, saveDose } from '@/db/repositories/doseRepository';
import { buildDose } from '@dev/testing/builders';
import {
  pickDateTime,
  pressButton,
  pressRadio,
  renderApp,
  typeText,
  type RenderAppOptions,
} from '@dev/testing/renderApp';

const rybelsus = {
  brand: 'Rybelsus',
  genericName: 'semaglutide',
  form: 'pill',
  initialDoseMg: 7,
  currentDoseMg: 7,
  intervalDays: 1,
} as const;

async function renderDoses(
  doses: Partial<DoseEntry>[],
  medication?: RenderAppOptions['medication'],
): Promise<Database> {
  const services = await renderApp({
    url: '/doses',
    medication,
    seed: (database) => Promise.all(doses.map((dose) => saveDose(database, buildDose(dose)))),
  });
  return services.database;
}

async function saveTypedDose(text: string): Promise<void> {
  await pressButton('Log a dose');
  await pressRadio('Other');
  await typeText('Dose', text);
  await pressButton('Save dose');
}

test('saves the usual dose at the suggested site, once for a double tap', async () => {
  const database = await renderDoses([{ localDate: '2027-01-03', doseMg: 7.5 }]);
  await pressButton('Log dose');
  await pressButton('Save dose', { tapCount: 2 });
  expect(await listDoses(database, ALL_DATES)).toMatchObject([
    { localDate: '2027-01-03' },
    { localDate: '2027-01-10', doseMg: 7.5, site: 'abd_ur' },
  ]);
});

test('a second opening suggests the next site', async () => {
  await renderDoses([]);
  await pressButton('Log a dose');
  await pressButton('Save dose');
  await pressButton('Log a dose');
  expect(screen.getByRole('radio', { name: /^Upper right abdomen/ })).toBeChecked();
});

test('choosing a recently used site shows a warning', async () => {
  await renderDoses([{ localDate: '2027-01-03', site: 'arm_l' }]);
  await pressButton('Log dose');
  await pressRadio('Left arm · Last used 7 days ago');
  expect(screen.getByText(/within your last two doses/)).toBeOnTheScreen();
});

test('regression 1: a dose typed as 1,7 is 1.7 mg', async () => {
  const database = await renderDoses([]);
  await saveTypedDose('1,7');
  expect(await listDoses(database, ALL_DATES)).toMatchObject([{ doseMg: 1.7 }]);
});

test('a dose out of range gets a message and the form keeps its input', async () => {
  await renderDoses([]);
  await saveTypedDose('21');
  expect(screen.getByText('Enter a number from 0.1 to 20.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('21');
});

test('a future time gets a message', async () => {
  await renderDoses([]);
  await pressButton('Log a dose');
  await pickDateTime('When', '2027-01-10 23:00');
  await pressButton('Save dose');
  expect(screen.getByText(/in the future/)).toBeOnTheScreen();
});

test('a dose above the label is saved after a confirmation', async () => {
  const database = await renderDoses([]);
  await saveTypedDose('17');
  await pressButton('Log it anyway');
  expect(await listDoses(database, ALL_DATES)).toMatchObject([{ doseMg: 17 }]);
});

test('a dose within half the interval is not saved when the confirmation is declined', async () => {
  const database = await renderDoses([{ localDate: '2027-01-08' }]);
  await saveTypedDose('5');
  await pressButton('Back');
  expect(await listDoses(database, ALL_DATES)).toHaveLength(1);
});

test('an edit keeps an unknown site', async () => {
  const database = await renderDoses([{ site: null }]);
  await pressButton(/^Today, /);
  await pressRadio(/^10\smg/);
  await pressButton('Save dose');
  expect(await listDoses(database, ALL_DATES)).toMatchObject([{ doseMg: 10, site: null }]);
});

test('one tap logs the daily pill, once for a double tap', async () => {
  const database = await renderDoses(
    [{ localDate: '2027-01-09', doseMg: 7, site: null }],
    rybelsus,
  );
  await pressButton('Pill taken', { tapCount: 2 });
  expect(await listDoses(database, ALL_DATES)).toMatchObject([
    { localDate: '2027-01-09' },
    { localDate: '2027-01-10', doseMg: 7, site: null },
  ]);
});

test('an overdue dose shows its original date', async () => {
  await renderDoses([{ localDate: '2026-12-28' }]);
  expect(screen.getByText('Was due Jan 4')).toBeOnTheScreen();
});

test('the level card says that it is no basis for dosing', async () => {
  await renderDoses([{ localDate: '2027-01-03' }]);
  expect(screen.getByText(/population estimate.*no basis for dosing/)).toBeOnTheScreen();
});
