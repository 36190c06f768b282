import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { LocalDate } from '@/core/localDate';
import { getSlotAtHour } from '@/core/meals/mealSlots';
import type { FrequentFood } from '@/core/meals/newMeal';
import { Card } from '@/design/Card';
import { IconTile } from '@/design/Icon';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useIsLargeText } from '@/design/textSpace';
import { radius, spacing } from '@/design/tokens';
import { useNow } from '@/features/data/clock';
import { describeNutrition } from '@/features/foods/describeFood';
import { useFormatters } from '@/i18n/useFormatters';

import { useLogMeal } from './useMealMutations';

/** Keeps the order of the first render, so that a tap does not move the cards. New foods go last. */
function useInitialOrder(frequentFoods: readonly FrequentFood[]): FrequentFood[] {
  const [initialIds] = useState(() => frequentFoods.map(({ food }) => food.id));
  const getRank = ({ food }: FrequentFood): number =>
    initialIds.includes(food.id) ? initialIds.indexOf(food.id) : initialIds.length;
  return [...frequentFoods].sort((first, second) => getRank(first) - getRank(second));
}

interface FrequentStripProps {
  frequentFoods: readonly FrequentFood[];
  localDate: LocalDate;
}

/** One tap logs a food to the current slot today, and to its latest slot on any other day. */
export function FrequentStrip({ frequentFoods, localDate }: FrequentStripProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const logMeal = useLogMeal();
  const hour = useNow().getHours();
  const currentSlot = localDate === formatters.today ? getSlotAtHour(hour) : null;
  const orderedFoods = useInitialOrder(frequentFoods);
  return (
    <Column gap="sm">
      <Row gap="xs" align="baseline" justify="space-between" wraps>
        <Text role="heading" variant="heading">
          {t('meals.logAgain')}
        </Text>
        {currentSlot && (
          <Text variant="caption" color="secondaryText">
            {t(`meals.addsTo.${currentSlot}`)}
          </Text>
        )}
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {orderedFoods.map(({ food, servings, lastSlot }) => {
          const nutrition = describeNutrition(t, formatters, food, servings);
          return (
            <Card
              key={food.id}
              aria-label={t('meals.logFood', { name: food.name })}
              accessibilityHint={nutrition}
              onPress={() =>
                void logMeal({ food, servings, localDate, slot: currentSlot ?? lastSlot })
              }
              style={styles.card}
            >
              <IconTile icon={Plus} size={34} />
              <Column gap="none" style={isLargeText ? styles.wideText : styles.text}>
                <Text weight="bold" numberOfLines={isLargeText ? 2 : 1}>
                  {food.name}
                </Text>
                <Text variant="caption" color="secondaryText">
                  {nutrition}
                </Text>
              </Column>
            </Card>
          );
        })}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margins leave room for the cards' shadows and let them scroll to the screen's edge.
  strip: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingEnd: 14,
    borderRadius: radius.tile,
  },
  text: { maxWidth: 180 },
  wideText: { maxWidth: 250 },
});
