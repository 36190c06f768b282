import type { ReactElement } from 'react';

import { MIN_LOGGED_DAY_COUNT } from '@/core/insights/findPatterns';
import { requiresPro, type MergedInsight } from '@/core/insights/mergeInsights';
import { useProAccess } from '@/features/pro/useProAccess';

import { LockedCards } from './LockedCards';
import { PatternCard } from './PatternCard';
import { PlateauCard } from './PlateauCard';
import { LearningCard, NoPatternCard } from './statusCards';

interface InsightListProps {
  insights: MergedInsight[];
  loggedDayCount: number;
}

export function InsightList({ insights, loggedDayCount }: InsightListProps): ReactElement {
  const hasAccess = useProAccess('insights');
  const readableInsights = insights.filter((insight) => hasAccess || !requiresPro(insight));
  const isLearning = loggedDayCount < MIN_LOGGED_DAY_COUNT;
  return (
    <>
      {isLearning && <LearningCard loggedDayCount={loggedDayCount} />}
      {!isLearning && insights.length === 0 && <NoPatternCard loggedDayCount={loggedDayCount} />}
      {readableInsights.map((insight) =>
        insight.kind === 'plateau' ? (
          <PlateauCard key={insight.id} insight={insight} />
        ) : (
          <PatternCard key={insight.id} insight={insight} kind={insight.kind} />
        ),
      )}
      <LockedCards count={insights.length - readableInsights.length} />
    </>
  );
}
