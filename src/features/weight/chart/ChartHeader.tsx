import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countDaysBetween, type LocalDate } from '@/core/localDate';
import type { ChartPoint } from '@/core/weight/chartSeries';
import { TREND_DAY_COUNT } from '@/core/weight/weightTrend';
import { IconButton } from '@/design/Button';
import { Column, Row } from '@/design/layout';
import { Tag } from '@/design/Tag';
import { Text } from '@/design/Text';
import { MIN_TOUCH_SIZE } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

import { describePoint } from './describePoint';

/** A smaller change would show as zero. */
const MIN_SHOWN_CHANGE_KG = 0.05;

export interface CurrentTrend {
  trendKg: number;
  /** The day of the latest weigh-in. */
  trendDate: LocalDate;
}

interface ChartHeaderProps extends CurrentTrend {
  startTrendKg: number | null;
  selectedPoint: ChartPoint | undefined;
  onClearSelection(): void;
}

function ChangeTag({ startKg, endKg }: { startKg: number; endKg: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent, formatWeightChange } = useFormatters();
  const changeKg = endKg - startKg;
  if (Math.abs(changeKg) < MIN_SHOWN_CHANGE_KG) return null;
  return (
    <Tag
      tone={changeKg < 0 ? 'protein' : 'primary'}
      label={t('weight.chart.change', {
        change: formatWeightChange(changeKg),
        percent: formatPercent(Math.abs(changeKg) / startKg, 1),
      })}
    />
  );
}

/** Shows the current trend and its change over the range, or the point that the user touched. */
export function ChartHeader({
  trendKg,
  trendDate,
  startTrendKg,
  selectedPoint,
  onClearSelection,
}: ChartHeaderProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isOutdated = countDaysBetween(trendDate, formatters.today) >= TREND_DAY_COUNT;
  const trendLabel = isOutdated
    ? t('weight.averageOnDate', { date: formatters.formatDate(trendDate) })
    : t('weight.average');
  const { label, weightKg } = selectedPoint
    ? describePoint(t, formatters, selectedPoint)
    : { label: trendLabel, weightKg: trendKg };
  return (
    <Column gap="none">
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Row gap="xs" justify="space-between" wraps style={styles.figureRow}>
        <Row gap="xs" align="baseline">
          <Text variant="figure">{formatters.formatWeightValue(weightKg)}</Text>
          <Text weight="semibold" color="secondaryText">
            {formatters.weightUnit}
          </Text>
        </Row>
        {selectedPoint ? (
          <IconButton
            icon={X}
            label={t('common.close')}
            color="secondaryText"
            onPress={onClearSelection}
          />
        ) : (
          startTrendKg !== null && <ChangeTag startKg={startTrendKg} endKg={trendKg} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ figureRow: { minHeight: MIN_TOUCH_SIZE } });
