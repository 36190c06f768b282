import { html, type HtmlValue, type Markup } from '@/core/reports/html';
import type { VisitReport } from '@/core/reports/visitReport';

import { describeVisitReport } from '../keyFigures';
import type { ReportContext } from '../reportContext';
import { formatPeriod } from '../reportMetrics';
import { renderWeightChart } from './renderWeightChart';
import {
  renderCaption,
  renderDisclaimer,
  renderDocument,
  renderKeyFigures,
  renderSection,
  renderUserText,
} from './reportParts';
import { renderSummaryTable, renderSymptomTallies } from './summaryTables';
import { renderDoseTable, renderPeriodTable, renderSymptomTable } from './visitTables';

const MAX_FIRST_PAGE_PERIOD_COUNT = 7;

/** The app stores no name, so the line is left blank to be filled in by hand. */
function renderPatientLine({ t, formatters, profile }: ReportContext): Markup {
  const facts = [
    t('reports.visit.birthYear', { year: formatters.formatInputNumber(profile.birthYear) }),
    t('reports.visit.height', { value: formatters.formatHeight(profile.heightCm) }),
    t('reports.visit.goalWeight', { value: formatters.formatWeight(profile.goalWeightKg) }),
  ];
  return html`<section class="spread">
    <p class="name-line caption">${t('reports.visit.name')}</p>
    ${facts.map((fact) => html`<p>${fact}</p>`)}
  </section>`;
}

function renderChartSection(context: ReportContext, report: VisitReport): Markup {
  const { t, formatters } = context;
  return renderSection(
    t('reports.visit.chartTitle', { unit: formatters.weightUnit }),
    report.trendPoints.length === 0
      ? renderCaption(t('reports.noneLogged'))
      : [renderCaption(t('reports.visit.chartLegend')), renderWeightChart(context, report)],
  );
}

function renderRecentPeriods(context: ReportContext, { dosePeriods }: VisitReport): Markup {
  const { t } = context;
  const recentPeriods = dosePeriods.slice(-MAX_FIRST_PAGE_PERIOD_COUNT);
  return renderSection(t('reports.visit.doseHistory'), [
    dosePeriods.length === 0
      ? renderCaption(t('reports.noneLogged'))
      : renderPeriodTable(context, recentPeriods),
    dosePeriods.length > recentPeriods.length && renderCaption(t('reports.visit.earlierPeriods')),
  ]);
}

function renderQuestions({ t, profile }: ReportContext): HtmlValue {
  if (profile.visitQuestions === '') return null;
  return renderSection(
    t('reports.visit.questions'),
    html`<p class="questions">${renderUserText(profile.visitQuestions)}</p>`,
  );
}

function renderDetailPages(context: ReportContext, report: VisitReport): HtmlValue {
  const { t } = context;
  const { summary, dosePeriods, weeks, doses, symptoms } = report;
  if (summary.isEmpty) return null;
  const sections = [
    dosePeriods.length > MAX_FIRST_PAGE_PERIOD_COUNT &&
      renderSection(t('reports.visit.doseHistory'), renderPeriodTable(context, dosePeriods)),
    renderSection(
      t('reports.visit.weekByWeek'),
      renderSummaryTable(context, weeks, {
        metricLabel: 'averageLabel',
        formatDates: (range) => formatPeriod(context, range),
      }),
    ),
    doses.length > 0 &&
      renderSection(t('shell.screens.doses'), [
        doses.length < summary.adherence.takenCount &&
          renderCaption(t('reports.visit.dailyDosesOmitted')),
        renderDoseTable(context, doses),
      ]),
    symptoms.length > 0 &&
      renderSection(t('shell.screens.symptoms'), [
        symptoms.length < summary.symptomCount && renderCaption(t('reports.visit.symptomsOmitted')),
        renderSymptomTable(context, symptoms),
      ]),
  ];
  return html`<div class="new-page">${sections}</div>`;
}

export function renderVisitReport(context: ReportContext, report: VisitReport): string {
  const { summary } = report;
  const figures = describeVisitReport(context, report);
  const heading = { title: context.t('reports.visit.title'), range: summary.range };
  return renderDocument(context, heading, [
    renderPatientLine(context),
    renderKeyFigures(figures, figures.length),
    renderChartSection(context, report),
    html`<div class="columns">
      ${renderRecentPeriods(context, report)}
      ${renderSymptomTallies(context, summary.symptomTallies)}
    </div>`,
    renderQuestions(context),
    renderDisclaimer(context),
    renderDetailPages(context, report),
  ]);
}
