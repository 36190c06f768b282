import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';

import { getWeekStart, type LocalDate } from '@/core/localDate';
import { getWeekRange, type WeeklyReport } from '@/core/reports/weeklyReport';
import type { ButtonProps } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { ListRow } from '@/design/ListRow';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen } from '@/features/layout/Screen';
import { LockedTag } from '@/features/pro/LockedTag';

import { renderWeeklyReport } from './print/renderWeeklyReport';
import { useReportExport } from './useReportExport';
import { useDefaultPaperSize, useReportContext, useWeeklyReportQuery } from './useReports';
import { WeeklyCards } from './WeeklyCards';
import { WeekPicker } from './WeekPicker';

export function ReportsScreen(): ReactElement {
  const context = useReportContext();
  const { t, formatters } = context;
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const weekStart = getWeekStart(chosenDate ?? formatters.today, formatters.firstWeekdayIndex);
  const query = useWeeklyReportQuery(weekStart);
  const paperSize = useDefaultPaperSize();
  const { sharePdf, isSharing } = useReportExport();

  function createShareAction(report: WeeklyReport): ButtonProps {
    const fileName = `andante-week-${report.week.range.startDate}.pdf`;
    return {
      label: t('reports.sharePdf'),
      icon: Share,
      isBusy: isSharing,
      onPress: () => sharePdf(fileName, { html: renderWeeklyReport(context, report), paperSize }),
    };
  }

  return (
    <Screen
      title={t('shell.screens.reports')}
      floatingAction={
        query.isSuccess && !query.data.week.isEmpty ? createShareAction(query.data) : undefined
      }
    >
      <ListCard>
        <ListRow
          icon={Stethoscope}
          title={t('reports.visit.title')}
          subtitle={t('pro.features.doctorReport.description')}
          tag={<LockedTag feature="doctorReport" />}
          hasChevron
          onPress={() => router.push('/visit-report')}
        />
      </ListCard>
      <WeekPicker week={getWeekRange(weekStart)} onChange={setChosenDate} />
      <QueryContent query={query} skeletonHeight={520}>
        {(report) =>
          report.week.isEmpty ? (
            <EmptyState
              title={t('reports.weekly.emptyTitle')}
              message={t('reports.weekly.emptyMessage')}
              action={{ label: t('shell.goToToday'), onPress: () => router.navigate('/') }}
            />
          ) : (
            <WeeklyCards report={report} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
