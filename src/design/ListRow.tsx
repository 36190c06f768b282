import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import type { Tone } from './colors';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Column } from './layout';
import { Text, type TextColor } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The user's own text, cut to two lines. */
  note?: string;
  icon?: IconComponent;
  tone?: Tone;
  value?: string;
  valueColor?: TextColor;
  /** Shown after `value`. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

/** Has no horizontal padding: it belongs in a card or a sheet. */
export function ListRow({
  title,
  subtitle,
  note,
  icon,
  tone,
  value,
  valueColor,
  trailing,
  hasChevron,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={38} />}
      <Column gap="none" fills>
        <Text weight="semibold">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {!!note && (
          <Text variant="caption" numberOfLines={2}>
            {note}
          </Text>
        )}
      </Column>
      {!!value && (
        <Text
          weight={hasChevron ? 'regular' : 'bold'}
          color={valueColor ?? (hasChevron ? 'secondaryText' : 'text')}
          isEndAligned
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="secondaryText" size={18} isDirectional />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={spacing.md}
          trackColor={{ false: colors.neutral, true: colors.primary }}
          thumbColor={colors.onHeader}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  pressed: { opacity: 0.55 },
  value: { maxWidth: '45%', flexShrink: 0 },
});
