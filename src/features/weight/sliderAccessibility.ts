import type { ViewProps } from 'react-native';

import { clamp, type NumberRange } from '@/core/numbers';

interface SliderState {
  label: string;
  valueText: string;
  index: number;
  range: NumberRange;
  onSelect(index: number): void;
}

/** Lets a screen reader step through a control that is otherwise dragged. */
export function getSliderAccessibility({
  label,
  valueText,
  index,
  range,
  onSelect,
}: SliderState): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': Math.round(range.min),
    'aria-valuemax': Math.round(range.max),
    'aria-valuenow': index,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onSelect(clamp(index + (actionName === 'increment' ? 1 : -1), range)),
  };
}
