import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  onPress?: () => void;
  /** A bar, a sparkline or a caption under the value. */
  children?: ReactNode;
}

/** A small card with one figure. Tiles in a `Row` with `align="stretch"` share its width. */
export function StatTile({ label, value, onPress, children }: StatTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 2, padding: 14 } });
