import { act } from 'expo-router/testing-library';

import { saveDose } from '@/db/repositories/doseRepository';
import { meals, profiles } from '@/db/schema';
import { buildDose, buildMeal } from '@dev/testing/builders';
import { renderApp, resumeApp, settleApp } from '@dev/testing/renderApp';

const URL = '/privacy';

test('follows a logged dose and a logged meal', async () => {
  const { database, widget } = await renderApp({ url: URL });

  await act(async () => {
    await saveDose(database, buildDose({ localDate: '2027-01-04' }));
    await database.insert(meals).values(buildMeal({ proteinG: 17 }));
  });
  await settleApp();

  expect(widget.getSnapshot()?.days[0]).toMatchObject({
    doseText: 'Tomorrow',
    proteinFraction: 17 / 85,
  });
});

test('regression 7: a resume after midnight publishes the new day', async () => {
  const services = await renderApp({
    url: URL,
    now: '2027-01-10T23:55:00Z',
    seed: (database) => database.insert(meals).values(buildMeal()),
  });

  await resumeApp(services, '2027-01-11T07:00:00Z');

  expect(services.widget.getSnapshot()?.days[0]).toMatchObject({
    localDate: '2027-01-11',
    proteinFraction: 0,
  });
});

test('never names the medication or shows a dose amount or a weight', async () => {
  const { widget } = await renderApp({ url: URL, sample: 'twelve_weeks' });

  expect(JSON.stringify(widget.getSnapshot()?.days)).not.toMatch(/Zepbound|tirzepatide|mg|kg/i);
});

test('is cleared when the profile is deleted', async () => {
  const { database, widget } = await renderApp({ url: URL });
  expect(widget.getSnapshot()).not.toBeNull();

  await act(async () => void (await database.delete(profiles)));
  await settleApp();

  expect(widget.getSnapshot()).toBeNull();
});
