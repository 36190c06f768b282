import type { Page } from '@playwright/test';

import { PAPER_DIMENSIONS } from '../../src/core/reports/paper';

/** Opens the last document that the app sent to the printing fake in a new page. */
export async function openPrintedReport(page: Page): Promise<Page> {
  const job = await page.waitForFunction(() => window.andante.printing.jobs.at(-1));
  const { html, paperSize } = (await job.jsonValue())!;
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  await reportPage.evaluate(
    (rule) => document.styleSheets[0].insertRule(rule),
    `@page { size: ${width}pt ${height}pt }`,
  );
  return reportPage;
}

/** Renders `reportPage` at its paper size. Chromium writes one `/Page` object for each page. */
export async function renderPdf(reportPage: Page, path?: string): Promise<{ pageCount: number }> {
  const pdf = await reportPage.pdf({ path, preferCSSPageSize: true });
  return { pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0 };
}
