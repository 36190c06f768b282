import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from './colors';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { useAnnouncement } from './screenReader';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius } from './tokens';

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Announces the notice when it appears. For warnings and failures. */
  isAlert?: boolean;
  /** Rich text or an action, under `message`. */
  children?: ReactNode;
}

/** A tinted panel for a tip, a warning or a failure. */
export function Notice({
  title,
  message,
  tone = 'primary',
  icon,
  isAlert,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('\n') : undefined);
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors.tints[tone] }]}
    >
      {icon && <Icon icon={icon} color={tone} />}
      <Column gap="xs" fills>
        {!!title && <Text weight="bold">{title}</Text>}
        {!!message && <Text>{message}</Text>}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: 14, borderRadius: radius.tile } });
