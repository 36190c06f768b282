import type { Medication } from '@/core/entities';
import type { LocalDate } from '@/core/localDate';
import { html, type Markup } from '@/core/reports/html';
import type { ReportedDose, ReportedPeriod, ReportedSymptom } from '@/core/reports/visitReport';
import { getMedicationName } from '@/features/medication/medicationText';
import { getSeverityName } from '@/features/symptoms/severity';

import type { ReportContext } from '../reportContext';
import { formatPeriod, MISSING_VALUE } from '../reportMetrics';
import { renderTable, renderUserText, type TableColumn } from './reportParts';

function createDateColumn({ t, formatters }: ReportContext): TableColumn<{ localDate: LocalDate }> {
  return {
    heading: t('reports.date'),
    kind: 'date',
    renderCell: ({ localDate }) => formatters.formatDate(localDate),
  };
}

function createNotesColumn({ t }: ReportContext): TableColumn<{ notes: string }> {
  return {
    heading: t('forms.note'),
    kind: 'notes',
    renderCell: ({ notes }) => renderUserText(notes),
  };
}

function createDoseColumn({
  t,
  formatters,
}: ReportContext): TableColumn<{ medication: Medication; doseMg: number }> {
  return {
    heading: t('medication.title'),
    kind: 'text',
    renderCell: ({ medication, doseMg }) =>
      html`${renderUserText(getMedicationName(t, medication))}
        <b>${formatters.formatDose(doseMg)}</b>`,
  };
}

export function renderPeriodTable(context: ReportContext, periods: ReportedPeriod[]): Markup {
  const { t, formatters } = context;
  return renderTable<ReportedPeriod>(
    [
      createDoseColumn(context),
      {
        heading: t('reports.visit.period'),
        kind: 'text',
        renderCell: (period) => formatPeriod(context, period),
      },
      {
        heading: t('reports.visit.weightPerWeek'),
        kind: 'number',
        renderCell: ({ kgPerWeek }) =>
          kgPerWeek === null
            ? MISSING_VALUE
            : html`<bdi>${formatters.formatWeightChange(kgPerWeek)}</bdi>`,
      },
    ],
    periods,
  );
}

export function renderDoseTable(context: ReportContext, doses: ReportedDose[]): Markup {
  const { t } = context;
  return renderTable<ReportedDose>(
    [
      createDateColumn(context),
      createDoseColumn(context),
      {
        heading: t('reports.visit.site'),
        kind: 'text',
        renderCell: ({ site }) => (site ? t(`doses.sites.${site}`) : MISSING_VALUE),
      },
      createNotesColumn(context),
    ],
    doses,
  );
}

export function renderSymptomTable(context: ReportContext, symptoms: ReportedSymptom[]): Markup {
  const { t, formatters } = context;
  return renderTable<ReportedSymptom>(
    [
      createDateColumn(context),
      {
        heading: t('common.symptom'),
        kind: 'text',
        renderCell: ({ type }) => t(`symptoms.types.${type}`),
      },
      {
        heading: t('reports.visit.severity'),
        kind: 'text',
        renderCell: ({ severity }) =>
          t('symptoms.severityValue', {
            level: formatters.formatNumber(severity),
            name: getSeverityName(t, severity),
          }),
      },
      {
        heading: t('reports.visit.daysSinceDose'),
        kind: 'number',
        renderCell: ({ daysSinceDose }) =>
          daysSinceDose === null ? MISSING_VALUE : formatters.formatNumber(daysSinceDose),
      },
      createNotesColumn(context),
    ],
    symptoms,
  );
}
