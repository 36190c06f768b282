import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp as clampWorklet,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp, type NumberRange } from '@/core/numbers';
import { STEPS_PER_UNIT } from '@/core/weight/weightInput';
import { LeftToRight } from '@/design/LeftToRight';
import { createThemedStyles } from '@/design/theme';
import { radius } from '@/design/tokens';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { RulerMarks, STEP_WIDTH } from './RulerMarks';
import { getSliderAccessibility } from './sliderAccessibility';

const DECELERATION = 0.992;
const SNAP_DURATION_MS = 80;

interface WeightRulerProps {
  value: number;
  range: NumberRange;
  unit: string;
  onChange: (value: number) => void;
}

/** A scale in tenths that slides under a fixed needle. */
export function WeightRuler({ value, range, unit, onChange }: WeightRulerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatNumber, formatQuantity } = useFormatters();
  const valueStep = Math.round(value * STEPS_PER_UNIT);
  const minStep = range.min * STEPS_PER_UNIT;
  const maxStep = range.max * STEPS_PER_UNIT;
  /** In steps. It follows the finger while `isSliding`, and `value` otherwise. */
  const position = useSharedValue(valueStep);
  const isSliding = useSharedValue(false);

  useEffect(() => {
    if (!isSliding.get()) position.set(valueStep);
  }, [valueStep, isSliding, position]);

  function selectStep(step: number): void {
    haptics.signalSelection();
    onChange(clamp(step / STEPS_PER_UNIT, range));
  }

  useAnimatedReaction(
    () => Math.round(position.get()),
    (step, previousStep) => {
      if (isSliding.get() && step !== previousStep) scheduleOnRN(selectStep, step);
    },
  );

  function snapToStep(isFinished?: boolean): void {
    'worklet';
    if (!isFinished) return;
    position.set(
      withTiming(Math.round(position.get()), { duration: SNAP_DURATION_MS }, (hasSnapped) => {
        if (hasSnapped) isSliding.set(false);
      }),
    );
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .onStart(() => isSliding.set(true))
    .onChange(({ changeX }) => {
      position.set(clampWorklet(position.get() - changeX / STEP_WIDTH, minStep, maxStep));
    })
    .onEnd(({ velocityX }) => {
      const velocity = -velocityX / STEP_WIDTH;
      position.set(
        withDecay({ velocity, deceleration: DECELERATION, clamp: [minStep, maxStep] }, snapToStep),
      );
    });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * STEP_WIDTH }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        {...getSliderAccessibility({
          label: t('weight.ruler'),
          valueText: formatQuantity(formatNumber(value, 1), unit),
          index: valueStep,
          range: { min: minStep, max: maxStep },
          onSelect: selectStep,
        })}
      >
        <LeftToRight style={styles.ruler}>
          <Animated.View aria-hidden style={[styles.origin, slideStyle]}>
            <RulerMarks centerUnit={Math.round(value)} />
          </Animated.View>
          <View style={styles.needle} />
        </LeftToRight>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ruler: {
    height: 76,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.tints.neutral,
  },
  origin: { position: 'absolute', top: 0, left: '50%' },
  needle: {
    width: 4,
    height: 44,
    borderBottomStartRadius: radius.pill,
    borderBottomEndRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
