import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/design/StatTile';
import { Text } from '@/design/Text';
import { useFormatters } from '@/i18n/useFormatters';

import { useWeightSummaryQuery } from './useWeights';

export const MISSING_FIGURE = '–';

/** Today's half-width tile. It opens the Weight screen. */
export function WeightTrendTile(): ReactElement {
  const { t } = useTranslation();
  const { formatWeight, formatWeightChange } = useFormatters();
  const { data: summary } = useWeightSummaryQuery();
  return (
    <StatTile
      label={t('weight.trend')}
      value={summary ? formatWeight(summary.trendKg) : MISSING_FIGURE}
      onPress={() => router.navigate('/weight')}
    >
      <Text variant="caption" color="secondaryText">
        {summary?.rate
          ? t('weight.changePerWeek', { change: formatWeightChange(summary.rate.kgPerWeek) })
          : t('weight.average')}
      </Text>
    </StatTile>
  );
}
