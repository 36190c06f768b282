import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewMeal } from '@/core/meals/newMeal';
import { IconButton } from '@/design/Button';
import { Column, Divider, Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { Tag } from '@/design/Tag';
import { Text } from '@/design/Text';
import { describeFood } from '@/features/foods/describeFood';
import { useFormatters } from '@/i18n/useFormatters';

export type FoodChoice = Pick<NewMeal, 'food' | 'servings'>;

export interface FoodChoiceActions {
  /** The names of the meals that the slot already has. */
  loggedNames: readonly string[];
  onOpen(choice: FoodChoice): void;
  onLog(choice: FoodChoice): void;
}

interface FoodChoiceListProps extends FoodChoiceActions {
  title: string;
  choices: readonly FoodChoice[];
}

/** Each row opens the meal form. Its plus button logs the food as shown. */
export function FoodChoiceList({
  title,
  choices,
  loggedNames,
  onOpen,
  onLog,
}: FoodChoiceListProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (choices.length === 0) return null;

  return (
    <Column gap="none">
      <Text role="heading" variant="caption" weight="bold" color="secondaryText">
        {title}
      </Text>
      {choices.map((choice, index) => {
        const { id, catalogId, name } = choice.food;
        return (
          <Fragment key={id ?? catalogId}>
            {index > 0 && <Divider />}
            <Row gap="xs">
              <Column fills>
                <ListRow
                  title={name}
                  subtitle={describeFood(t, formatters, choice.food, choice.servings)}
                  trailing={
                    loggedNames.includes(name) && <Tag label={t('meals.added')} tone="protein" />
                  }
                  onPress={() => onOpen(choice)}
                />
              </Column>
              <IconButton
                icon={CirclePlus}
                label={t('meals.logFood', { name })}
                color="primary"
                onPress={() => onLog(choice)}
              />
            </Row>
          </Fragment>
        );
      })}
    </Column>
  );
}
