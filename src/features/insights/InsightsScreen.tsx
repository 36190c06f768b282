import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/features/layout/QueryContent';
import { Screen } from '@/features/layout/Screen';

import { DoseLossCard } from './DoseLossCard';
import { DoseWeekCard } from './DoseWeekCard';
import { InsightList } from './InsightList';
import { useDoseLevelsQuery, useInsightsQuery } from './useInsights';

const INSIGHT_LIST_HEIGHT = 340;
const DOSE_LOSS_HEIGHT = 400;

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const insightsQuery = useInsightsQuery();
  const doseLevelsQuery = useDoseLevelsQuery();
  const doseWeek = insightsQuery.data?.doseWeek;

  return (
    <Screen title={t('shell.screens.insights')}>
      <QueryContent query={insightsQuery} skeletonHeight={INSIGHT_LIST_HEIGHT}>
        {({ insights, loggedDayCount }) => (
          <InsightList insights={insights} loggedDayCount={loggedDayCount} />
        )}
      </QueryContent>
      <QueryContent query={doseLevelsQuery} skeletonHeight={DOSE_LOSS_HEIGHT}>
        {(data) => <DoseLossCard {...data} />}
      </QueryContent>
      {doseWeek && <DoseWeekCard days={doseWeek} />}
    </Screen>
  );
}
