import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import type { CoachMood } from '@/core/coachMood';

import { TULLY_COLORS } from './palette';

const { ink, highlight, pink, gold, lavender, water } = TULLY_COLORS;
const SPARKLE_PATH = 'M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8z';
const line = {
  stroke: ink,
  strokeWidth: 2.8,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  fill: 'none',
} as const;

const openEyes = (
  <>
    <Ellipse cx={113} cy={51} rx={4.2} ry={5.2} fill={ink} />
    <Ellipse cx={137} cy={51} rx={4.2} ry={5.2} fill={ink} />
    <Circle cx={114.4} cy={49} r={1.5} fill={highlight} />
    <Circle cx={138.4} cy={49} r={1.5} fill={highlight} />
  </>
);
const smallSmile = <Path d="M121 64q4 2 8 0" {...line} />;

export const EXPRESSIONS: Record<CoachMood, ReactElement> = {
  calm: (
    <>
      {openEyes}
      <Path d="M118.5 62q6.5 6.5 13 0" {...line} />
    </>
  ),
  caring: (
    <>
      {openEyes}
      {smallSmile}
      <Path d="M107 42l8-3M143 42l-8-3" {...line} strokeWidth={2.2} />
      <Path
        d="M82 30c-12-8-11-17-4.5-17c2.5 0 4 1.5 4.5 3c.5-1.5 2-3 4.5-3c6.5 0 7.5 9-4.5 17z"
        fill={pink}
      />
    </>
  ),
  celebrating: (
    <>
      <Path d="M108 53q5-8 10 0M132 53q5-8 10 0" {...line} strokeWidth={3} />
      <Path d="M117 60h16a8 9 0 0 1-16 0z" fill={ink} />
      <Path d="M120.5 66.5q4.5-3.5 9 0q-4.5 4-9 0z" fill={pink} />
      <Path d={SPARKLE_PATH} transform="translate(88 18)" fill={gold} />
      <Path d={SPARKLE_PATH} transform="translate(152 15) scale(0.7)" fill={gold} />
      <Path d={SPARKLE_PATH} transform="translate(62 28) scale(0.55)" fill={pink} />
    </>
  ),
  resting: (
    <>
      <Path d="M108 51q5 6 10 0M132 51q5 6 10 0" {...line} strokeWidth={3} />
      {smallSmile}
      <Path d="M78 16h9l-9 10h9M66 30h6l-6 7h6" {...line} stroke={lavender} strokeWidth={2.4} />
    </>
  ),
  thirsty: (
    <>
      {openEyes}
      {smallSmile}
      <Path d="M82 8c6 8 9 12 9 16a9 9 0 0 1-18 0c0-4 3-8 9-16z" fill={water} />
    </>
  ),
};
