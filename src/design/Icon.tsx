import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from './colors';
import type { TextColor } from './Text';
import { useTheme } from './theme';
import { useIsRtl } from './useIsRtl';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: TextColor;
  size?: number;
  /** Mirrors the icon in a right-to-left layout. For arrows and chevrons. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  isDirectional,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isRtl = useIsRtl();
  return (
    <View aria-hidden style={isDirectional && isRtl && styles.mirrored}>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted rounded square. */
export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 3,
    backgroundColor: colors.tints[tone],
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
