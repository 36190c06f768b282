import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BAND_START_PERCENTS,
  MIN_GAUGE_DAY_COUNT,
  MUSCLE_BANDS,
  type MuscleBand,
  type MuscleGauge,
} from '@/core/meals/muscleGauge';
import type { Tone } from '@/design/colors';
import { Column, Row } from '@/design/layout';
import { getProgressAccessibility } from '@/design/ProgressBar';
import { Tag } from '@/design/Tag';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radius } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

const MARKER_SIZE = 16;
const BAND_TONES: Record<MuscleBand, Tone> = { low: 'calories', fair: 'protein', good: 'protein' };

function getBandWidthPercent(index: number): number {
  const nextBand = MUSCLE_BANDS.at(index + 1);
  const endPercent = nextBand ? BAND_START_PERCENTS[nextBand] : 100;
  return endPercent - BAND_START_PERCENTS[MUSCLE_BANDS[index]];
}

/** Three bands with a marker on the current one. Without `reading`, all bands are neutral. */
function GaugeTrack({
  reading,
}: {
  reading?: { band: MuscleBand; percent: number };
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const activeColor = reading && colors[BAND_TONES[reading.band]];
  return (
    <Row gap="none" style={styles.track}>
      {MUSCLE_BANDS.map((band, index) => (
        <View key={band} style={{ width: `${getBandWidthPercent(index)}%` }}>
          <View style={[styles.band, band === reading?.band && { backgroundColor: activeColor }]} />
        </View>
      ))}
      {reading && (
        <View style={[styles.marker, { start: `${reading.percent}%`, borderColor: activeColor }]} />
      )}
    </Row>
  );
}

export function MuscleGaugeView({ gauge }: { gauge: MuscleGauge }): ReactElement {
  const { t } = useTranslation();
  const { formatGrams, formatPercent } = useFormatters();
  const reading = gauge.status === 'ready' ? gauge : undefined;
  const label = t('meals.gauge.title');
  const ratio = (reading?.percent ?? 0) / 100;
  const valueText = reading
    ? t(`meals.gauge.bands.${reading.band}`, { percent: formatPercent(ratio) })
    : t('meals.gauge.notEnoughData');
  return (
    <Column gap="sm">
      <Row gap="xs" justify="space-between" wraps>
        <Text weight="bold">{label}</Text>
        <Tag label={valueText} tone={reading ? BAND_TONES[reading.band] : 'neutral'} />
      </Row>
      <View {...getProgressAccessibility({ ratio, label, valueText })}>
        <GaugeTrack reading={reading} />
      </View>
      <Text variant="caption" color="secondaryText">
        {reading
          ? t('meals.gauge.average', { protein: formatGrams(reading.averageProteinG) })
          : t('meals.gauge.daysNeeded', { count: MIN_GAUGE_DAY_COUNT - gauge.dayCount })}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: MARKER_SIZE },
  band: {
    height: 8,
    marginHorizontal: 1.5,
    borderRadius: radius.pill,
    backgroundColor: colors.tints.neutral,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    borderWidth: 3.5,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
