import type { BadgeKind } from '@/core/achievements/badges';
import type { ColorMode } from '@/design/colors';

export interface BadgePalette {
  rim: string;
  face: string;
  ribbon: string;
  motif: string;
  accent: string;
}

const EARNED_DETAILS = { motif: '#FFFFFF', accent: '#FFD166' };

/** Earned badges have the same colors in both themes. */
export const EARNED_PALETTES: Record<BadgeKind, BadgePalette> = {
  first_dose: { rim: '#B19CFF', face: '#6D4AE0', ribbon: '#4C2FB0', ...EARNED_DETAILS },
  protein: { rim: '#6FE0BD', face: '#0F9478', ribbon: '#075C4A', ...EARNED_DETAILS },
  streak: { rim: '#FFC078', face: '#E8650F', ribbon: '#9A3E04', ...EARNED_DETAILS },
  weight: { rim: '#93C5FD', face: '#2563EB', ribbon: '#1E3A8A', ...EARNED_DETAILS },
};

export const LOCKED_PALETTES: Record<ColorMode, BadgePalette> = {
  light: {
    rim: '#E6EAF2',
    face: '#C9D2E0',
    ribbon: '#66758C',
    motif: '#FFFFFF',
    accent: '#EBEFF6',
  },
  dark: { rim: '#24304A', face: '#303E5C', ribbon: '#4A5978', motif: '#8493AD', accent: '#5F6F8E' },
};
