import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getProgressAccessibility, toPercent, type ProgressProps } from './ProgressBar';
import { useTheme } from './theme';

interface ProgressRingProps extends ProgressProps {
  size?: number;
  strokeWidth?: number;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  size = 120,
  strokeWidth = 11,
  children,
  ...progress
}: ProgressRingProps): ReactElement {
  const { ratio, tone = 'primary' } = progress;
  const { colors } = useTheme();
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = { cx: center, cy: center, r: ringRadius, strokeWidth, fill: 'none' };
  return (
    <View
      {...getProgressAccessibility(progress)}
      style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.tints[tone]} />
        {ratio > 0 && (
          <Circle
            {...circle}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * toPercent(ratio)) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
