import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/design/EmptyState';
import { createThemedStyles } from '@/design/theme';

/** A full-screen message that works outside the navigator. */
export function FailurePage(props: ComponentProps<typeof EmptyState>): ReactElement {
  const styles = useStyles();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState mood="caring" {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingTop: 64 },
}));
