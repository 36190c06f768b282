import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { STEPS_PER_UNIT } from '@/core/weight/weightInput';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { useFormatters } from '@/i18n/useFormatters';

export const STEP_WIDTH = 10;

const UNIT_WIDTH = STEP_WIDTH * STEPS_PER_UNIT;
const MARKS_HEIGHT = 48;
/** Enough units to fill a tablet, and to stay ahead of a fast slide. */
const UNIT_OFFSETS = [-6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6];
/** The marks of one unit, from half a unit below it. The whole unit's mark is in the middle. */
const MARK_LENGTHS = [24, 15, 15, 15, 15, 34, 15, 15, 15, 15];
const MARKS_PATH = MARK_LENGTHS.map((length, index) => `M${index * STEP_WIDTH} 0v${length}`).join(
  '',
);

/** Draws the units around `centerUnit`, each at its distance from zero. */
export function RulerMarks({ centerUnit }: { centerUnit: number }): ReactElement[] {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return UNIT_OFFSETS.map((offset) => {
    const unit = centerUnit + offset;
    return (
      <View key={unit} style={[styles.unit, { left: (unit - 0.5) * UNIT_WIDTH }]}>
        <Svg
          width={UNIT_WIDTH}
          height={MARKS_HEIGHT}
          viewBox={`-1 0 ${UNIT_WIDTH} ${MARKS_HEIGHT}`}
          style={styles.marks}
        >
          <Path d={MARKS_PATH} stroke={colors.neutral} strokeOpacity={0.6} strokeWidth={1.5} />
        </Svg>
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3} isCentered>
          {formatNumber(unit)}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  unit: { position: 'absolute', width: UNIT_WIDTH },
  // The view box starts one point early, so that the first mark's stroke is not cut.
  marks: { marginLeft: -1 },
});
