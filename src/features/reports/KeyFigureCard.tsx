import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { Tag } from '@/design/Tag';
import { Text } from '@/design/Text';

import type { KeyFigure } from './keyFigures';

interface KeyFigureCardProps {
  figure: KeyFigure;
  /** Takes the height of its line in a `TileRow`. */
  isTile?: boolean;
  children?: ReactNode;
}

export function KeyFigureCard({ figure, isTile, children }: KeyFigureCardProps): ReactElement {
  return (
    <Card style={isTile && styles.tile}>
      <Column accessible gap="none">
        <Text variant="caption" weight="bold" color={figure.tone}>
          {figure.label}
        </Text>
        <Row gap="xs" justify="space-between" wraps style={styles.valueRow}>
          <Text variant="title">{figure.value}</Text>
          {!!figure.change && <Tag label={figure.change} tone={figure.tone} />}
        </Row>
        {figure.details.map((detail) => (
          <Text key={detail} variant="caption" color="secondaryText">
            {detail}
          </Text>
        ))}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  valueRow: { marginVertical: 2 },
});
