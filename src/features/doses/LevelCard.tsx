import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LevelCurve } from '@/core/medication/levelCurve';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { QueryContent } from '@/features/layout/QueryContent';
import { useFormatters } from '@/i18n/useFormatters';

import { LevelChart } from './LevelChart';
import { useLevelCurveQuery } from './useDoses';

const CARD_HEIGHT = 306;

function CurveCard({ curve }: { curve: LevelCurve }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { projection } = curve;
  const current = formatPercent(projection[0].level);
  const projected = formatPercent(projection[projection.length - 1].level);
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="caption" color="secondaryText">
          {t('doses.level.title')}
        </Text>
        <Row gap="sm" align="baseline" wraps>
          <Text variant="figure">{current}</Text>
          <Text weight="semibold" color="secondaryText">
            {t('doses.level.reference')}
          </Text>
        </Row>
      </Column>
      <LevelChart curve={curve} label={t('doses.level.chartLabel', { current, projected })} />
      <Text variant="caption" color="secondaryText">
        {t('doses.level.caption')}
      </Text>
    </Card>
  );
}

/** Renders nothing when there is no estimate. */
export function LevelCard(): ReactElement {
  return (
    <QueryContent query={useLevelCurveQuery()} skeletonHeight={CARD_HEIGHT}>
      {(curve) => curve && <CurveCard curve={curve} />}
    </QueryContent>
  );
}
