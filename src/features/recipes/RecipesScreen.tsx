import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  filterRecipes,
  MIN_RECIPE_PROTEIN_G,
  RECIPE_TAGS,
  type Recipe,
  type RecipeTag,
} from '@/core/recipes/recipes';
import { Chip } from '@/design/Chip';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { ScreenFrame, useContentPadding } from '@/features/layout/Screen';
import { useMealDestination } from '@/features/meals/useMealDestination';
import { useFormatters } from '@/i18n/useFormatters';

import { RecipeCard } from './RecipeCard';
import { TAG_ICONS } from './recipeLabels';

/** At the default text size, including the gap. Larger text leaves fewer columns. */
const MIN_COLUMN_WIDTH = 165;
const CELL_PADDING = spacing.md / 2;

export function RecipesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatGrams } = useFormatters();
  const { localDate, slot } = useMealDestination();
  const { width, fontScale } = useWindowDimensions();
  const padding = useContentPadding(false);
  const [selectedTags, setSelectedTags] = useState<RecipeTag[]>([]);
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));

  function toggleTag(tag: RecipeTag): void {
    setSelectedTags((tags) =>
      tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag],
    );
  }

  function openRecipe({ id }: Recipe): void {
    router.navigate({ pathname: '/recipe/[id]', params: { id, date: localDate, slot } });
  }

  const header = (
    <Column style={styles.header}>
      <Text color="secondaryText">
        {t('recipes.intro', { protein: formatGrams(MIN_RECIPE_PROTEIN_G) })}
      </Text>
      <Row role="group" aria-label={t('recipes.filters')} gap="sm" wraps>
        {RECIPE_TAGS.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            icon={TAG_ICONS[tag]}
            label={t(`recipes.tags.${tag}`)}
            isSelected={selectedTags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </Row>
    </Column>
  );

  return (
    <ScreenFrame title={t('shell.screens.recipes')}>
      <FlashList
        data={filterRecipes(selectedTags)}
        numColumns={columnCount}
        keyExtractor={(recipe) => recipe.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...padding, paddingHorizontal: spacing.lg - CELL_PADDING }}
        ListHeaderComponent={header}
        renderItem={({ item: recipe }) => (
          <View style={styles.cell}>
            <RecipeCard recipe={recipe} onPress={() => openRecipe(recipe)} />
          </View>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.sm },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
