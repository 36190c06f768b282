import Flag from 'lucide-react-native/icons/flag';
import MoveRight from 'lucide-react-native/icons/move-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { Notice } from '@/design/Notice';
import { StatTile } from '@/design/StatTile';
import { TileRow } from '@/design/TileRow';
import { useFormatters } from '@/i18n/useFormatters';

import type { WeightSummary } from './loadWeightSummary';
import { MISSING_FIGURE } from './WeightTrendTile';

/** The plateau banner, the key figures and the goal's projection. */
export function WeightProgress({ summary }: { summary: WeightSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatWeight, formatWeightChange } = useFormatters();
  const { profile, trendKg, rate, plateau, projection } = summary;
  const tiles = [
    {
      label: t('weight.perWeek'),
      value: rate ? formatWeightChange(rate.kgPerWeek) : MISSING_FIGURE,
    },
    { label: t('weight.toGoal'), value: formatWeight(Math.max(0, trendKg - profile.goalWeightKg)) },
    { label: t('weight.calorieGoal'), value: formatNumber(profile.calorieGoal) },
  ];
  return (
    <>
      {plateau && (
        <Notice
          icon={MoveRight}
          title={t('weight.plateau.title')}
          message={t('weight.plateau.message', { weight: formatWeight(plateau.trendKg) })}
        />
      )}
      <TileRow minTileWidth={100}>
        {tiles.map((tile) => (
          <StatTile key={tile.label} {...tile} />
        ))}
      </TileRow>
      <ListCard>
        <ListRow
          icon={Flag}
          tone={projection.status === 'goal_too_low' ? 'calories' : 'primary'}
          title={t('weight.goal.title', { weight: formatWeight(profile.goalWeightKg) })}
          subtitle={
            projection.status === 'projected'
              ? t('weight.goal.projected', { month: formatDate(projection.goalDate, 'monthYear') })
              : t(`weight.goal.${projection.status}`)
          }
        />
      </ListCard>
    </>
  );
}
