import { LocaleProvider, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useTheme } from '@/design/theme';
import { useIsRtl } from '@/design/useIsRtl';
import { BadgeSync } from '@/features/achievements/BadgeSync';
import { ClockProvider } from '@/features/data/clock';
import { DataProvider } from '@/features/data/DataProvider';
import { LockGate } from '@/features/lock/LockGate';
import { OverlayHost } from '@/features/overlays/OverlayHost';
import { useOptionalProfile } from '@/features/profile/useProfile';

import { BackgroundTasks } from './BackgroundTasks';
import { CrashBoundary } from './CrashBoundary';
import { UserSettingsProvider } from './UserSettingsProvider';

function RootNavigator(): ReactElement {
  const { colors, mode } = useTheme();
  const isRtl = useIsRtl();
  const hasProfile = useOptionalProfile() !== null;
  return (
    <LocaleProvider direction={isRtl ? 'rtl' : 'ltr'}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(main)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </LocaleProvider>
  );
}

function AppContent(): ReactElement {
  const hasProfile = useOptionalProfile() !== null;
  useEffect(() => SplashScreen.hide(), []);
  return (
    <LockGate>
      <CrashBoundary>
        <OverlayHost>
          <RootNavigator />
          <BackgroundTasks />
        </OverlayHost>
        {hasProfile && <BadgeSync />}
      </CrashBoundary>
    </LockGate>
  );
}

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DataProvider>
          <ClockProvider>
            <UserSettingsProvider>
              <AppContent />
            </UserSettingsProvider>
          </ClockProvider>
        </DataProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
