import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '@/design/theme';
import { useOptionalProfile } from '@/features/profile/useProfile';

/** The routes that need a profile. */
export function MainLayout(): ReactElement | null {
  const { colors } = useTheme();
  // "Delete all data" removes the profile one render before the router leaves these routes.
  if (!useOptionalProfile()) return null;
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
