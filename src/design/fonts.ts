import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import type { TextStyle } from 'react-native';

import type { FontWeight } from './tokens';

export const FONT_ASSETS = { Manrope_500Medium, Manrope_600SemiBold, Manrope_700Bold };

export interface Typeface {
  weights: Record<FontWeight, Pick<TextStyle, 'fontFamily' | 'fontWeight'>>;
  lineHeightScale: number;
}

export const MANROPE_TYPEFACE: Typeface = {
  weights: {
    regular: { fontFamily: 'Manrope_500Medium' },
    semibold: { fontFamily: 'Manrope_600SemiBold' },
    bold: { fontFamily: 'Manrope_700Bold' },
  },
  lineHeightScale: 1,
};

/** For scripts that Manrope lacks. Their stacked marks need taller lines. */
export const SYSTEM_TYPEFACE: Typeface = {
  weights: {
    regular: { fontWeight: '400' },
    semibold: { fontWeight: '600' },
    bold: { fontWeight: '700' },
  },
  lineHeightScale: 1.12,
};
