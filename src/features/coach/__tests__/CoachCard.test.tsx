import { act, screen } from 'expo-router/testing-library';

import { saveDose } from '@/db/repositories/doseRepository';
import { saveSymptom } from '@/db/repositories/symptomRepository';
import { buildDose, buildSymptom } from '@dev/testing/builders';
import { pressButton, renderApp, settleApp } from '@dev/testing/renderApp';

function renderDoseDay(): ReturnType<typeof renderApp> {
  return renderApp({
    seed: (database) => saveDose(database, buildDose({ localDate: '2027-01-03' })),
  });
}

test('"Next tip" shows the message of the next topic', async () => {
  await renderDoseDay();
  expect(screen.getByTestId('coach-message')).toHaveTextContent(/dose day/);
  await pressButton('Next tip');
  expect(screen.getByTestId('coach-message')).toHaveTextContent(/of protein/);
});

test('a severe symptom replaces the chosen tip and links to the urgent signs', async () => {
  const { database } = await renderDoseDay();
  await pressButton('Next tip');
  await act(() => saveSymptom(database, buildSymptom({ severity: 5 })));
  await settleApp();
  expect(screen.getByTestId('coach-message')).toHaveTextContent(/Please talk to your care team\.$/);
  await pressButton('When to get help');
  expect(screen.getByText(/Get medical help right away/)).toBeOnTheScreen();
});
