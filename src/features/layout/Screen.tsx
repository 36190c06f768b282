import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/design/Button';
import { FadeIn } from '@/design/FadeIn';
import { Column } from '@/design/layout';
import { useIsLargeText } from '@/design/textSpace';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_BUTTON_CLEARANCE, spacing } from '@/design/tokens';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** The screen's main action. Its icon defaults to a plus. */
  floatingAction?: ButtonProps;
  /** Stays visible under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The padding of scrolling content, which keeps it clear of the home bar and a floating button. */
export function useContentPadding(hasFloatingAction: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  // With large text the button's label can take two lines.
  const buttonClearance = FLOATING_BUTTON_CLEARANCE * (useIsLargeText() ? 1.5 : 1);
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + (hasFloatingAction ? buttonClearance : spacing.xl),
  };
}

/** A screen whose content scrolls by itself, such as a `FlashList`. */
export function ScreenFrame({
  title,
  actions,
  floatingAction,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + spacing.lg;
  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} actions={actions} />
      <FadeIn style={styles.body}>{children}</FadeIn>
      {footer && (
        <Column gap="sm" style={[styles.footer, { paddingBottom: bottom }]}>
          {footer}
        </Column>
      )}
      {floatingAction && (
        <Button icon={Plus} {...floatingAction} style={[styles.floatingAction, { bottom }]} />
      )}
    </View>
  );
}

/** A screen of cards that scrolls and keeps the focused input above the keyboard. */
export function Screen({ children, ...frameProps }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const padding = useContentPadding(!!frameProps.floatingAction);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        // A hardware keyboard can then scroll a screen that has no control.
        tabIndex={0}
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  floatingAction: {
    position: 'absolute',
    end: spacing.lg,
    maxWidth: '90%',
    boxShadow: '0 8px 20px rgba(29, 78, 216, 0.35)',
  },
}));
