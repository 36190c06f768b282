import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  addDays,
  DAYS_PER_WEEK,
  toDateAtTime,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '@/core/localDate';
import { IconButton } from '@/design/Button';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { MIN_TOUCH_SIZE } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { useFirstLogDateQuery } from './useReports';

interface WeekPickerProps {
  week: DateRange;
  /** Receives any date of the chosen week. */
  onChange(localDate: LocalDate): void;
}

/** Steps through the logged weeks. Its title opens the system's date picker. */
export function WeekPicker({ week, onChange }: WeekPickerProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { mode: colorMode } = useTheme();
  const { formatDateRange, localeTag, uses24HourClock, today } = useFormatters();
  const { data: firstLogDate } = useFirstLogDateQuery();
  const [isOpen, setIsOpen] = useState(false);
  const isCurrentWeek = week.endDate >= today;

  return (
    <Column gap="xs">
      <Row gap="none">
        <IconButton
          icon={ChevronLeft}
          label={t('reports.weekly.previous')}
          isDirectional
          isDisabled={!firstLogDate || firstLogDate >= week.startDate}
          onPress={() => onChange(addDays(week.startDate, -DAYS_PER_WEEK))}
        />
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.title}>
          <Text variant="caption" color="secondaryText" isCentered>
            {t(isCurrentWeek ? 'reports.weekly.inProgress' : 'reports.weekly.title')}
          </Text>
          <Text variant="heading" accessibilityLiveRegion="polite" isCentered>
            {formatDateRange(week)}
          </Text>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label={t('reports.weekly.next')}
          isDirectional
          isDisabled={isCurrentWeek}
          onPress={() => onChange(addDays(week.startDate, DAYS_PER_WEEK))}
        />
      </Row>
      {isOpen && (
        <DateTimePicker
          mode="date"
          label={t('reports.date')}
          value={toDateAtTime(week.startDate, 12)}
          maximumDate={toDateAtTime(today, 23, 59)}
          localeTag={localeTag}
          uses24HourClock={uses24HourClock}
          colorMode={colorMode}
          onChange={(date) => onChange(toLocalDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
