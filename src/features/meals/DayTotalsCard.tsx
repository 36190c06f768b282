import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Nutrition } from '@/core/meals/nutrition';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { Notice } from '@/design/Notice';
import { ProgressBar } from '@/design/ProgressBar';
import { Text } from '@/design/Text';

import { useNutrientProgress } from './useNutrientProgress';

interface DayTotalsCardProps {
  totals: Nutrition;
  isTargetMetToday: boolean;
}

export function DayTotalsCard({ totals, isTargetMetToday }: DayTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const nutrients = useNutrientProgress(totals);
  return (
    <Card>
      <Row align="stretch">
        {nutrients.map(({ amountText, targetText, ...progress }) => (
          <Column key={progress.tone} gap="xs" justify="space-between" fills>
            <Column aria-hidden gap="none">
              <Text variant="caption" color="secondaryText">
                {progress.label}
              </Text>
              <Row gap="xs" align="baseline" wraps>
                <Text variant="heading">{amountText}</Text>
                <Text variant="caption" color="secondaryText">
                  {targetText}
                </Text>
              </Row>
            </Column>
            <ProgressBar {...progress} />
          </Column>
        ))}
      </Row>
      {isTargetMetToday && (
        <Notice tone="protein" icon={CircleCheck} message={t('meals.pacing.met')} />
      )}
    </Card>
  );
}
