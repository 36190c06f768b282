import { useWindowDimensions } from 'react-native';

/** In points at the default text size. A 390 pt phone falls below it at 145% text. */
const MIN_RELATIVE_WIDTH = 270;

/** True when text is so large for the window that content side by side must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_RELATIVE_WIDTH;
}
