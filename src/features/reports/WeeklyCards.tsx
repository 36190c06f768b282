import type { ReactElement } from 'react';

import type { WeeklyReport } from '@/core/reports/weeklyReport';
import { ListCard } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { Text } from '@/design/Text';
import { TileRow } from '@/design/TileRow';

import { KeyFigureCard } from './KeyFigureCard';
import { describeWeeklyReport } from './keyFigures';
import { getAverageMetrics, type AverageName } from './reportMetrics';
import { useReportContext } from './useReports';
import { WeekChart } from './WeekChart';

export function WeeklyCards({ report }: { report: WeeklyReport }): ReactElement {
  const context = useReportContext();
  const { t, formatters } = context;
  const figures = describeWeeklyReport(context, report);
  const metrics = getAverageMetrics(context);
  const { symptomTallies } = report.week;

  function renderAverageCard(name: AverageName): ReactElement {
    return (
      <KeyFigureCard figure={figures[name]}>
        <WeekChart metric={metrics[name]} days={report.days} />
      </KeyFigureCard>
    );
  }

  return (
    <>
      {renderAverageCard('weightKg')}
      <TileRow minTileWidth={130}>
        <KeyFigureCard figure={figures.doses} isTile />
        <KeyFigureCard figure={figures.symptoms} isTile />
      </TileRow>
      {renderAverageCard('proteinG')}
      {renderAverageCard('kcal')}
      {renderAverageCard('waterMl')}
      {symptomTallies.length > 0 && (
        <ListCard title={t('shell.screens.symptoms')}>
          {symptomTallies.map(({ type, count }) => (
            <ListRow
              key={type}
              title={t(`symptoms.types.${type}`)}
              value={formatters.formatNumber(count)}
              valueColor="symptom"
            />
          ))}
        </ListCard>
      )}
      <Text variant="caption" color="secondaryText" isCentered>
        {t('reports.selfReported')} {t('common.disclaimer')}
      </Text>
    </>
  );
}
