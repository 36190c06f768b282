import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { calculateMuscleGauge, getMuscleGaugeRange } from '@/core/meals/muscleGauge';
import { sumNutrition } from '@/core/meals/nutrition';
import { Card } from '@/design/Card';
import { Column, Divider, Row } from '@/design/layout';
import { ProgressRing } from '@/design/ProgressRing';
import { Text } from '@/design/Text';
import { useToday } from '@/features/data/clock';
import { QueryContent } from '@/features/layout/QueryContent';
import { useProfile } from '@/features/profile/useProfile';

import { MuscleGaugeView } from './MuscleGaugeView';
import { useDailyNutritionQuery } from './useMealQueries';
import { useNutrientProgress, type NutrientProgress } from './useNutrientProgress';

const CARD_HEIGHT = 296;
/** The ring does not grow with the text size. */
const RING_MAX_FONT_SCALE = 1.15;

function NutrientRing({ amountText, targetText, ...progress }: NutrientProgress): ReactElement {
  const textProps = { maxFontSizeMultiplier: RING_MAX_FONT_SCALE, isCentered: true };
  return (
    <Column gap="sm" align="center" fills>
      <ProgressRing {...progress} size={122} strokeWidth={10}>
        <Text variant="title" {...textProps}>
          {amountText}
        </Text>
        <Text variant="caption" color="secondaryText" {...textProps} style={styles.target}>
          {targetText}
        </Text>
      </ProgressRing>
      <Text aria-hidden weight="bold" isCentered>
        {progress.label}
      </Text>
    </Column>
  );
}

/** Today's protein and calories against their targets, and the muscle gauge. */
export function NutritionCard(): ReactElement {
  const today = useToday();
  const { proteinTargetG } = useProfile();
  const query = useDailyNutritionQuery(getMuscleGaugeRange(today));
  const days = query.data ?? [];
  const nutrients = useNutrientProgress(
    sumNutrition(days.filter((day) => day.localDate === today)),
  );
  return (
    <QueryContent query={query} skeletonHeight={CARD_HEIGHT}>
      {() => (
        <Card>
          <Row align="flex-start">
            {nutrients.map((nutrient) => (
              <NutrientRing key={nutrient.tone} {...nutrient} />
            ))}
          </Row>
          <Divider />
          <MuscleGaugeView gauge={calculateMuscleGauge(days, proteinTargetG, today)} />
        </Card>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ target: { fontSize: 12, lineHeight: 16, maxWidth: 92 } });
