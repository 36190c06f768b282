import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** The width of a window that would hold as much text at the default text size. */
function useRelativeWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a 320 pt phone, and on a 390 pt phone from 112% text. */
export function useIsNarrow(): boolean {
  return useRelativeWidth() < MIN_REGULAR_WIDTH;
}

/** True when content side by side must stack: on a 390 pt phone, from 145% text. */
export function useIsLargeText(): boolean {
  return useRelativeWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}
