import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecipeIngredient } from '@/core/recipes/recipes';
import { Card } from '@/design/Card';
import { Divider, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useFormatters } from '@/i18n/useFormatters';

export function IngredientsCard({
  ingredients,
}: {
  ingredients: RecipeIngredient[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatGrams } = useFormatters();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('recipes.ingredientsTitle')}
      </Text>
      {ingredients.map(({ id, grams }) => (
        <Fragment key={id}>
          <Divider />
          <Row accessible justify="space-between">
            <Text>{t(`recipes.ingredients.${id}`)}</Text>
            <Text weight="bold" style={styles.amount}>
              {formatGrams(grams)}
            </Text>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
