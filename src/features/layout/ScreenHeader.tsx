import { router, useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/design/Button';
import { Row } from '@/design/layout';
import { Text, type TextColor } from '@/design/Text';
import { spacing } from '@/design/tokens';

/** A screen opened by a link has no history, so it leads to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens the drawer on a drawer screen, and goes back on any other. */
export function NavigationButton({ color }: { color?: TextColor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (navigation.getState()?.type === 'drawer') {
    return (
      <IconButton
        icon={Menu}
        label={t('shell.openMenu')}
        color={color}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    );
  }
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      color={color}
      onPress={goBack}
      isDirectional
    />
  );
}

export interface ScreenHeaderProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <NavigationButton />
      <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 10, paddingBottom: spacing.xs },
  title: { flex: 1 },
});
