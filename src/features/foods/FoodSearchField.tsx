import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/core/limits';
import { TextField, type TextFieldProps } from '@/design/TextField';

export function FoodSearchField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('foods.search')}
      placeholder={t('foods.search')}
      isLabelHidden
      icon={Search}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      {...props}
    />
  );
}
