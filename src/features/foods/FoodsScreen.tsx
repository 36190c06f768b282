import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Food } from '@/core/entities';
import { searchByName } from '@/core/foods/foodSearch';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { ListRow } from '@/design/ListRow';
import { Text } from '@/design/Text';
import { radius, spacing } from '@/design/tokens';
import { QueryContent } from '@/features/layout/QueryContent';
import { ScreenFrame, useContentPadding } from '@/features/layout/Screen';
import { useSheet } from '@/features/overlays/useSheet';
import { useFormatters } from '@/i18n/useFormatters';

import { describeFood } from './describeFood';
import { FoodSearchField } from './FoodSearchField';
import { FoodSheet } from './FoodSheet';
import { useFoodIndexQuery } from './useFoods';

function FoodRow({ food }: { food: Food }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { openSheet } = useSheet();
  return (
    <Card style={styles.row}>
      <ListRow
        title={food.name}
        subtitle={describeFood(t, formatters, food)}
        hasChevron
        onPress={() => openSheet(<FoodSheet food={food} />)}
      />
    </Card>
  );
}

export function FoodsScreen(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const [searchText, setSearchText] = useState('');
  const query = useFoodIndexQuery();
  const index = query.isSuccess ? query.data : [];
  const hasFoods = index.length > 0;
  const padding = useContentPadding(hasFoods);
  const addAction = { label: t('foods.add'), icon: Plus, onPress: () => openSheet(<FoodSheet />) };

  const emptyContent = hasFoods ? (
    <Text color="secondaryText" isCentered style={styles.noMatch}>
      {t('foods.noMatch')}
    </Text>
  ) : (
    <View style={styles.emptyState}>
      <EmptyState
        title={t('foods.emptyTitle')}
        message={t('foods.emptyMessage')}
        action={addAction}
      />
    </View>
  );

  return (
    <ScreenFrame title={t('foods.title')} floatingAction={hasFoods ? addAction : undefined}>
      {hasFoods && (
        <View style={styles.search}>
          <FoodSearchField value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlashList
        data={searchByName(index, searchText)}
        keyExtractor={(food) => food.id}
        renderItem={({ item }) => <FoodRow food={item} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ListEmptyComponent={
          <QueryContent query={query} skeletonHeight={320}>
            {() => emptyContent}
          </QueryContent>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { paddingVertical: 2, marginBottom: spacing.sm, borderRadius: radius.tile },
  noMatch: { padding: spacing.xxl },
  emptyState: { marginTop: '25%' },
});
