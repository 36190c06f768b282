import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/design/EmptyState';
import { Column } from '@/design/layout';
import { HealthCard } from '@/features/health/HealthSection';
import { EntryListScreen } from '@/features/layout/EntryListScreen';
import { QueryContent } from '@/features/layout/QueryContent';
import { useSheet } from '@/features/overlays/useSheet';
import { useFormatters } from '@/i18n/useFormatters';

import { CHART_CARD_HEIGHT, ChartCard } from './chart/ChartCard';
import { useRecentWeights, useWeightMutations, useWeightSummaryQuery } from './useWeights';
import { WeightProgress } from './WeightProgress';
import { WeightSheet } from './WeightSheet';

const PROGRESS_HEIGHT = 164;

export function WeightScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatWeight } = useFormatters();
  const { openSheet } = useSheet();
  const { deleteEntry } = useWeightMutations();
  const entries = useRecentWeights();
  const summaryQuery = useWeightSummaryQuery();
  const addAction = {
    label: t('weight.add'),
    icon: Plus,
    onPress: () => openSheet(<WeightSheet />),
  };

  return (
    <EntryListScreen
      title={t('shell.screens.weight')}
      entries={entries}
      addAction={addAction}
      header={
        summaryQuery.data !== null && (
          <>
            <QueryContent query={summaryQuery} skeletonHeight={CHART_CARD_HEIGHT + PROGRESS_HEIGHT}>
              {(summary) =>
                summary && (
                  <>
                    <ChartCard
                      trendKg={summary.trendKg}
                      trendDate={summary.latestEntry.localDate}
                    />
                    <WeightProgress summary={summary} />
                  </>
                )
              }
            </QueryContent>
            <HealthCard />
          </>
        )
      }
      emptyState={
        <Column gap="none">
          <EmptyState
            title={t('weight.emptyTitle')}
            message={t('weight.emptyMessage')}
            action={addAction}
          />
          <HealthCard />
        </Column>
      }
      getRowProps={(entry) => ({
        title: formatDay(entry.localDate),
        subtitle:
          entry.source === 'health'
            ? t('weight.importedTime', { time: formatTime(entry.date) })
            : formatTime(entry.date),
        value: formatWeight(entry.weightKg),
        onPress: () => openSheet(<WeightSheet entry={entry} />),
      })}
      onDelete={deleteEntry}
    />
  );
}
