import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { BadgeStatus } from '@/core/achievements/badges';
import { convertKgToUnits } from '@/core/units';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { useFormatters } from '@/i18n/useFormatters';

import { EARNED_PALETTES, LOCKED_PALETTES } from './badgePalettes';
import { BADGE_SHAPES } from './badgeShapes';

const SIZE = 80;
const RIBBON_PATH = 'M18 71h60l-5 10l5 10H18l5-10z';

/** Decorative: the text beside it names the badge. It is gray until the badge is earned. */
export function BadgeArtwork({ badge }: { badge: BadgeStatus }): ReactElement {
  const { mode } = useTheme();
  const { formatNumber, units } = useFormatters();
  const { kind, threshold, earnedDate } = badge;
  const palette = earnedDate ? EARNED_PALETTES[kind] : LOCKED_PALETTES[mode];
  const Shape = BADGE_SHAPES[kind];
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 96 96" style={StyleSheet.absoluteFill}>
        <Shape palette={palette} threshold={threshold} />
        <Path
          d={RIBBON_PATH}
          fill={palette.ribbon}
          stroke={palette.ribbon}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="caption" weight="bold" color="onHeader" allowFontScaling={false} isCentered>
        {formatNumber(kind === 'weight' ? convertKgToUnits(threshold, units) : threshold)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { width: SIZE, height: SIZE, justifyContent: 'flex-end', paddingBottom: 3.5 },
});
