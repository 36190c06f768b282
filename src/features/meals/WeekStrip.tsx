import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getRangeEndingOn,
  listDates,
  type LocalDate,
} from '@/core/localDate';
import { Button, IconButton } from '@/design/Button';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useFormatters } from '@/i18n/useFormatters';

import { useDailyNutritionQuery } from './useMealQueries';

/** Seven days must fit side by side. */
const DAY_MAX_FONT_SCALE = 1.4;

interface DayButtonProps {
  localDate: LocalDate;
  isSelected: boolean;
  hasMeals: boolean;
  onPress(): void;
}

function DayButton({ localDate, isSelected, hasMeals, onPress }: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatters();
  const date = formatDate(localDate, 'full');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={hasMeals ? t('meals.dayWithMeals', { date }) : date}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onTone' : 'secondaryText'}
        maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}
      >
        {formatDate(localDate, 'weekdayNarrow')}
      </Text>
      <Text
        weight="bold"
        color={isSelected ? 'onTone' : 'text'}
        maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}
      >
        {formatNumber(new Date(localDate).getUTCDate())}
      </Text>
      <View
        style={[styles.dot, hasMeals && (isSelected ? styles.selectedDot : styles.loggedDot)]}
      />
    </Touchable>
  );
}

interface WeekStripProps {
  selectedDate: LocalDate;
  onSelect(localDate: LocalDate): void;
}

/** Pages of 7 days. The last page ends today, so that yesterday is always one tap away. */
export function WeekStrip({ selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay, today } = useFormatters();
  // After westward travel, meals can be dated tomorrow.
  const tomorrowQuery = useDailyNutritionQuery(getRangeEndingOn(addDays(today, 1), 1));
  const lastDate = tomorrowQuery.data?.at(0)?.localDate ?? today;
  const pageIndex = Math.floor(countDaysBetween(selectedDate, lastDate) / DAYS_PER_WEEK);
  const range = getRangeEndingOn(addDays(lastDate, -pageIndex * DAYS_PER_WEEK), DAYS_PER_WEEK);
  const { data: loggedDays = [] } = useDailyNutritionQuery(range);

  return (
    <Column gap="none">
      <Row gap="none" style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {formatDay(selectedDate)}
        </Text>
        {selectedDate !== today && (
          <Button
            label={t('common.today')}
            variant="plain"
            isCompact
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          label={t('meals.previousWeek')}
          isDirectional
          onPress={() => onSelect(addDays(selectedDate, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('meals.nextWeek')}
          isDirectional
          isDisabled={pageIndex <= 0}
          onPress={() => onSelect(addDays(selectedDate, DAYS_PER_WEEK))}
        />
      </Row>
      <Row role="radiogroup" aria-label={t('meals.date')} gap="none" style={styles.days}>
        {listDates(range).map((localDate) => (
          <DayButton
            key={localDate}
            localDate={localDate}
            isSelected={localDate === selectedDate}
            hasMeals={loggedDays.some((day) => day.localDate === localDate)}
            onPress={() => onSelect(localDate)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { marginTop: -spacing.xs, marginEnd: -6 },
  title: { flex: 1 },
  // On a 320 pt phone the days extend into the screen's padding.
  days: { alignSelf: 'center', width: '100%', minWidth: DAYS_PER_WEEK * MIN_TOUCH_SIZE },
  day: { flex: 1, alignItems: 'center', paddingVertical: 7, borderRadius: radius.tile },
  selectedDay: { backgroundColor: colors.primary },
  dot: { width: 5, height: 5, marginTop: 2, borderRadius: radius.pill },
  loggedDot: { backgroundColor: colors.protein },
  selectedDot: { backgroundColor: colors.onTone },
}));
