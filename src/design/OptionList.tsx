import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Icon, IconTile, type IconComponent } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useIsLargeText } from './textSpace';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  title: string;
  description?: string;
  icon?: IconComponent;
}

export interface OptionListProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among full-width options that need a description. */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {option.icon && !isLargeText && <IconTile icon={option.icon} size={40} />}
            <Column gap="none" fills>
              <Text weight="bold">{option.title}</Text>
              {!!option.description && (
                <Text variant="caption" color="secondaryText">
                  {option.description}
                </Text>
              )}
            </Column>
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'secondaryText'}
              size={22}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));
