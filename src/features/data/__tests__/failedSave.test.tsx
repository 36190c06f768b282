import { screen } from 'expo-router/testing-library';

import type { Database } from '@/db/database';
import { getBackupData } from '@/db/repositories/backupRepository';
import { meals, photos } from '@/db/schema';
import { buildPhotoRecord } from '@dev/testing/backupBuilders';
import { buildMeal } from '@dev/testing/builders';
import { pressButton, pressRadio, renderApp, typeText } from '@dev/testing/renderApp';

interface FormCase {
  name: string;
  url: string;
  /** The buttons that lead to the form. */
  path: (string | RegExp)[];
  radio?: string;
  /** The text to type, by field label. */
  fields: Record<string, string>;
  saveLabel: string;
}

const FOOD_FIELDS = { Name: 'Skyr', Calories: '110', Protein: '19' };

// prettier-ignore
const FORM_CASES: FormCase[] = [
  { name: 'dose', url: '/doses', path: ['Log a dose'], radio: 'Other', fields: { Dose: '3' }, saveLabel: 'Save dose' },
  { name: 'medication', url: '/settings', path: [/^Medication/], fields: { 'Days between doses': '10' }, saveLabel: 'Save' },
  { name: 'weigh-in', url: '/weight', path: ['Add weigh-in'], fields: { Weight: '88.4' }, saveLabel: 'Save weigh-in' },
  { name: 'new meal', url: '/meals', path: ['Add to dinner', 'Enter manually'], fields: FOOD_FIELDS, saveLabel: 'Save meal' },
  { name: 'meal edit', url: '/meals', path: ['Greek yogurt'], fields: { Servings: '2' }, saveLabel: 'Save meal' },
  { name: 'food', url: '/foods', path: ['Add a food'], fields: FOOD_FIELDS, saveLabel: 'Save food' },
  { name: 'water', url: '/', path: [/^\d+.mL$/, 'Other amount'], fields: { Amount: '330' }, saveLabel: 'Save' },
  { name: 'victory', url: '/achievements', path: ['Add a victory'], fields: { 'What went well?': 'Stairs' }, saveLabel: 'Save victory' },
  { name: 'photo', url: '/photo/a', path: ['Edit'], fields: { Weight: '89.5' }, saveLabel: 'Save' },
  { name: 'goal weight', url: '/settings', path: ['Goal weight'], fields: { 'Goal weight': '75' }, saveLabel: 'Save' },
  { name: 'profile', url: '/settings', path: ['Profile'], fields: { 'Year of birth': '1990' }, saveLabel: 'Save' },
  { name: 'visit questions', url: '/visit-report', path: ['Questions for this visit'], fields: { 'Questions for this visit': 'Is this normal?' }, saveLabel: 'Save' },
];

async function seedLog(database: Database): Promise<void> {
  await database.insert(meals).values(buildMeal());
  await database.insert(photos).values(buildPhotoRecord('a'));
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

test.each(FORM_CASES)(
  'on a full disk, the $name form shows an error, keeps its input and saves it later',
  async ({ url, path, radio, fields, saveLabel }) => {
    const { database, setDiskFull } = await renderApp({
      url,
      seed: seedLog,
      modes: { billing: 'subscribed' },
    });
    for (const name of path) await pressButton(name);
    if (radio) await pressRadio(radio);
    for (const [label, text] of Object.entries(fields)) await typeText(label, text);
    const initialData = await getBackupData(database);

    setDiskFull(true);
    await pressButton(saveLabel);
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    for (const text of Object.values(fields))
      expect(screen.getByDisplayValue(text)).toBeOnTheScreen();

    setDiskFull(false);
    await pressButton(saveLabel);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(await getBackupData(database)).not.toEqual(initialData);
  },
);

test('on a full disk, an import shows an error and keeps its preview', async () => {
  const { documentPicker, setDiskFull } = await renderApp({ url: '/import' });
  const bytes = Buffer.from('Date,Weight (kg)\n2026-05-20,91.5');
  documentPicker.enqueueFile({ name: 'log.csv', bytes });
  await pressButton('Choose a file');
  setDiskFull(true);
  await pressButton('Add to my log');
  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByText('Latest: 91.5 kg')).toBeOnTheScreen();
});

test('a preference that cannot be stored shows an error', async () => {
  const { keyValueStorage } = await renderApp({ url: '/settings' });
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('no space left on device'));
  await pressButton('Theme');
  await pressRadio('Dark');
  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
});
