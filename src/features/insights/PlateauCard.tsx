import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Insight } from '@/core/entities';
import { plateauFiguresSchema } from '@/core/insights/insightFigures';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { METRIC_ICONS } from '@/design/metricIcons';
import { Text } from '@/design/Text';
import { useFormatters } from '@/i18n/useFormatters';

import { Caption, CardHeader } from './cardParts';

export function PlateauCard({ insight }: { insight: Insight }): ReactElement | null {
  const { t } = useTranslation();
  const figures = plateauFiguresSchema.safeParse(insight.figures).data;
  if (!figures) return null;
  const { trendKg, changeKg, weighInCount } = figures;
  return (
    <Card>
      <CardHeader title={t('insights.titles.plateau')} icon={METRIC_ICONS.weight} />
      <Row align="flex-end">
        <WeekAverage label={t('insights.plateauEarlier')} weightKg={trendKg - changeKg} />
        <WeekAverage label={t('insights.plateauLatest')} weightKg={trendKg} />
      </Row>
      <Caption>{t('insights.plateauEvidence', { count: weighInCount })}</Caption>
    </Card>
  );
}

function WeekAverage({ label, weightKg }: { label: string; weightKg: number }): ReactElement {
  const { formatWeight } = useFormatters();
  return (
    <Column accessible gap="none" fills>
      <Caption>{label}</Caption>
      <Text variant="title">{formatWeight(weightKg)}</Text>
    </Column>
  );
}
