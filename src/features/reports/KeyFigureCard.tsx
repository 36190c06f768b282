import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { Tag } from '@/design/Tag';
import { Text } from '@/design/Text';

import type { KeyFigure } from './keyFigures';

interface KeyFigureCardProps {
  figure: KeyFigure;
  /** Shares the width of a `Row` with another card. */
  isHalfWidth?: boolean;
  children?: ReactNode;
}

export function KeyFigureCard({ figure, isHalfWidth, children }: KeyFigureCardProps): ReactElement {
  return (
    <Card style={isHalfWidth && styles.halfWidth}>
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
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  valueRow: { marginVertical: 2 },
});
