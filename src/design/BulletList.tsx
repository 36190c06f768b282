import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text, type TextProps } from './Text';

const BULLET = '•';

export function BulletList({
  items,
  ...textProps
}: { items: readonly string[] } & Pick<TextProps, 'variant' | 'color'>): ReactElement {
  return (
    <Column role="list" gap="xs">
      {items.map((item) => (
        <Row key={item} role="listitem" gap="sm" align="flex-start">
          <Text aria-hidden {...textProps} style={styles.bullet}>
            {BULLET}
          </Text>
          <Text {...textProps}>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ bullet: { flexShrink: 0 } });
