import type { ReactElement } from 'react';

import type { Tone } from './colors';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: IconComponent;
  tone?: Tone;
  fills?: boolean;
  isCompact?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  tone = 'primary',
  fills,
  isCompact,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'onTone' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[
        styles.chip,
        fills && styles.filling,
        (fills || isCompact) && styles.compact,
        isSelected && { backgroundColor: colors[tone], borderColor: colors[tone] },
      ]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="caption" weight="bold" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChipOption<Value> extends Pick<
  ChipProps,
  'label' | 'icon' | 'accessibilityLabel'
> {
  value: Value;
}

export interface ChipGroupProps<Value> extends Pick<ChipProps, 'tone' | 'fills'> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among wrapping chips. With `fills`, the chips share the full width. */
export function ChipGroup<Value extends string | number>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  ...chipProps
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      )}
      <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" wraps>
        {options.map(({ value: optionValue, ...option }) => (
          <Chip
            key={optionValue}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...option}
            {...chipProps}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filling: { flexGrow: 1 },
  compact: { paddingHorizontal: spacing.sm },
}));
