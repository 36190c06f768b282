import { html } from '@/core/reports/html';
import { PAGE_MARGIN_PT } from '@/core/reports/paper';
import { COLORS_BY_MODE } from '@/design/colors';

export const PRINT_COLORS = COLORS_BY_MODE.light;

const { text, secondaryText, border, primary, dose, tints } = PRINT_COLORS;

// prettier-ignore
export const REPORT_STYLES = html`<style>
  @page {
    margin: ${PAGE_MARGIN_PT}pt;
    @bottom-center { content: counter(page); font: 8pt sans-serif; color: ${secondaryText}; }
  }
  /* On iOS, expo-print applies the margins itself. */
  @supports (-webkit-touch-callout: none) { @page { margin: 0; } }

  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    color: ${text};
    font: 11.5px/1.35 -apple-system, Roboto, 'Noto Sans', system-ui, sans-serif;
    font-variant-numeric: tabular-nums;
  }
  h1 { font-size: 24px; line-height: 1.2; }
  h2 { font-size: 13px; margin-block-end: 4px; break-after: avoid; }
  section { margin-block-start: 16px; }
  footer { margin-block-start: 14px; padding-block-start: 6px; border-block-start: 1px solid ${border}; }
  .caption { font-size: 10px; color: ${secondaryText}; }
  .user-text { white-space: pre-wrap; overflow-wrap: anywhere; }
  .new-page { break-before: page; }

  header { padding-block-end: 8px; border-block-end: 2px solid ${primary}; }
  .spread { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
  .range { font-size: 14px; }
  .brand { font-size: 15px; font-weight: 700; color: ${primary}; }
  .name-line { flex: 1; min-inline-size: 120px; border-block-end: 1px solid ${secondaryText}; }

  .figures { display: grid; gap: 8px; }
  .figure { padding: 9px 11px; border: 1px solid ${secondaryText}55; border-radius: 10px; break-inside: avoid; }
  .figure-label { font-weight: 600; }
  .figure-line { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 7px; }
  .figure-value { font-size: 20px; font-weight: 700; white-space: nowrap; }
  .figure-change { font-weight: 700; white-space: nowrap; }
  .columns { display: flex; gap: 24px; }
  .columns > :first-child { flex: 4; min-inline-size: 0; }
  .columns > :last-child { flex: 3; min-inline-size: 0; }
  .questions { padding: 9px 11px; border-radius: 10px; background: ${tints.neutral}; }

  table { inline-size: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding-block: 2.5px; padding-inline: 0 10px; text-align: start; vertical-align: top; }
  th { font-size: 10px; font-weight: 600; color: ${secondaryText}; vertical-align: bottom; border-block-end: 1px solid ${secondaryText}; }
  td { border-block-end: 1px solid ${border}; }
  tr > :last-child { padding-inline-end: 0; }
  .number, .count { text-align: end; }
  .count { inline-size: 10%; padding-inline-end: 6px; }
  td.number, td.date { white-space: nowrap; }
  .notes { inline-size: 36%; padding-inline-start: 12px; }
  table + .caption { margin-block-start: 3px; }

  svg { display: block; inline-size: 100%; direction: ltr; font-size: 10px; fill: ${secondaryText}; }
  text { unicode-bidi: plaintext; }
  .grid-line { stroke: ${border}; }
  .weigh-in { fill: ${primary}; opacity: 0.4; }
  .trend { fill: none; stroke: ${primary}; stroke-width: 2.2; stroke-linejoin: round; stroke-linecap: round; }
  .dose-start { stroke: ${dose}; stroke-dasharray: 2 3; }
  .dose-band { fill: ${tints.dose}; stroke: ${dose}; stroke-width: 0.75; }
  .dose-label { fill: ${text}; font-weight: 600; }
</style>`;
