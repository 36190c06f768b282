import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS_BY_MODE } from '@/design/colors';
import { FadeIn } from '@/design/FadeIn';
import { Icon } from '@/design/Icon';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_BUTTON_CLEARANCE, MIN_TOUCH_SIZE, radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';

import { ToastContext, type ToastOptions } from './useToast';

const DURATION_MS = 5000;
const ERROR_DURATION_MS = 8000;

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.isError ? ERROR_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ toast, onDismiss }: { toast: ToastOptions; onDismiss(): void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, isError, action } = toast;
  return (
    <KeyboardStickyView
      style={[styles.position, { bottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }]}
    >
      <FadeIn role="status" style={[styles.toast, isError && styles.error]}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color="surface" />
        <View style={styles.message}>
          <Text weight="semibold" color="surface">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text weight="bold" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </FadeIn>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, mode }) => ({
  position: { position: 'absolute', start: spacing.lg, end: spacing.lg },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.tile,
    backgroundColor: colors.text,
    boxShadow: '0 8px 24px rgba(11, 18, 32, 0.25)',
  },
  error: { backgroundColor: colors.symptom },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '45%',
    justifyContent: 'center',
  },
  // The toast inverts the theme, so its accent is that of the other mode.
  actionLabel: { color: COLORS_BY_MODE[mode === 'light' ? 'dark' : 'light'].onTints.primary },
}));
