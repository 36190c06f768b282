import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { Text } from '@/design/Text';
import { useFormatters } from '@/i18n/useFormatters';

/** Takes the position and the height of the button that started the task. */
export function TaskProgress({ label, ratio }: { label: string; ratio: number }): ReactElement {
  const { formatPercent } = useFormatters();
  return (
    <Column gap="sm" justify="center" style={styles.container}>
      <Row aria-hidden justify="space-between">
        <Text weight="semibold">{label}</Text>
        <Text color="secondaryText">{formatPercent(ratio)}</Text>
      </Row>
      <ProgressBar label={label} ratio={ratio} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { minHeight: 52 } });
