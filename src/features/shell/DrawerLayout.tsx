import { Drawer } from 'expo-router/drawer';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '@/design/textSpace';
import { createThemedStyles, useTheme } from '@/design/theme';

import { DrawerMenu } from './DrawerMenu';

/** Unmounts a hidden drawer screen, so that a save does not reload its queries. Today stays. */
function SelectedScreen({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const isSelected = useNavigationState((state) => state.routes[state.index].name === name);
  return isSelected || name === 'index' ? children : null;
}

export function DrawerLayout(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Drawer
      drawerContent={({ state, navigation }) => (
        <DrawerMenu
          selectedName={state.routes[state.index].name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
      screenLayout={({ route, children }) => (
        <SelectedScreen name={route.name}>{children}</SelectedScreen>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [styles.drawer, isLargeText && styles.wideDrawer],
        sceneStyle: styles.scene,
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('shell.closeMenu'),
      }}
    >
      <Drawer.Screen name="index" />
    </Drawer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  drawer: { width: 288, overflow: 'hidden', backgroundColor: colors.surface },
  wideDrawer: { width: '88%' },
  scene: { backgroundColor: colors.background },
}));
