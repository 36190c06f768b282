import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import type { Tone } from './colors';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { Text, type TextColor } from './Text';
import { useIsLargeText, useIsNarrow } from './textSpace';
import { useTheme } from './theme';
import { spacing } from './tokens';

export interface ListRowProps {
  title: string;
  /** Shown after `value`, or after `title` where the row is narrow. */
  tag?: ReactNode;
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

/**
 * Has no horizontal padding: it belongs in a card or a sheet. With large text, `icon` is omitted
 * and `value` moves under `title`.
 */
export function ListRow({
  title,
  tag,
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
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const valueText = !!value && (
    <Text
      weight={hasChevron ? 'regular' : 'bold'}
      color={valueColor ?? (hasChevron ? 'secondaryText' : 'text')}
      isEndAligned={!isLargeText}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} size={38} />}
      <Column gap="none" fills>
        <Row gap="xs" wraps>
          <Text weight="semibold">{title}</Text>
          {isNarrow && tag}
        </Row>
        {isLargeText && valueText}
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
      {!isLargeText && valueText}
      {!isNarrow && tag}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="secondaryText" size={18} isDirectional />}
    </>
  );
  if (!onPress)
    return (
      <View accessible={!trailing} style={styles.row}>
        {content}
      </View>
    );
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
