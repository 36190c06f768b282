import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { spacing } from '@/design/tokens';

interface FocusedInputScroll {
  scrollProps: Required<Pick<ScrollViewProps, 'onLayout' | 'onScroll'>> & {
    ref: RefObject<ScrollView | null>;
  };
  /** For the scroll view's only child. */
  contentProps: { ref: RefObject<View | null>; onFocus(): void };
}

/**
 * Keeps the focused input above a footer that covers the last `footerHeight` points of a scroll view.
 * The sheet library shortens a tall sheet for the keyboard, but does not scroll its content.
 */
export function useFocusedInputScroll(footerHeight: number): FocusedInputScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + spacing.xl + footerHeight - viewportHeightRef.current;
        // An input that is taller than the free space keeps its first line visible.
        const offset = Math.min(minOffset, top);
        if (offset > scrollOffsetRef.current) {
          scrollRef.current?.scrollTo({ y: offset, animated: false });
        }
      },
    );
  }

  const handleKeyboardShow = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return {
    scrollProps: {
      ref: scrollRef,
      onLayout({ nativeEvent }) {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollToFocusedInput();
      },
      onScroll({ nativeEvent }) {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
    },
    contentProps: { ref: contentRef, onFocus: scrollToFocusedInput },
  };
}
