import type { DateRange } from '@/core/localDate';
import { html, type HtmlValue, type Markup } from '@/core/reports/html';

import type { KeyFigure } from '../keyFigures';
import type { ReportContext } from '../reportContext';
import { PRINT_COLORS, REPORT_STYLES } from './reportStyles';

export interface TableColumn<Row> {
  heading: string;
  /** Sets the cells' alignment and wrapping. */
  kind: 'text' | 'date' | 'number' | 'count' | 'notes';
  renderCell(row: Row): HtmlValue;
}

/** Keeps the line breaks and the writing direction of text that the user typed. */
export function renderUserText(text: string): Markup {
  return html`<bdi class="user-text">${text}</bdi>`;
}

export function renderCaption(text: string): Markup {
  return html`<p class="caption">${text}</p>`;
}

export function renderSection(title: string, content: HtmlValue): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderTable<Row>(columns: TableColumn<Row>[], rows: readonly Row[]): Markup {
  const headings = columns.map(({ kind, heading }) => html`<th class="${kind}">${heading}</th>`);
  const renderCells = (row: Row): Markup[] =>
    columns.map((column) => html`<td class="${column.kind}">${column.renderCell(row)}</td>`);
  // prettier-ignore
  return html`<table>
    <thead><tr>${headings}</tr></thead>
    <tbody>${rows.map((row) => html`<tr>${renderCells(row)}</tr>`)}</tbody>
  </table>`;
}

function renderKeyFigure({ label, value, tone, change, details }: KeyFigure): Markup {
  return html`<div class="figure">
    <p class="figure-label" style="color: ${PRINT_COLORS[tone]}">${label}</p>
    <p class="figure-line">
      <bdi class="figure-value">${value}</bdi>
      ${change !== undefined && html`<bdi class="figure-change">${change}</bdi>`}
    </p>
    ${details.map(renderCaption)}
  </div>`;
}

export function renderKeyFigures(figures: KeyFigure[], columnCount: number): Markup {
  return html`<section class="figures" style="grid-template-columns: repeat(${columnCount}, 1fr)">
    ${figures.map(renderKeyFigure)}
  </section>`;
}

export function renderDisclaimer({ t }: ReportContext): Markup {
  return html`<footer class="caption">${t('common.disclaimer')}</footer>`;
}

export function renderDocument(
  { t, formatters, direction }: ReportContext,
  heading: { title: string; range: DateRange },
  body: HtmlValue,
): string {
  const createdOn = t('reports.createdOn', { date: formatters.formatDate(formatters.today) });
  return html`<!doctype html>
    <html lang="${formatters.localeTag}" dir="${direction}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${heading.title}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <div class="spread">
            <h1>${heading.title}</h1>
            <p class="brand">${t('common.appName')}</p>
          </div>
          <div class="spread">
            <p class="range">${formatters.formatDateRange(heading.range)}</p>
            ${renderCaption(createdOn)}
          </div>
          ${renderCaption(t('reports.selfReported'))}
        </header>
        ${body}
      </body>
    </html>`.toString();
}
