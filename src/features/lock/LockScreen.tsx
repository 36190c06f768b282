import { StatusBar } from 'expo-status-bar';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/design/Button';
import { Tully } from '@/design/coach/Tully';
import { HeaderGradient } from '@/design/HeaderGradient';
import { Column } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useBackButton } from '@/features/overlays/useBackButton';

import type { LockCover } from './useAppLock';

const MESSAGE_KEYS = {
  locked: 'lock.lockedMessage',
  failed: 'lock.failed',
  turned_off: 'lock.turnedOffMessage',
} as const;

interface LockScreenProps {
  cover: LockCover;
  onUnlock(): void;
  onDismissMessage(): void;
}

export function LockScreen({ cover, onUnlock, onDismissMessage }: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTurnedOff = cover === 'turned_off';

  // The back button must not reach the screens and sheets underneath.
  useBackButton(() => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
    // A tapped reminder opens its sheet under the lock, and the sheet may focus a field.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <View testID="lock-screen" style={styles.screen}>
      <StatusBar style="light" />
      <HeaderGradient />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Column style={[styles.logo, { paddingTop: insets.top + spacing.xl }]}>
          <Tully mood={isTurnedOff ? 'caring' : 'resting'} width={200} />
          <Text variant="figure" color="onHeader">
            {t('common.appName')}
          </Text>
        </Column>
        {cover !== 'obscured' && (
          <Column gap="xl" style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
            <Column gap="sm" aria-live="polite">
              <Text role="heading" variant="title" isCentered>
                {t(isTurnedOff ? 'lock.turnedOffTitle' : 'lock.lockedTitle')}
              </Text>
              <Text color={cover === 'failed' ? 'calories' : 'secondaryText'} isCentered>
                {t(MESSAGE_KEYS[cover])}
              </Text>
            </Column>
            {isTurnedOff ? (
              <Button label={t('common.continue')} onPress={onDismissMessage} />
            ) : (
              <Button label={t('lock.unlock')} icon={FingerprintPattern} onPress={onUnlock} />
            )}
          </Column>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { ...StyleSheet.absoluteFill, backgroundColor: colors.headerStart },
  content: { flexGrow: 1 },
  logo: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  panel: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
