import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NewMeal } from '@/core/meals/newMeal';
import { stepServings } from '@/core/meals/servings';
import { parseNumber } from '@/core/parseNumber';
import { IconButton } from '@/design/Button';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius } from '@/design/tokens';
import { FormNumberField } from '@/features/forms/fields';
import { useFormatters } from '@/i18n/useFormatters';

import type { MealFormValues } from './useMealForm';

interface ServingsFieldProps {
  control: Control<MealFormValues, unknown, NewMeal>;
}

/** A typed number between a minus and a plus button. */
export function ServingsField({ control }: ServingsFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInputNumber } = useFormatters();
  const { field } = useController({ control, name: 'quantity' });

  function changeServings(direction: 1 | -1): void {
    field.onChange(formatInputNumber(stepServings(parseNumber(field.value) ?? 1, direction)));
  }

  return (
    <Column gap="xs">
      <Text variant="caption" color="secondaryText">
        {t('meals.servings')}
      </Text>
      <Row gap="sm" align="flex-start">
        <View style={styles.button}>
          <IconButton
            icon={Minus}
            label={t('meals.fewerServings')}
            color="primary"
            onPress={() => changeServings(-1)}
          />
        </View>
        <FormNumberField
          control={control}
          name="quantity"
          label={t('meals.servings')}
          isLabelHidden
          fills
          style={styles.input}
        />
        <View style={styles.button}>
          <IconButton
            icon={Plus}
            label={t('meals.moreServings')}
            color="primary"
            onPress={() => changeServings(1)}
          />
        </View>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { padding: 3, borderRadius: radius.input, backgroundColor: colors.tints.primary },
  input: { textAlign: 'center' },
}));
