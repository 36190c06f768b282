import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/core/localDate';
import { CHART_SPANS, type ChartSpan } from '@/core/weight/chartSeries';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chip';
import { QueryContent } from '@/features/layout/QueryContent';

import { ChartHeader, type CurrentTrend } from './ChartHeader';
import { useChartCanvasQuery } from './useChartCanvasQuery';
import { WeightChart } from './WeightChart';
import { useChartSeriesQuery } from '../useWeights';

export const CHART_CARD_HEIGHT = 380;

export function ChartCard(currentTrend: CurrentTrend): ReactElement {
  const { t } = useTranslation();
  const [span, setSpan] = useState<ChartSpan>('3M');
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const canvasQuery = useChartCanvasQuery();
  const seriesQuery = useChartSeriesQuery(span);
  const selectedPoint = seriesQuery.data?.points.find((point) => point.localDate === selectedDate);

  function selectSpan(nextSpan: ChartSpan): void {
    setSpan(nextSpan);
    setSelectedDate(null);
  }

  return (
    <QueryContent query={canvasQuery} skeletonHeight={CHART_CARD_HEIGHT}>
      {(Canvas) => (
        <QueryContent query={seriesQuery} skeletonHeight={CHART_CARD_HEIGHT}>
          {(series) => (
            <Card>
              <ChartHeader
                {...currentTrend}
                startTrendKg={series.startTrendKg}
                selectedPoint={selectedPoint}
                onClearSelection={() => setSelectedDate(null)}
              />
              <WeightChart
                Canvas={Canvas}
                series={series}
                selectedPoint={selectedPoint}
                onSelect={setSelectedDate}
              />
              <ChipGroup
                label={t('weight.chart.range')}
                isLabelHidden
                fills
                value={span}
                onChange={selectSpan}
                options={CHART_SPANS.map((value) => ({
                  value,
                  label: t(`weight.chart.spans.${value}`),
                  accessibilityLabel: t(`weight.chart.spanNames.${value}`),
                }))}
              />
            </Card>
          )}
        </QueryContent>
      )}
    </QueryContent>
  );
}
