import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findRecipe, type Recipe } from '@/core/recipes/recipes';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Row } from '@/design/layout';
import { StatTile } from '@/design/StatTile';
import { Tag } from '@/design/Tag';
import { Text } from '@/design/Text';
import { TileRow } from '@/design/TileRow';
import { radius } from '@/design/tokens';
import { Screen } from '@/features/layout/Screen';
import { MealFormSheet } from '@/features/meals/MealFormSheet';
import { useMealDestination } from '@/features/meals/useMealDestination';
import { useSheet } from '@/features/overlays/useSheet';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useFormatters } from '@/i18n/useFormatters';

import { IngredientsCard } from './IngredientsCard';
import { RecipeIllustration } from './RecipeIllustration';
import { formatDuration, TAG_ICONS } from './recipeLabels';
import { RecipeMarkdown } from './RecipeMarkdown';

/** `steps` has one step on each line. */
function buildMethodMarkdown(title: string, steps: string): string {
  return `## ${title}\n\n${steps.replace(/^/gm, '1. ')}`;
}

function RecipeDetail({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { openSheet } = useSheet();
  const destination = useMealDestination();
  const name = t(`recipes.names.${recipe.id}`);

  function showMeals(): void {
    router.dismissTo({ pathname: '/meals', params: { date: destination.localDate } });
  }

  function openMealForm(): void {
    const draft = {
      name,
      kcalPerServing: recipe.kcal,
      proteinGPerServing: recipe.proteinG,
      catalogId: `recipe:${recipe.id}`,
    };
    openSheet(<MealFormSheet draft={draft} {...destination} onSaved={showMeals} />);
  }

  return (
    <Screen
      title={t('recipes.detailTitle')}
      footer={<Button label={t('recipes.logAsMeal')} icon={Plus} onPress={openMealForm} />}
    >
      <RecipeIllustration recipe={recipe} style={styles.illustration} />
      <Text role="heading" variant="title">
        {name}
      </Text>
      {recipe.tags.length > 0 && (
        <Row gap="sm" wraps>
          {recipe.tags.map((tag) => (
            <Tag key={tag} icon={TAG_ICONS[tag]} label={t(`recipes.tags.${tag}`)} />
          ))}
        </Row>
      )}
      <TileRow minTileWidth={88}>
        <StatTile label={t('common.protein')} value={formatters.formatGrams(recipe.proteinG)} />
        <StatTile label={t('common.calories')} value={formatters.formatNumber(recipe.kcal)} />
        <StatTile label={t('recipes.time')} value={formatDuration(t, formatters, recipe.minutes)} />
      </TileRow>
      <IngredientsCard ingredients={recipe.ingredients} />
      <Card>
        <RecipeMarkdown
          source={buildMethodMarkdown(t('recipes.method'), t(`recipes.steps.${recipe.id}`))}
        />
      </Card>
      <Text variant="caption" color="secondaryText" isCentered>
        {t('recipes.credit')}
      </Text>
    </Screen>
  );
}

export function RecipeScreen(): ReactElement {
  const recipe = findRecipe(useLocalSearchParams<{ id: string }>().id);
  return recipe ? <RecipeDetail recipe={recipe} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  illustration: { aspectRatio: 16 / 10, borderRadius: radius.card },
});
