import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from './colors';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

/** A small tinted label that cannot be pressed. */
export function Tag({ label, tone = 'primary', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors.tints[tone] }]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text variant="caption" weight="bold" onTint={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
