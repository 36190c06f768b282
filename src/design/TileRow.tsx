import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from './layout';
import type { spacing } from './tokens';

interface TileRowProps {
  /** At the default text size. It grows with the text. */
  minTileWidth: number;
  gap?: keyof typeof spacing;
  /** A child with `flexGrow` takes the height of its line. */
  children: ReactNode;
}

/** Gives its children equal widths, and wraps them instead of their words. */
export function TileRow({ minTileWidth, gap, children }: TileRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minTileWidth * fontScale;
  return (
    <Row gap={gap} align="stretch" wraps>
      {Children.map(
        children,
        (child) => child && <View style={[styles.tile, { flexBasis }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexShrink: 1 } });
