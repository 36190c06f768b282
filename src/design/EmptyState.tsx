import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { CoachMood } from '@/core/coachMood';

import { Button, type ButtonProps } from './Button';
import { Tully } from './coach/Tully';
import { Column } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

interface EmptyStateProps {
  title: string;
  message: string;
  mood?: CoachMood;
  action?: ButtonProps;
  /** Further actions, under `action`. */
  children?: ReactNode;
}

/** Fills the screen for an empty, locked or failed state. */
export function EmptyState({
  title,
  message,
  mood = 'resting',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" gap="sm" style={styles.container}>
      <View style={styles.halo}>
        <Tully mood={mood} width={148} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: 64,
  },
  halo: {
    width: 196,
    height: 196,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tints.primary,
  },
  message: { maxWidth: 320, marginBottom: spacing.md },
  action: { minWidth: 220 },
}));
