import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Photo } from '@/core/entities';
import { Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';

export function PhotoCaption({ photo }: { photo: Photo }): ReactElement {
  const { formatDate, formatWeight } = useFormatters();
  return (
    <Row gap="none" justify="space-between" wraps style={styles.caption}>
      <Text variant="caption" weight="bold">
        {formatDate(photo.localDate)}
      </Text>
      {photo.weightKg !== null && (
        <Text variant="caption" weight="bold" color="primary">
          {formatWeight(photo.weightKg)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ caption: { columnGap: spacing.sm, padding: 6 } });
