import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RangeSummary } from '@/core/reports/rangeSummary';
import { buildWeightAxis, getWeightFraction } from '@/core/weight/chartAxes';
import { LeftToRight } from '@/design/LeftToRight';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

import { formatAverage, MISSING_VALUE, type AverageMetric } from './reportMetrics';

const PLOT_HEIGHT = 56;
const LABEL_HEIGHT = 20;
const MIN_BAR_HEIGHT = 4;
const DOT_SIZE = 12;

/** Weights spread over their own range; other metrics start at zero. */
function createScale(metric: AverageMetric, values: number[]): (value: number) => number {
  if (metric.name === 'weightKg') {
    const axis = buildWeightAxis(values);
    return (value) => getWeightFraction(value, axis) * (PLOT_HEIGHT - DOT_SIZE);
  }
  const maxValue = Math.max(1, ...values);
  return (value) => Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT);
}

/** One labelled mark for each of `days`: a dot for weight, a bar for the other metrics. */
export function WeekChart({
  metric,
  days,
}: {
  metric: AverageMetric;
  days: RangeSummary[];
}): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate, today } = useFormatters();
  const values = days.flatMap((day) => day.averages[metric.name] ?? []);
  if (values.length === 0) return null;
  const getHeight = createScale(metric, values);
  const backgroundColor = colors[metric.tone];
  const dayDescriptions = days.map(
    (day) => `${formatDate(day.range.startDate, 'weekday')} ${formatAverage(metric, day)}`,
  );

  function renderMark(value: number, isToday: boolean): ReactElement {
    return metric.name === 'weightKg' ? (
      <View style={[styles.dot, { backgroundColor, marginBottom: getHeight(value) }]} />
    ) : (
      <View
        style={[
          styles.bar,
          isToday && styles.incomplete,
          { backgroundColor, height: getHeight(value) },
        ]}
      />
    );
  }

  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={[metric.dayLabel, ...dayDescriptions].join(', ')}
      style={styles.chart}
    >
      {days.map(({ range, averages: { [metric.name]: value } }) => (
        <View key={range.startDate} style={styles.day}>
          <View style={styles.plot}>
            <Text
              variant="micro"
              weight="semibold"
              color="secondaryText"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value === null ? MISSING_VALUE : metric.formatMark(value)}
            </Text>
            {value !== null && renderMark(value, range.startDate === today)}
          </View>
          <Text variant="micro" color="secondaryText" isCentered>
            {formatDate(range.startDate, 'weekdayNarrow')}
          </Text>
        </View>
      ))}
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row' },
  day: { flex: 1, gap: spacing.xs },
  plot: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  bar: { width: 22, borderTopStartRadius: 7, borderTopEndRadius: 7 },
  incomplete: { opacity: 0.5 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
}));
