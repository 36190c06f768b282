import { test, type Page } from '@playwright/test';

import { applyLanguage, OUTPUT_DIRECTORY } from './variant';
import { openApp, pressRadio, waitUntilSettled } from '../support/app';
import { openPrintedReport, renderPdf } from '../support/reports';

const visitQuestions = 'Is it time to move up a dose?\nWhat can I do about the nausea on day two?';
const PAPERS = [
  { paperSize: 'a4', locale: 'en-GB', units: 'kg' },
  { paperSize: 'letter', locale: 'en-US', units: 'lb' },
] as const;

async function saveReport(page: Page, path: string): Promise<void> {
  const shareButton = await page.getByRole('button', { name: 'Share PDF' }).elementHandle();
  await applyLanguage(page);
  await shareButton!.click();
  await renderPdf(await openPrintedReport(page), path);
}

for (const { paperSize, locale, units } of PAPERS) {
  test.describe(paperSize, () => {
    test.use({ locale });

    for (const sample of ['new_user', 'twelve_weeks', 'daily_pill', 'two_years'] as const) {
      const setup = {
        sample,
        modes: { billing: 'subscribed' },
        profile: { units, visitQuestions },
      };
      const pathPrefix = `${OUTPUT_DIRECTORY}/pdf-${sample}-${paperSize}`;

      test(`PDF of the weekly report for ${sample}`, async ({ page }) => {
        await openApp(page, '/reports', setup);
        await saveReport(page, `${pathPrefix}-weekly.pdf`);
      });

      test(`PDF of the visit report for ${sample}`, async ({ page }) => {
        await openApp(page, '/visit-report', setup);
        await pressRadio(page, 'All time');
        await waitUntilSettled(page);
        await saveReport(page, `${pathPrefix}-visit.pdf`);
      });
    }
  });
}
