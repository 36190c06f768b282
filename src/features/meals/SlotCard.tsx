import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Copy from 'lucide-react-native/icons/copy';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MealEntry, MealSlot } from '@/core/entities';
import type { LocalDate } from '@/core/localDate';
import { sumNutrition } from '@/core/meals/nutrition';
import type { ProteinPacing } from '@/core/meals/proteinPacing';
import { IconButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Icon, IconTile } from '@/design/Icon';
import { Column, Divider, Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { SwipeToDelete } from '@/design/SwipeToDelete';
import { Text } from '@/design/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useSheet } from '@/features/overlays/useSheet';
import { useFormatters } from '@/i18n/useFormatters';

import { EditMealSheet } from './EditMealSheet';
import type { MealDay } from './loadMealData';
import { PacingTip } from './PacingTip';
import { SLOT_ICONS } from './slotDisplay';
import { useCopyMeals, useMealEntryMutations } from './useMealMutations';

function MealRow({ entry }: { entry: MealEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatGrams, formatKcal } = useFormatters();
  const { openSheet } = useSheet();
  const { deleteEntry } = useMealEntryMutations();
  return (
    <SwipeToDelete onDelete={() => void deleteEntry(entry)}>
      <ListRow
        title={entry.name}
        subtitle={t('meals.servingSummary', {
          count: entry.servings,
          kcal: formatKcal(entry.kcal),
        })}
        value={formatGrams(entry.proteinG)}
        valueColor="protein"
        onPress={() => openSheet(<EditMealSheet entry={entry} />)}
      />
    </SwipeToDelete>
  );
}

/** Copies `entries`, which are those of the day before, to `localDate`. */
function CopyRow({
  entries,
  localDate,
}: {
  entries: MealEntry[];
  localDate: LocalDate;
}): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const copyMeals = useCopyMeals();
  return (
    <Touchable onPress={() => void copyMeals(entries, localDate)} style={styles.copyRow}>
      <Icon icon={Copy} color="primary" size={18} />
      <Column gap="none" fills>
        <Text weight="bold" color="primary">
          {t(localDate === today ? 'meals.copyYesterday' : 'meals.copyPreviousDay')}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {entries.map((entry) => entry.name).join(' · ')}
        </Text>
      </Column>
    </Touchable>
  );
}

interface SlotCardProps {
  slot: MealSlot;
  day: MealDay;
  /** Null on any day but today. */
  pacing: ProteinPacing | null;
  onAdd(): void;
}

export function SlotCard({ slot, day, pacing, onAdd }: SlotCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatGrams } = useFormatters();
  const entries = day.meals.filter((entry) => entry.slot === slot);
  const previousEntries = day.previousDayMeals.filter((entry) => entry.slot === slot);
  return (
    <Card testID={`slot-${slot}`} style={styles.card}>
      <Row style={styles.header}>
        <IconTile icon={SLOT_ICONS[slot]} tone="calories" size={34} />
        <Row gap="sm" align="baseline" wraps fills>
          <Text role="heading" variant="heading">
            {t(`meals.slots.${slot}`)}
          </Text>
          {entries.length > 0 && (
            <Text variant="caption" color="secondaryText">
              {t('meals.proteinAmount', { protein: formatGrams(sumNutrition(entries).proteinG) })}
            </Text>
          )}
        </Row>
        <IconButton
          icon={CirclePlus}
          label={t(`meals.addTo.${slot}`)}
          color="primary"
          onPress={onAdd}
        />
      </Row>
      {entries.map((entry) => (
        <Fragment key={entry.id}>
          <Divider />
          <MealRow entry={entry} />
        </Fragment>
      ))}
      {pacing && <PacingTip pacing={pacing} slot={slot} />}
      {entries.length === 0 && previousEntries.length > 0 && (
        <CopyRow entries={previousEntries} localDate={day.localDate} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  header: { marginEnd: -10, paddingVertical: spacing.xs },
  copyRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingStart: spacing.sm,
    paddingVertical: 6,
  },
});
