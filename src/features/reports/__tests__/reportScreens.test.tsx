import { fireEvent, screen } from 'expo-router/testing-library';

import type { Database } from '@/db/database';
import { weights } from '@/db/schema';
import { buildWeight } from '@dev/testing/builders';
import type { TestServices } from '@dev/testing/createTestServices';
import { pickDateTime, pressButton, pressRadio, renderApp } from '@dev/testing/renderApp';

function seedWeights(database: Database): PromiseLike<unknown> {
  return database
    .insert(weights)
    .values([
      buildWeight({ localDate: '2026-12-30', weightKg: 92 }),
      buildWeight({ localDate: '2027-01-06', weightKg: 91.5 }),
      buildWeight({ localDate: '2027-01-07', weightKg: 90.5 }),
    ]);
}

/** A Friday, so that the first weekday of the locale does not decide the week. */
const FRIDAY_NOON = '2027-01-08T12:00:00.000Z';

describe('weekly report', () => {
  function renderReports(modes?: Record<string, string>): Promise<TestServices> {
    return renderApp({ url: '/reports', now: FRIDAY_NOON, modes, seed: seedWeights });
  }

  test('compares the week with the one before', async () => {
    await renderReports();
    expect(screen.getByText('−1.0 kg')).toBeOnTheScreen();
    expect(screen.getByText('Week before: 92.0 kg')).toBeOnTheScreen();
  });

  test('steps back as far as the first logged week', async () => {
    await renderReports();
    await pressButton('Previous week');
    expect(screen.getByText('92.0 kg')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  test('shares one PDF for a double tap, without Pro', async () => {
    const { sharing } = await renderReports();
    await pressButton('Share PDF', { tapCount: 2 });
    expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  test('reports a failed PDF and allows another try', async () => {
    const { printing, sharing } = await renderReports({ printing: 'failing' });
    await pressButton('Share PDF');
    expect(screen.getByText(/The report couldn’t be made/)).toBeOnTheScreen();
    printing.control.setMode('working');
    await pressButton('Share PDF');
    expect(sharing.sharedFiles).toHaveLength(1);
  });

  test('offers no PDF for an empty week', async () => {
    await renderApp({ url: '/reports' });
    expect(screen.getByText('Nothing logged this week')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  });
});

describe('doctor-visit report', () => {
  function renderWithPro(): Promise<TestServices> {
    return renderApp({ url: '/visit-report', modes: { billing: 'subscribed' }, seed: seedWeights });
  }

  test('leads to the Pro screen without Pro', async () => {
    await renderApp({ url: '/visit-report' });
    expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
    await pressButton('Unlock with Pro');
    expect(screen).toHavePathname('/pro');
  });

  test('prints the saved questions on the chosen paper', async () => {
    const { printing } = await renderWithPro();
    await pressButton('Questions for this visit');
    fireEvent.changeText(screen.getByDisplayValue(''), 'Is my pace right?');
    await pressButton('Save');
    await pressRadio('A4');
    await pressButton('Print');
    expect(printing.jobs).toEqual([
      {
        destination: 'dialog',
        paperSize: 'a4',
        html: expect.stringContaining('Is my pace right?'),
      },
    ]);
  });

  test('covers only the chosen dates', async () => {
    const { printing } = await renderWithPro();
    await pickDateTime('From', '2027-01-05');
    await pressButton('Share PDF');
    expect(printing.jobs[0].html).toMatch(/From 91\.5\skg to 90\.5\skg/);
  });

  test('refuses an end date before the start date', async () => {
    await renderWithPro();
    await pickDateTime('To', '2026-12-01');
    expect(screen.getByText(/Choose an end date/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });
});
