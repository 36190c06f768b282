import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Recipe } from '@/core/recipes/recipes';
import { Card } from '@/design/Card';
import { Column } from '@/design/layout';
import { Text } from '@/design/Text';
import { radius, spacing } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

import { RecipeIllustration } from './RecipeIllustration';
import { formatDuration } from './recipeLabels';

const CARD_PADDING = 6;

export function RecipeCard({ recipe, onPress }: { recipe: Recipe; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const details = [
    formatters.formatKcal(recipe.kcal),
    formatDuration(t, formatters, recipe.minutes),
  ];
  return (
    <Card onPress={onPress} style={styles.card}>
      <RecipeIllustration recipe={recipe} style={styles.illustration} />
      <Column gap="none" style={styles.text}>
        <Text weight="bold" style={styles.name}>
          {t(`recipes.names.${recipe.id}`)}
        </Text>
        <Text variant="caption" weight="bold" color="protein">
          {t('meals.proteinAmount', { protein: formatters.formatGrams(recipe.proteinG) })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {details.join(' · ')}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: CARD_PADDING, gap: 0 },
  illustration: { borderRadius: radius.card - CARD_PADDING },
  text: { flexGrow: 1, padding: spacing.sm },
  name: { flexGrow: 1, marginBottom: spacing.xs },
});
