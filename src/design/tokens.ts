export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { input: 14, tile: 18, card: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
/** The space that scrolling content leaves for a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export type FontWeight = 'regular' | 'semibold' | 'bold';

interface TextVariantToken {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
}

export const textVariants = {
  figure: { fontSize: 34, lineHeight: 42, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  heading: { fontSize: 17, lineHeight: 23, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  /** Chart axes and marks only. */
  micro: { fontSize: 11, lineHeight: 15, weight: 'regular' },
} as const satisfies Record<string, TextVariantToken>;

export type TextVariant = keyof typeof textVariants;
