import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/design/Button';
import { FadeIn } from '@/design/FadeIn';
import { Column } from '@/design/layout';
import { useTitleFocus } from '@/design/screenReader';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';

import { useBackButton } from './useBackButton';
import type { ConfirmationOptions } from './useConfirmation';

export interface PendingConfirmation {
  options: ConfirmationOptions;
  resolve(isConfirmed: boolean): void;
}

interface ConfirmationDialogProps {
  options: ConfirmationOptions;
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationDialog({ options, onAnswer }: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleRef = useTitleFocus();
  useBackButton(() => onAnswer(false));
  return (
    <View style={styles.backdrop}>
      <FadeIn
        role="alertdialog"
        aria-label={options.title}
        onAccessibilityEscape={() => onAnswer(false)}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text ref={titleRef} role="heading" variant="title">
            {options.title}
          </Text>
          {!!options.message && <Text color="secondaryText">{options.message}</Text>}
          {options.details}
          <Column gap="sm" style={styles.actions}>
            <Button
              label={options.confirmLabel}
              tone={options.isDestructive ? 'symptom' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={options.cancelLabel ?? t('common.cancel')}
              variant="tinted"
              tone="neutral"
              onPress={() => onAnswer(false)}
            />
          </Column>
        </ScrollView>
      </FadeIn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, raisedSurface }) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    ...raisedSurface,
    width: '100%',
    maxWidth: 380,
    maxHeight: '88%',
    borderRadius: radius.card,
  },
  content: { padding: spacing.xl, gap: spacing.sm },
  actions: { marginTop: spacing.md },
}));
