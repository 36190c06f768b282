import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { clamp } from '@/core/numbers';

import type { Tone } from './colors';
import { useTheme } from './theme';
import { radius } from './tokens';

export interface ProgressProps {
  /** Clamped to the range 0 to 1. */
  ratio: number;
  tone?: Tone;
  /** The accessible name. */
  label: string;
  /** The accessible value, such as "54 of 85 g". */
  valueText?: string;
}

export function toPercent(ratio: number): number {
  return Math.round(clamp(ratio, { min: 0, max: 1 }) * 100);
}

export function getProgressAccessibility({ ratio, label, valueText }: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': toPercent(ratio),
    'aria-valuetext': valueText,
  };
}

export function ProgressBar(props: ProgressProps): ReactElement {
  const { ratio, tone = 'primary' } = props;
  const { colors } = useTheme();
  return (
    <View
      {...getProgressAccessibility(props)}
      style={[styles.track, { backgroundColor: colors.tints[tone] }]}
    >
      <View
        style={[styles.track, { width: `${toPercent(ratio)}%`, backgroundColor: colors[tone] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
});
