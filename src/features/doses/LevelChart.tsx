import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { toLocalDate } from '@/core/localDate';
import type { LevelCurve, LevelPoint } from '@/core/medication/levelCurve';
import { LeftToRight } from '@/design/LeftToRight';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { useFormatters } from '@/i18n/useFormatters';

const SVG_HEIGHT = 116;
/** Keeps the markers at the edges of the plot inside the drawing. */
const INSET = 7;
const BASELINE_Y = SVG_HEIGHT - INSET;
const LEVEL_AXIS_WIDTH = 38;
const LABEL_HEIGHT = 20;
const TODAY_LABEL_WIDTH = 90;
const GRID_LEVELS = [0, 0.5, 1];
const PROJECTION_DASHES = [4, 5];

function toY(level: number): number {
  return BASELINE_Y - level * (BASELINE_Y - INSET);
}

interface LevelChartProps {
  curve: LevelCurve;
  /** The accessible description. */
  label: string;
}

export function LevelChart({ curve, label }: LevelChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatPercent } = useFormatters();
  const [width, setWidth] = useState(0);
  const { history, projection, doseTimesMs } = curve;
  const [currentPoint] = projection;
  const startMs = history[0].timeMs;
  const endMs = projection[projection.length - 1].timeMs;
  const endX = width - LEVEL_AXIS_WIDTH;

  function toX(timeMs: number): number {
    return INSET + ((timeMs - startMs) / (endMs - startMs)) * (endX - INSET);
  }

  function toPath(points: LevelPoint[]): string {
    const pairs = points.map(
      ({ timeMs, level }) => `${toX(timeMs).toFixed(1)} ${toY(level).toFixed(1)}`,
    );
    return `M${pairs.join('L')}`;
  }

  const nowX = toX(currentPoint.timeMs);
  const historyPath = toPath(history);
  const stroke = {
    stroke: colors.dose,
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={SVG_HEIGHT}>
            <Defs>
              <LinearGradient id="levelArea" x1={0} x2={0} y1={0} y2={1}>
                <Stop offset={0} stopColor={colors.dose} stopOpacity={0.28} />
                <Stop offset={1} stopColor={colors.dose} stopOpacity={0.02} />
              </LinearGradient>
            </Defs>
            {GRID_LEVELS.map(toY).map((y) => (
              <Line key={y} x1={0} x2={endX} y1={y} y2={y} stroke={colors.border} />
            ))}
            <Path d={`${historyPath}V${BASELINE_Y}H${INSET}Z`} fill="url(#levelArea)" />
            <Path d={historyPath} {...stroke} strokeWidth={2.5} />
            <Path
              d={toPath(projection)}
              {...stroke}
              strokeWidth={2}
              strokeDasharray={PROJECTION_DASHES}
            />
            {doseTimesMs.map((timeMs, index) => (
              <Circle key={index} cx={toX(timeMs)} cy={BASELINE_Y} r={2.5} fill={colors.dose} />
            ))}
            <Circle
              cx={nowX}
              cy={toY(currentPoint.level)}
              r={5}
              {...stroke}
              strokeWidth={3}
              fill={colors.surface}
            />
          </Svg>
          {GRID_LEVELS.map((level) => (
            <View key={level} style={[styles.levelLabel, { top: toY(level) - LABEL_HEIGHT / 2 }]}>
              <Text variant="micro" color="secondaryText">
                {formatPercent(level)}
              </Text>
            </View>
          ))}
          <Text variant="micro" color="secondaryText" style={styles.startLabel}>
            {formatDate(toLocalDate(new Date(startMs)), 'monthDay')}
          </Text>
          <Text
            variant="micro"
            weight="bold"
            isCentered
            style={[styles.todayLabel, { left: nowX - TODAY_LABEL_WIDTH / 2 }]}
          >
            {t('common.today')}
          </Text>
        </>
      )}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  chart: { height: SVG_HEIGHT + LABEL_HEIGHT },
  levelLabel: { position: 'absolute', right: 0, height: LABEL_HEIGHT, justifyContent: 'center' },
  startLabel: { position: 'absolute', left: 0, top: SVG_HEIGHT },
  todayLabel: { position: 'absolute', top: SVG_HEIGHT, width: TODAY_LABEL_WIDTH },
});
