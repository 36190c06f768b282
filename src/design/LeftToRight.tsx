import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

/** A plain object, because `StyleSheet.create` of react-native-web removes `direction`. */
const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };

/**
 * Keeps a drawing, such as a chart or the body map, from mirroring in a right-to-left language.
 * React Native turns `left` into `start` there, which Yoga resolves by the nearest `direction`,
 * so `left` and `right` are physical in `children`.
 */
export function LeftToRight({ style, ...props }: ViewProps): ReactElement {
  return <View style={[LEFT_TO_RIGHT, style]} {...props} />;
}
