import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toDateAtTime, toLocalDate, type DateRange } from '@/core/localDate';
import { CHART_SPANS, type ChartSpan } from '@/core/weight/chartSeries';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chip';
import { Column, Divider } from '@/design/layout';
import { DateTimeRow } from '@/features/forms/DateTimeRow';
import { useFormatters } from '@/i18n/useFormatters';

/** A preset that ends today, or dates that the user chose. */
export type RangeChoice = ChartSpan | DateRange;

interface VisitRangeCardProps {
  choice: RangeChoice;
  /** The dates that `choice` stands for. */
  range: DateRange;
  error?: string;
  onChange(choice: RangeChoice): void;
}

export function VisitRangeCard({
  choice,
  range,
  error,
  onChange,
}: VisitRangeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function renderDateRow(field: keyof DateRange, label: string, rowError?: string): ReactElement {
    return (
      <DateTimeRow
        mode="date"
        label={label}
        value={toDateAtTime(range[field], 12)}
        valueText={formatDate(range[field])}
        error={rowError}
        onChange={(date) => onChange({ ...range, [field]: toLocalDate(date) })}
      />
    );
  }

  return (
    <Card>
      <ChipGroup
        label={t('reports.visit.period')}
        options={CHART_SPANS.map((value) => ({
          value,
          label: t(`weight.chart.spans.${value}`),
          accessibilityLabel: t(`weight.chart.spanNames.${value}`),
        }))}
        value={typeof choice === 'string' ? choice : null}
        onChange={onChange}
        fills
      />
      <Column gap="none">
        {renderDateRow('startDate', t('reports.visit.from'))}
        <Divider />
        {renderDateRow('endDate', t('reports.visit.to'), error)}
      </Column>
    </Card>
  );
}
