import { test } from '@playwright/test';

import { openApp, pressButton, pressRadio, waitUntilSettled } from '../support/app';
import { openPrintedReport, renderPdf } from '../support/reports';

const visitQuestions = 'Is it time to move up a dose?\nWhat can I do about the nausea on day two?';
const PAPERS = [
  { paperSize: 'a4', locale: 'en-GB', units: 'kg' },
  { paperSize: 'letter', locale: 'en-US', units: 'lb' },
] as const;

for (const { paperSize, locale, units } of PAPERS) {
  test.describe(paperSize, () => {
    test.use({ locale });

    for (const sample of ['new_user', 'twelve_weeks', 'daily_pill', 'two_years'] as const) {
      test(`PDF of both reports for ${sample}`, async ({ page }) => {
        const modes = { billing: 'subscribed' };
        await openApp(page, '/reports', { sample, modes, profile: { units, visitQuestions } });
        const pathPrefix = `screenshots/pdf-${sample}-${paperSize}`;
        await pressButton(page, 'Share PDF');
        await renderPdf(await openPrintedReport(page), `${pathPrefix}-weekly.pdf`);

        await page.bringToFront();
        await pressButton(page, /^Doctor-visit report/);
        await pressRadio(page, 'All time');
        await waitUntilSettled(page);
        await pressButton(page, 'Share PDF');
        await renderPdf(await openPrintedReport(page), `${pathPrefix}-visit.pdf`);
      });
    }
  });
}
