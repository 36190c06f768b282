import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { FOOD_COLORS, type ColorPair } from './foodColors';

const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** One piece of food seen from above, centred on the origin. A plate's radius is about 60. */
export const SHAPES = {
  ball: ([main, accent]) => (
    <>
      <Circle r={5} fill={main} />
      <Circle cx={-1.5} cy={-1.5} r={1.4} fill={accent} />
    </>
  ),
  bean: ([main, accent]) => (
    <>
      <Ellipse rx={6} ry={4} fill={main} />
      <Path d="M-2.5-1.2q2.5-1.3 5 0" stroke={accent} strokeWidth={1.3} {...ROUND_LINE} />
    </>
  ),
  berry: ([main, accent]) => (
    <>
      <Path d="M0 10C-11 2-9-8 0-7 9-8 11 2 0 10Z" fill={main} />
      <Path d="M0 5C-5 1-4-4 0-3.5 4-4 5 1 0 5Z" fill={accent} />
    </>
  ),
  cube: ([main, accent]) => (
    <Rect
      x={-5}
      y={-5}
      width={10}
      height={10}
      rx={2.5}
      fill={main}
      stroke={accent}
      strokeWidth={1.2}
    />
  ),
  disc: ([main, accent]) => <Circle r={26} fill={main} stroke={accent} strokeWidth={4} />,
  eggHalf: ([main, accent]) => (
    <>
      <Ellipse rx={10} ry={13} fill={FOOD_COLORS.dairy[0]} stroke={FOOD_COLORS.dairy[1]} />
      <Circle cy={2} r={6} fill={main} stroke={accent} />
    </>
  ),
  fillet: ([main, accent]) => (
    <>
      <Path d="M-13-22Q0-29 13-23 17 0 12 24 0 28-11 24-16 0-13-22Z" fill={main} stroke={accent} />
      <Path
        d="M-9-11 0-17 9-11M-10-1 0-7 10-1M-9 9 0 3 9 9M-8 19 0 13 8 19"
        stroke={accent}
        strokeWidth={2}
        {...ROUND_LINE}
      />
    </>
  ),
  floret: ([main, accent]) => (
    <>
      <Path d="M0 0V11" stroke={accent} strokeWidth={6} {...ROUND_LINE} />
      <Path d="M-7 4A5.5 5.5 0 0 1-7-6 7.2 7.2 0 0 1 7-6 5.5 5.5 0 0 1 7 4Z" fill={main} />
    </>
  ),
  grain: ([main]) => <Ellipse rx={2.2} ry={1.1} fill={main} />,
  halfMoon: ([main, accent]) => (
    <Path
      d="M-30 10A30 30 0 0 1 30 10Q0 14-30 10Z"
      fill={main}
      stroke={accent}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  ),
  leaf: ([main, accent]) => (
    <>
      <Path d="M0 11C-10 5-7-7 0-12 7-7 10 5 0 11Z" fill={main} />
      <Path d="M0 9V-5" stroke={accent} strokeWidth={1.2} {...ROUND_LINE} />
    </>
  ),
  mound: ([main, accent]) => (
    <>
      <Path
        d="M-17-7A10 10 0 0 1-4-17 11 11 0 0 1 13-13 10 10 0 0 1 18 4 11 11 0 0 1 4 17 11 11 0 0 1-13 12 11.5 11.5 0 0 1-17-7Z"
        fill={main}
        stroke={accent}
        strokeWidth={1.2}
      />
      <Path
        d="m-10-6 3-2m7-3 3 1m6 5 2 3M-3-1l3 1m-11 5 2 2m7 4 3-1m6-5 3 1"
        stroke={accent}
        strokeWidth={1.8}
        {...ROUND_LINE}
      />
    </>
  ),
  mushroom: ([main, accent]) => (
    <>
      <Path d="M-9 2A9 9 0 0 1 9 2Z" fill={accent} />
      <Path d="M-6.5 2A6.5 6.5 0 0 1 6.5 2H3V9H-3V2Z" fill={main} />
    </>
  ),
  ribbon: ([main, accent]) => (
    <>
      <Path d="M-13 0Q-7-9 0 0T13 0" stroke={accent} strokeWidth={5} {...ROUND_LINE} />
      <Path d="M-13 0Q-7-9 0 0T13 0" stroke={main} strokeWidth={3.2} {...ROUND_LINE} />
    </>
  ),
  round: ([main, accent]) => (
    <>
      <Circle r={8} fill={main} stroke={accent} strokeWidth={2} />
      <Path
        d="M0-2V-4M2 1l2 1M-2 1l-2 1"
        stroke={accent}
        strokeWidth={1.4}
        opacity={0.6}
        {...ROUND_LINE}
      />
    </>
  ),
  shrimp: ([main, accent]) => (
    <>
      <Path d="M5-6A8 8 0 1 0 2 8L9 4 10 11 2 8" stroke={main} strokeWidth={3} {...ROUND_LINE} />
      <Path d="M5-6A8 8 0 1 0-1 8" stroke={main} strokeWidth={8} {...ROUND_LINE} />
      <Path d="M0-11v5M-9-7l4 3M-11 3l5-1" stroke={accent} strokeWidth={1.5} {...ROUND_LINE} />
    </>
  ),
  slice: ([main, accent]) => (
    <Rect
      x={-5}
      y={-15}
      width={10}
      height={30}
      rx={5}
      fill={main}
      stroke={accent}
      strokeWidth={2}
    />
  ),
  spear: ([main, accent]) => (
    <>
      <Rect x={-2.6} y={-20} width={5.2} height={40} rx={2.6} fill={main} />
      <Path d="M0-15V-5" stroke={accent} strokeWidth={1.3} {...ROUND_LINE} />
    </>
  ),
  toast: ([main, accent]) => (
    <Path
      d="M-21-8C-32-30 32-30 21-8V20Q21 24 17 24H-17Q-21 24-21 20Z"
      fill={main}
      stroke={accent}
      strokeWidth={3.5}
      strokeLinejoin="round"
    />
  ),
  wedge: ([main, accent]) => (
    <>
      <Path d="M2-14A14.5 14.5 0 0 1 2 14Q-4 0 2-14Z" fill={main} />
      <Path d="M2-14A14.5 14.5 0 0 1 2 14" stroke={accent} strokeWidth={2.2} {...ROUND_LINE} />
    </>
  ),
  wrap: ([main, accent]) => (
    <>
      <Path
        d="M-15-25Q0-17 15-25V22Q15 30 7 30H-7Q-15 30-15 22Z"
        fill={main}
        stroke={accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M-15-22Q-8 4 15 14M-15 14Q-7 10-1 3"
        stroke={accent}
        strokeWidth={2}
        {...ROUND_LINE}
      />
    </>
  ),
} satisfies Record<string, (colors: ColorPair) => ReactElement>;

export type Shape = keyof typeof SHAPES;
