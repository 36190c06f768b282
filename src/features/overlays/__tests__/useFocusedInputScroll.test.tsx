import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

import { spacing } from '@/design/tokens';

import { useFocusedInputScroll } from '../useFocusedInputScroll';

const FOOTER_HEIGHT = 80;
const INPUT_TOP = 500;
const INPUT_HEIGHT = 48;

function Form(): ReactElement {
  const { scrollProps, contentProps } = useFocusedInputScroll(FOOTER_HEIGHT);
  return (
    <ScrollView testID="scroll" {...scrollProps}>
      <View {...contentProps} />
    </ScrollView>
  );
}

function resizeViewport(height: number): void {
  fireEvent(screen.getByTestId('scroll'), 'layout', { nativeEvent: { layout: { height } } });
}

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

beforeEach(() => {
  const input: Pick<View, 'measureLayout'> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, INPUT_TOP, 300, INPUT_HEIGHT),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as View);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  scrollTo.mockClear();
  render(<Form />);
});

test('scrolls the focused input above the footer when the keyboard shortens the sheet', () => {
  resizeViewport(300);

  expect(scrollTo).toHaveBeenCalledWith({
    y: INPUT_TOP + INPUT_HEIGHT + spacing.xl + FOOTER_HEIGHT - 300,
    animated: false,
  });
});

test('does not scroll when the focused input is already visible', () => {
  fireEvent.scroll(screen.getByTestId('scroll'), { nativeEvent: { contentOffset: { y: 450 } } });
  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll while the keyboard is hidden', () => {
  jest.mocked(Keyboard.isVisible).mockReturnValue(false);
  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
