import type { ReactElement } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { InjectionSite } from '@/core/entities';
import { useTheme } from '@/design/theme';

export const FIGURE_WIDTH = 240;
export const FIGURE_HEIGHT = 296;

/**
 * In points, with `x` measured from the figure's center line. The figure is a mirror image: the
 * user's left is on the left. Neighbouring sites are at least one touch target apart.
 */
export const SITE_POSITIONS: Record<InjectionSite, { x: number; y: number }> = {
  abd_ul: { x: -22, y: 140 },
  abd_ur: { x: 22, y: 140 },
  abd_ll: { x: -22, y: 184 },
  abd_lr: { x: 22, y: 184 },
  thigh_l: { x: -30, y: 248 },
  thigh_r: { x: 30, y: 248 },
  arm_l: { x: -66, y: 115 },
  arm_r: { x: 66, y: 115 },
};

/** The right half. It overlaps the center line by 1 point, so the two halves leave no seam. */
const HALF_SILHOUETTE_PATH = [
  'M-1 2H0C13 2 22 11 22 25C22 35 19 43 14 48C13 52 13 56 15 59',
  'C20 66 35 67 47 71C64 76 73 86 78 100C83 114 88 127 92 141C98 157 100 174 104 190',
  'C106 198 112 206 112 215C112 224 108 229 104 228C100 227 98 222 96 216',
  'C94 220 89 219 89 213C89 207 91 202 88 196C81 182 73 169 68 155C64 144 57 134 52 122',
  'C51 119 48 119 48 123C47 131 47 139 47 147C48 165 57 180 57 206C57 240 51 270 46 304',
  'H14C12 276 5 252 4 227C4 223 2 221 0 221H-1Z',
].join('');
/** The chin and the collarbone. */
const HALF_CONTOUR_PATH = 'M0 54C5 54 10 52 13 49M8 77C15 74 24 76 33 77';
const NAVEL_Y = 162;
const FADE_START_Y = 264;
const SILHOUETTE_COLORS = { light: '#DDD5F8', dark: '#322C62' };

/** A figure whose legs fade into the theme's `background`. */
export function BodyFigure(): ReactElement {
  const { colors, mode } = useTheme();
  return (
    <Svg
      aria-hidden
      width={FIGURE_WIDTH}
      height={FIGURE_HEIGHT}
      viewBox={`${-FIGURE_WIDTH / 2} 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}
    >
      <Defs>
        <LinearGradient
          id="silhouette"
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={FADE_START_Y}
          y2={FIGURE_HEIGHT}
        >
          <Stop offset={0} stopColor={SILHOUETTE_COLORS[mode]} />
          <Stop offset={1} stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      {[-1, 1].map((scaleX) => (
        <G key={scaleX} transform={`scale(${scaleX} 1)`}>
          <Path d={HALF_SILHOUETTE_PATH} fill="url(#silhouette)" />
          <Path
            d={HALF_CONTOUR_PATH}
            fill="none"
            stroke={colors.dose}
            strokeWidth={1.5}
            strokeOpacity={0.22}
          />
        </G>
      ))}
      <Ellipse cx={0} cy={NAVEL_Y} rx={1.8} ry={2.6} fill={colors.dose} opacity={0.5} />
    </Svg>
  );
}
