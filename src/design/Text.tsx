import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors, Tone } from './colors';
import { useTheme } from './theme';
import { textVariants, type FontWeight, type TextVariant } from './tokens';

export type TextColor = Exclude<keyof Colors, 'tints' | 'onTints'>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: TextColor;
  /** The tone whose tint is behind the text. Replaces `color`. */
  onTint?: Tone;
  isCentered?: boolean;
  /** Aligns the text with the end of the line, as for a column of figures. */
  isEndAligned?: boolean;
  ref?: Ref<NativeText>;
}

/** Large type grows less than body text, as in the systems' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  title: 1.5,
  heading: 1.8,
  micro: 1.3,
};

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  onTint,
  isCentered,
  isEndAligned,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, typeface } = useTheme();
  // React Native swaps these in a right-to-left layout; its default follows the phone's language.
  const edge = isEndAligned ? 'right' : 'left';
  const token = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typeface.weights[weight ?? token.weight],
        {
          fontSize: token.fontSize,
          lineHeight: Math.round(token.lineHeight * typeface.lineHeightScale),
          color: onTint ? colors.onTints[onTint] : colors[color],
          textAlign: isCentered ? 'center' : edge,
          flexShrink: 1,
        },
        style,
      ]}
      {...props}
    />
  );
}
