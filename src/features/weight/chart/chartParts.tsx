import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { countDaysBetween, type DateRange, type LocalDate } from '@/core/localDate';
import {
  buildDateAxis,
  getDateFraction,
  getWeightFraction,
  type WeightAxis,
} from '@/core/weight/chartAxes';
import type { PlotPoint } from '@/core/weight/chartPlot';
import type { ChartSeries } from '@/core/weight/chartSeries';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import type { DateStyle } from '@/i18n/dateFormatters';
import { useFormatters } from '@/i18n/useFormatters';

export const WEIGHT_LABEL_WIDTH = 36;

const DAYS_PER_YEAR = 365;
const LABEL_HEIGHT = 20;
const DATE_LABEL_WIDTH = 72;
const MARKER_SIZE = 14;
const DATE_STYLES = { day: 'monthDay', month: 'monthShort', year: 'year' } as const;
/** A label nearer to the plot's start would stick out of the card. */
const MIN_DATE_FRACTION = 0.06;
/** The shares of the plot's width that a dose needs for its number, and for its unit too. */
const MIN_DOSE_VALUE_FRACTION = 0.1;
const MIN_DOSE_UNIT_FRACTION = 0.21;

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

export function WeightGrid({ axis }: { axis: WeightAxis }): ReactElement[] {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return axis.ticks.map((tick) => (
    <View
      key={tick}
      style={[styles.gridRow, { bottom: toPercentage(getWeightFraction(tick, axis)) }]}
    >
      <View style={styles.gridLine} />
      <Text variant="micro" color="secondaryText" style={styles.weightLabel}>
        {formatNumber(tick)}
      </Text>
    </View>
  ));
}

/** A ring on the trend line. A selected point also has a vertical line. */
export function PointMarker({
  point,
  isSelected,
}: {
  point: PlotPoint;
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  const left = toPercentage(point.x);
  const y = isSelected ? (point.weightY ?? point.trendY) : point.trendY;
  return (
    <>
      {isSelected && <View style={[styles.cursor, { left }]} />}
      <View style={[styles.marker, { left, bottom: toPercentage(y) }]} />
    </>
  );
}

export function DoseBars({ dosePeriods, range }: ChartSeries): ReactElement {
  const styles = useStyles();
  const { formatDose, formatDoseValue } = useFormatters();
  return (
    <View style={styles.strip}>
      {dosePeriods.map(({ startDate, endDate, doseMg }, index) => {
        const start = getDateFraction(startDate, range);
        const width = getDateFraction(endDate, range) - start;
        return (
          <View
            key={index}
            style={[styles.doseBar, { left: toPercentage(start), width: toPercentage(width) }]}
          >
            {width >= MIN_DOSE_VALUE_FRACTION && (
              <Text variant="micro" weight="semibold" onTint="dose" numberOfLines={1} isCentered>
                {width >= MIN_DOSE_UNIT_FRACTION ? formatDose(doseMg) : formatDoseValue(doseMg)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

export function DateLabels({ range }: { range: DateRange }): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { unit, ticks } = buildDateAxis(range);
  const visibleTicks = ticks.filter((tick) => getDateFraction(tick, range) >= MIN_DATE_FRACTION);
  // A month's name is ambiguous across years, so January shows its year instead.
  const repeatsMonths =
    unit === 'month' && countDaysBetween(range.startDate, range.endDate) > DAYS_PER_YEAR;
  const getStyle = (tick: LocalDate): DateStyle =>
    repeatsMonths && tick.endsWith('-01-01') ? 'year' : DATE_STYLES[unit];
  return (
    <View aria-hidden style={styles.strip}>
      {visibleTicks.map((tick) => (
        <Text
          key={tick}
          variant="micro"
          color="secondaryText"
          numberOfLines={1}
          isCentered
          style={[styles.dateLabel, { left: toPercentage(getDateFraction(tick, range)) }]}
        >
          {formatDate(tick, getStyle(tick))}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gridRow: {
    position: 'absolute',
    left: 0,
    right: -WEIGHT_LABEL_WIDTH,
    height: LABEL_HEIGHT,
    marginBottom: -LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  weightLabel: { width: WEIGHT_LABEL_WIDTH, textAlign: 'right' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.neutral },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginBottom: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  strip: { height: LABEL_HEIGHT, marginTop: spacing.xs },
  doseBar: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.tints.dose,
  },
  dateLabel: { position: 'absolute', width: DATE_LABEL_WIDTH, marginLeft: -DATE_LABEL_WIDTH / 2 },
}));
