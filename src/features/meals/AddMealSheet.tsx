import ChefHat from 'lucide-react-native/icons/chef-hat';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodDraft } from '@/core/foods/foodDraft';
import { getSlotAtHour } from '@/core/meals/mealSlots';
import type { MealDestination } from '@/core/meals/newMeal';
import { ChipGroup } from '@/design/Chip';
import { Icon, type IconComponent } from '@/design/Icon';
import { ListRow } from '@/design/ListRow';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { TileRow } from '@/design/TileRow';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useNow } from '@/features/data/clock';
import { FoodSearchField } from '@/features/foods/FoodSearchField';
import { QueryContent } from '@/features/layout/QueryContent';
import { Sheet } from '@/features/overlays/Sheet';
import { useSheet } from '@/features/overlays/useSheet';
import { useFormatters } from '@/i18n/useFormatters';

import { FoodSearchResults } from './FoodSearchResults';
import { MealFormSheet } from './MealFormSheet';
import { openMealSource } from './openMealSource';
import { listSlotOptions } from './slotDisplay';
import { useLogMeal } from './useMealMutations';
import { useFoodChoicesQuery, useMealDayQuery } from './useMealQueries';

interface SourceTileProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

function SourceTile({ icon, label, onPress }: SourceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="primary" size={24} />
      <Text variant="caption" weight="bold" onTint="primary" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

/** Offers every way to add a meal. It stays open after a one-tap log, for the meal's next food. */
export function AddMealSheet(props: Partial<MealDestination>): ReactElement {
  const { t } = useTranslation();
  const { formatDay, today } = useFormatters();
  const { openSheet, closeSheet } = useSheet();
  const logMeal = useLogMeal();
  const currentSlot = getSlotAtHour(useNow().getHours());
  const [selectedSlot, setSelectedSlot] = useState(props.slot);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const localDate = props.localDate ?? today;
  const slot = selectedSlot ?? currentSlot;
  const choicesQuery = useFoodChoicesQuery();
  const dayMeals = useMealDayQuery(localDate).data?.meals ?? [];

  function openForm(draft: FoodDraft, servings?: number): void {
    openSheet(
      <MealFormSheet draft={draft} servings={servings} localDate={localDate} slot={slot} />,
    );
  }

  function openSource(pathname: '/scanner' | '/recipes'): void {
    closeSheet();
    openMealSource(pathname, { localDate: props.localDate, slot });
  }

  return (
    <Sheet title={localDate === today ? t('meals.add') : formatDay(localDate)} isFullHeight>
      <ChipGroup
        label={t('common.meal')}
        isLabelHidden
        options={listSlotOptions(t)}
        value={slot}
        onChange={setSelectedSlot}
        fills
      />
      <FoodSearchField value={searchText} onChangeText={setSearchText} />
      {!query && (
        <TileRow minTileWidth={80} gap="sm">
          <SourceTile
            icon={ScanBarcode}
            label={t('meals.scan')}
            onPress={() => openSource('/scanner')}
          />
          <SourceTile
            icon={ChefHat}
            label={t('shell.screens.recipes')}
            onPress={() => openSource('/recipes')}
          />
          <SourceTile icon={PencilLine} label={t('meals.manual')} onPress={() => openForm({})} />
        </TileRow>
      )}
      <QueryContent query={choicesQuery} skeletonHeight={320}>
        {(choices) => (
          <FoodSearchResults
            choices={choices}
            query={query}
            loggedNames={dayMeals.filter((meal) => meal.slot === slot).map((meal) => meal.name)}
            onOpen={({ food, servings }) => openForm(food, servings)}
            onLog={({ food, servings }) => void logMeal({ food, servings, localDate, slot })}
          />
        )}
      </QueryContent>
      {!!query && (
        <ListRow
          icon={PencilLine}
          title={t('meals.addNamed', { name: query })}
          subtitle={t('meals.addNamedHint')}
          hasChevron
          onPress={() => openForm({ name: query })}
        />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.tints.primary,
  },
}));
