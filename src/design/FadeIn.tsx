import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 220;
const RISE_DISTANCE = 8;

/** Fades its children in once, on mount. Reanimated skips this under reduced motion. */
export function FadeIn({ style, ...props }: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[style, fadeStyle]} {...props} />;
}
