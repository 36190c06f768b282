import { screen } from 'expo-router/testing-library';

import { symptoms } from '@/db/schema';
import { buildSymptom } from '@dev/testing/builders';
import { pickDateTime, pressButton, pressRadio, renderApp } from '@dev/testing/renderApp';

async function fillSymptomSheet(type = 'Nausea', severity = '2 · Mild') {
  await pressButton('Log a symptom');
  await pressRadio(type);
  await pressRadio(severity);
}

const seedSymptom = (database) => database.insert(symptoms).values(buildSymptom());

test('saves a symptom and lists it', async () => {
  await renderApp({ url: '/symptoms' });
  await fillSymptomSheet();
  await pressButton('Save symptom');
  expect(await screen.findByRole('button', { name: /^Today, / })).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  const { database } = await renderApp({ url: '/symptoms' });
  await fillSymptomSheet();
  await pressButton('Save symptom', { tapCount: 2 });
  expect(await database.$count(symptoms)).toBe(1);
});

test('Undo removes the saved symptom', async () => {
  const { database } = await renderApp({ url: '/symptoms' });
  await fillSymptomSheet();
  await pressButton('Save symptom');
  await pressButton('Undo');
  expect(await database.$count(symptoms)).toBe(0);
});

test('a future time gets a message and the form keeps its input', async () => {
  await renderApp({ url: '/symptoms' });
  await fillSymptomSheet();
  await pickDateTime('When', '2027-01-10 23:00');
  await pressButton('Save symptom');
  expect(screen.getByText(/in the future/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Nausea' })).toBeChecked();
});

test('a failed write shows an error and the form keeps its input', async () => {
  const { setDiskFull } = await renderApp({ url: '/symptoms' });
  await fillSymptomSheet();
  setDiskFull(true);
  await pressButton('Save symptom');
  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Nausea' })).toBeChecked();
});

test('closing a changed form asks first', async () => {
  await renderApp({ url: '/symptoms' });
  await fillSymptomSheet();
  await pressButton('Close');
  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

test('strong vomiting shows the care prompt', async () => {
  await renderApp({ url: '/symptoms' });
  await fillSymptomSheet('Vomiting', '4 · Strong');
  expect(screen.getByText('Please contact your care team')).toBeOnTheScreen();
});

test('an edit replaces the entry', async () => {
  const { database } = await renderApp({ url: '/symptoms', seed: seedSymptom });
  await pressButton(/^Today, /);
  await pressRadio('3 · Moderate');
  await pressButton('Save symptom');
  expect(await database.select().from(symptoms)).toMatchObject([{ severity: 3 }]);
});

test('deletes an entry after a confirmation', async () => {
  await renderApp({ url: '/symptoms', seed: seedSymptom });
  await pressButton(/^Today, /);
  await pressButton('Delete');
  await pressButton('Delete');
  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});
