import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

/** Longer than an overlay's animation, during which a screen reader ignores a focus request. */
const FOCUS_DELAY_MS = 400;

/** Speaks `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Returns the ref for an overlay's title, which takes the screen reader's focus on mount. */
export function useTitleFocus(): RefObject<Text | null> {
  const titleRef = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return titleRef;
}
