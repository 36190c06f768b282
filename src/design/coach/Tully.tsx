import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import type { CoachMood } from '@/core/coachMood';

import { EXPRESSIONS } from './expressions';
import { TULLY_COLORS } from './palette';

const { shadow, skin, skinShade, shell, shellPlate, shellRim, cheek } = TULLY_COLORS;
const ASPECT_RATIO = 160 / 128;

const body = (
  <>
    <Ellipse cx={74} cy={120} rx={56} ry={5} fill={shadow} opacity={0.14} />
    <G fill={skinShade}>
      <Path d="M20 94q-12 2-16-4q2 14 20 13zM98 98q26 2 32-28l-26-6z" />
      <Rect x={44} y={94} width={18} height={23} rx={9} />
      <Rect x={96} y={92} width={18} height={25} rx={9} />
    </G>
    <Rect x={27} y={94} width={22} height={27} rx={10} fill={skin} />
    <Rect x={78} y={94} width={22} height={27} rx={10} fill={skin} />
    <Path d="M17 93c0-32 20-51 47-51s47 19 47 51z" fill={shell} />
    <G fill={shellPlate} stroke={shellPlate} strokeWidth={3} strokeLinejoin="round">
      <Path d="M54 58h20l8 14l-8 14h-20l-8-14z" strokeWidth={4} />
      <Path d="M25 86q1-12 7-20l7 7l6 13zM103 86q-1-12-7-20l-7 7l-6 13zM36 60q5-6 12-9l-6 13z" />
    </G>
    <Rect x={12} y={90} width={104} height={12} rx={6} fill={shellRim} />
    <Ellipse cx={124} cy={53} rx={30} ry={27} fill={skin} />
    <Ellipse cx={105} cy={61} rx={5.5} ry={3.6} fill={cheek} opacity={0.75} />
    <Ellipse cx={144} cy={61} rx={5} ry={3.6} fill={cheek} opacity={0.75} />
  </>
);

/** The coach. Decorative: the text beside it carries the meaning. */
export function Tully({ mood = 'calm', width }: { mood?: CoachMood; width: number }): ReactElement {
  return (
    <View aria-hidden testID={`tully-${mood}`}>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 160 128">
        {body}
        {EXPRESSIONS[mood]}
      </Svg>
    </View>
  );
}
