import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from './colors';
import { Icon, type IconComponent } from './Icon';
import { Text, type TextColor } from './Text';
import { useIsLargeText } from './textSpace';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: IconComponent;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const backgroundColor = { solid: colors[tone], tinted: colors.tints[tone], plain: 'transparent' }[
    variant
  ];
  const color: TextColor = variant === 'solid' ? 'onTone' : tone;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && !isLargeText && <Icon icon={icon} color={color} size={18} />}
      <Text weight="bold" color={color} onTint={variant === 'tinted' ? tone : undefined} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: TextColor;
  isDirectional?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDirectional,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.iconButton, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} size={24} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.4 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
