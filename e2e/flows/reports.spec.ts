import { expect, test } from '@playwright/test';

import { openApp, pressButton, pressRadio, waitUntilSettled } from '../support/app';
import { openPrintedReport, renderPdf } from '../support/reports';

test('the report of a past week is shared as one page, without Pro', async ({ page }) => {
  await openApp(page, '/reports');
  await pressButton(page, 'Previous week');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');
  expect((await downloadPromise).suggestedFilename()).toMatch(/^andante-week-[\d-]{10}\.pdf$/);
  const reportPage = await openPrintedReport(page);
  await expect(reportPage.getByText('Sunday, Jan 3')).toBeVisible();
  expect(await renderPdf(reportPage)).toEqual({ pageCount: 1 });
});

test('a typed question survives a reload and stays text in the report', async ({ page }) => {
  const question = 'Is <b>5 mg</b> & "more protein" enough?';
  await openApp(page, '/visit-report', { modes: { billing: 'subscribed' } });
  await pressButton(page, /^Questions for this visit/);
  await page.getByRole('textbox').fill(question);
  await pressButton(page, 'Save');
  await page.reload();
  await pressButton(page, 'Share PDF');
  await expect((await openPrintedReport(page)).getByText(question)).toBeVisible();
});

for (const paperName of ['A4', 'US Letter']) {
  test(`the summary of two years fits one page of ${paperName}`, async ({ page }) => {
    await openApp(page, '/visit-report', {
      sample: 'two_years',
      modes: { billing: 'subscribed' },
      profile: { visitQuestions: 'What comes next?\n'.repeat(6) },
    });
    await pressRadio(page, 'All time');
    await pressRadio(page, paperName);
    await waitUntilSettled(page);
    await pressButton(page, 'Share PDF');
    const reportPage = await openPrintedReport(page);
    await reportPage.locator('.new-page').evaluate((tables) => tables.remove());
    expect(await renderPdf(reportPage)).toEqual({ pageCount: 1 });
  });
}
