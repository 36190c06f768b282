import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RECIPES, type Recipe } from '@/core/recipes/recipes';
import type { Tone } from '@/design/colors';
import { useTheme } from '@/design/theme';

import { DishDrawing } from './artwork/DishDrawing';

/** An odd count, so that no tint repeats down a column of the grid. */
const BACKDROP_TONES: readonly Tone[] = ['symptom', 'water', 'protein', 'calories', 'dose'];

export function RecipeIllustration({
  recipe,
  style,
}: {
  recipe: Recipe;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { colors } = useTheme();
  const tone = BACKDROP_TONES[RECIPES.indexOf(recipe) % BACKDROP_TONES.length];
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: colors.tints[tone] }, style]}>
      <DishDrawing recipeId={recipe.id} />
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { width: '100%', aspectRatio: 4 / 3 } });
