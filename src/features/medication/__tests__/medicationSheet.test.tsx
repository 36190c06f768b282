import { screen } from 'expo-router/testing-library';

import type { Database } from '@/db/database';
import { saveDose } from '@/db/repositories/doseRepository';
import { getCurrentMedication, listMedications } from '@/db/repositories/medicationRepository';
import { buildDose } from '@dev/testing/builders';
import { pressButton, pressRadio, renderApp, typeText } from '@dev/testing/renderApp';

async function openMedicationSheet(): Promise<Database> {
  const services = await renderApp({
    url: '/doses',
    seed: (database) => saveDose(database, buildDose({ localDate: '2027-01-03' })),
  });
  await pressButton(/^Medication/);
  return services.database;
}

async function switchToWegovyPill(): Promise<void> {
  await pressRadio('Pill');
  await pressRadio('Wegovy');
  await pressRadio(/^25\smg/);
  await pressButton('Switch medication');
}

test('an edited interval moves the next dose', async () => {
  await openMedicationSheet();
  await typeText('Days between doses', '10');
  await pressButton('Save');
  expect(screen.getByText('Dose in 3 days')).toBeOnTheScreen();
});

test('an interval out of range gets a message', async () => {
  await openMedicationSheet();
  await typeText('Days between doses', '29');
  await pressButton('Save');
  expect(screen.getByText('Enter a whole number from 1 to 28.')).toBeOnTheScreen();
});

test("a switch takes the product's interval and accepts a labelled dose above 20 mg", async () => {
  const database = await openMedicationSheet();
  await switchToWegovyPill();
  expect(await getCurrentMedication(database)).toMatchObject({
    brand: 'Wegovy',
    form: 'pill',
    currentDoseMg: 25,
    intervalDays: 1,
  });
});

test('Undo reverts a switch', async () => {
  const database = await openMedicationSheet();
  await switchToWegovyPill();
  await pressButton('Undo');
  expect(await listMedications(database)).toMatchObject([{ brand: 'Zepbound', isCurrent: true }]);
});

test('a switch does not carry the dose over', async () => {
  await openMedicationSheet();
  await pressRadio('Mounjaro');
  await pressButton('Switch medication');
  expect(screen.getByText('Choose one to continue.')).toBeOnTheScreen();
});

test('a compounded medication stores its name and ingredient', async () => {
  const database = await openMedicationSheet();
  await pressRadio('Compounded or other');
  await typeText('Name on the label', ' Clinic blend ');
  await pressRadio('Semaglutide');
  await typeText('Dose', '0,25');
  await pressButton('Switch medication');
  expect(await getCurrentMedication(database)).toMatchObject({
    brand: 'Clinic blend',
    genericName: 'semaglutide',
    currentDoseMg: 0.25,
  });
});
