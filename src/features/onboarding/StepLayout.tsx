import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/design/Button';
import { Column } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';

export const STEP_NAMES = [
  'disclaimer',
  'units',
  'body',
  'weight',
  'goal',
  'activity',
  'medication',
  'program',
  'summary',
] as const;
export type StepName = (typeof STEP_NAMES)[number];

/** Keeps a focused input and its error clear of the button above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface StepLayoutProps {
  name: StepName;
  continueLabel?: string;
  onContinue(): void;
  /** Shown above the title. */
  artwork?: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  name,
  continueLabel,
  onContinue,
  artwork,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.step}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {artwork}
        <Column gap="xs" style={styles.heading}>
          <Text role="heading" variant="title" isCentered={!!artwork}>
            {t(`onboarding.steps.${name}.title`)}
          </Text>
          <Text color="secondaryText" isCentered={!!artwork}>
            {t(`onboarding.steps.${name}.description`)}
          </Text>
        </Column>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Button label={continueLabel ?? t('common.continue')} onPress={() => onContinue()} />
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flex: 1 },
  content: { padding: 20, gap: spacing.lg },
  heading: { marginBottom: spacing.xs },
  footer: { paddingHorizontal: 20, paddingTop: spacing.md, backgroundColor: colors.background },
}));
