import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Keeps a drawing, such as a chart or the body map, from mirroring in a right-to-left language. */
export function LeftToRight({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.leftToRight, style]} {...props} />;
}

const styles = StyleSheet.create({ leftToRight: { direction: 'ltr' } });
