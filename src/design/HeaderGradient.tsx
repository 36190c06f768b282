import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from './theme';

/** Fills its parent with the header's blue. */
export function HeaderGradient(): ReactElement {
  const { colors } = useTheme();
  return <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={styles.gradient} />;
}

const styles = StyleSheet.create({
  gradient: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
