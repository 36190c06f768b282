import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EverydayFoodKey } from '@/core/foods/everydayFoods';
import type { FoodDetails } from '@/core/foods/foodDraft';
import { buildSearchIndex, searchFoods, type SearchIndex } from '@/core/foods/foodSearch';
import { Text } from '@/design/Text';
import { translateEverydayFoods, type TranslatedFood } from '@/features/foods/describeFood';
import { useFormatters } from '@/i18n/useFormatters';

import { FoodChoiceList, type FoodChoice, type FoodChoiceActions } from './FoodChoiceList';
import type { FoodChoices } from './loadMealData';

const MAX_RESULT_COUNT = 15;
/** Protein-rich foods that are listed before the user types. */
const SUGGESTED_FOOD_KEYS: readonly EverydayFoodKey[] = [
  'greekYogurtNonfat',
  'cottageCheese',
  'boiledEgg',
  'chickenBreastGrilled',
  'salmonBaked',
  'tunaCanned',
  'tofu',
  'proteinShake',
];

interface FoodSearchResultsProps extends FoodChoiceActions {
  choices: FoodChoices;
  /** While empty, the frequent and suggested foods are listed. */
  query: string;
}

function toChoices(foods: readonly FoodDetails[]): FoodChoice[] {
  return foods.slice(0, MAX_RESULT_COUNT).map((food) => ({ food, servings: 1 }));
}

function useEverydayFoodIndex(): SearchIndex<TranslatedFood> {
  const { t } = useTranslation();
  return buildSearchIndex(translateEverydayFoods(t, useFormatters()));
}

export function FoodSearchResults({
  choices,
  query,
  ...actions
}: FoodSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const everydayIndex = useEverydayFoodIndex();
  const { ownFoods, bundledFoods } = searchFoods(choices.ownFoodIndex, everydayIndex, query);
  const everydayFoods = query
    ? bundledFoods
    : bundledFoods.filter((food) => SUGGESTED_FOOD_KEYS.includes(food.key));
  return (
    <>
      {query ? (
        <FoodChoiceList title={t('foods.title')} choices={toChoices(ownFoods)} {...actions} />
      ) : (
        <FoodChoiceList title={t('meals.logAgain')} choices={choices.frequentFoods} {...actions} />
      )}
      <FoodChoiceList title={t('foods.everyday')} choices={toChoices(everydayFoods)} {...actions} />
      {everydayFoods.length > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('foods.credit')}
        </Text>
      )}
    </>
  );
}
