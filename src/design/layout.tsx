import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme } from './theme';
import { spacing } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fills?: boolean;
}

function getStackStyle({ gap = 'md', align, justify, fills }: StackProps): ViewStyle {
  return {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    ...(fills && { flex: 1 }),
  };
}

export function Column({ gap, align, justify, fills, style, ...props }: StackProps): ReactElement {
  return <View style={[getStackStyle({ gap, align, justify, fills }), style]} {...props} />;
}

export function Row({
  gap,
  align = 'center',
  justify,
  fills,
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.row,
        wraps && styles.wrapping,
        getStackStyle({ gap, align, justify, fills }),
        style,
      ]}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, alignSelf: 'stretch' },
});
