import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { LeftToRight } from '@/design/LeftToRight';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

const PLOT_HEIGHT = 96;
const BAR_RADIUS = 10;
/** Keeps a very small change from filling the plot. */
const MIN_AXIS_RANGE_KG = 0.5;
const MUTED_BAR_OPACITY = 0.4;

export interface DoseLossBar {
  key: string;
  label: string;
  /** Negative for a loss, which is drawn upward. */
  kgPerWeek: number;
  isHighlighted: boolean;
}

/** The columns wrap, on one scale, when they do not fit a row. */
export function DoseLossChart({ bars }: { bars: DoseLossBar[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeightChange, formatWeightChangeValue, formatWeightValue } = useFormatters();
  const maxLossKg = Math.max(0, ...bars.map((bar) => -bar.kgPerWeek));
  const maxGainKg = Math.max(0, ...bars.map((bar) => bar.kgPerWeek));
  const heightPerKg = PLOT_HEIGHT / Math.max(MIN_AXIS_RANGE_KG, maxLossKg + maxGainKg);
  const descriptions = bars.map((bar) => `${bar.label}: ${formatWeightChange(bar.kgPerWeek)}`);

  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={[t('insights.doseLoss.title'), ...descriptions].join(', ')}
      style={styles.chart}
    >
      {bars.map(({ key, label, kgPerWeek, isHighlighted }) => {
        const lossHeight = Math.max(0, -kgPerWeek) * heightPerKg;
        const gainHeight = Math.max(0, kgPerWeek) * heightPerKg;
        return (
          <View key={key} style={styles.column}>
            <View style={[styles.lossArea, { paddingTop: maxLossKg * heightPerKg - lossHeight }]}>
              <Text
                variant="caption"
                weight="bold"
                isCentered
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {kgPerWeek > 0
                  ? formatWeightChangeValue(kgPerWeek)
                  : formatWeightValue(Math.abs(kgPerWeek))}
              </Text>
              <Bar height={lossHeight} isHighlighted={isHighlighted} />
            </View>
            <View style={{ height: maxGainKg * heightPerKg }}>
              <Bar height={gainHeight} isHighlighted={isHighlighted} isDownward />
            </View>
            <Text variant="micro" color="secondaryText" isCentered style={styles.label}>
              {label}
            </Text>
          </View>
        );
      })}
    </LeftToRight>
  );
}

interface BarProps {
  height: number;
  isHighlighted: boolean;
  isDownward?: boolean;
}

/** The rectangle extends past the baseline, where the viewport cuts off its rounded corners. */
function Bar({ height, isHighlighted, isDownward }: BarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={height}>
      <Rect
        x="15%"
        y={isDownward ? -BAR_RADIUS : 0}
        width="70%"
        height={height + BAR_RADIUS}
        rx={BAR_RADIUS}
        fill={colors.dose}
        opacity={isHighlighted ? 1 : MUTED_BAR_OPACITY}
      />
    </Svg>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.md },
  column: { flexGrow: 1, flexBasis: 48, maxWidth: 104 },
  lossArea: { gap: 2, borderBottomWidth: 1, borderColor: colors.border },
  label: { marginTop: spacing.xs },
}));
