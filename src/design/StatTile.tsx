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

/** A small card with one figure. It belongs in a `TileRow`. */
export function StatTile({ label, value, onPress, children }: StatTileProps): ReactElement {
  return (
    <Card accessible onPress={onPress} style={styles.tile}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 2, padding: 14 } });
