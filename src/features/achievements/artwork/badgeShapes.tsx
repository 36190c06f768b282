import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { WEIGHT_BADGE_STEP_KG, type BadgeKind } from '@/core/achievements/badges';

import type { BadgePalette } from './badgePalettes';

// Every shape is drawn in a 96 × 96 view box, around the center (48, 44).

export interface ShapeProps {
  palette: BadgePalette;
  threshold: number;
}

const HEXAGON_PATH = 'M48 8l31 18v36L48 80L17 62V26z';
const SHIELD_PATH = 'M48 8l31 10v26c0 18-13 30-31 37C30 74 17 62 17 44V18z';
const FLAME_PATH =
  'M49 21c1 9 14 14 14 27a15 15 0 0 1-30 0c0-5 2-9 5-12c1 3 2 4 4 5c-1-8 2-15 7-20z';
const FLAME_CORE_PATH = 'M48 43c2 4 7 6 7 11a7 7 0 0 1-14 0c0-5 5-7 7-11z';
const STAR_PATH = 'M0-5Q1-1 5 0Q1 1 0 5Q-1 1-5 0Q-1-1 0-5z';
const STAR_POSITIONS = ['28 33', '70 38', '36 21', '22 46', '73 50'];

function listAngles(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (360 * index) / count);
}

/** Fills `path` with the face color, inside a rim with rounded corners. */
function Plate({ path, palette }: { path: string; palette: BadgePalette }): ReactElement {
  return (
    <G strokeLinejoin="round">
      <Path d={path} fill={palette.rim} stroke={palette.rim} strokeWidth={13} />
      <Path d={path} fill={palette.face} stroke={palette.face} strokeWidth={3} />
    </G>
  );
}

/** A seedling on a rosette. */
function FirstDoseShape({ palette }: ShapeProps): ReactElement {
  return (
    <>
      {listAngles(12).map((angle) => (
        <Circle
          key={angle}
          cx={48}
          cy={13}
          r={11}
          fill={palette.rim}
          transform={`rotate(${angle} 48 44)`}
        />
      ))}
      <Circle cx={48} cy={44} r={33} fill={palette.face} />
      <Path d="M47 45C35 46 29 39 29 30c11-1 18 5 18 15z" fill={palette.accent} />
      <Path d="M49 41c-1-12 7-18 19-17c0 11-7 18-19 17z" fill={palette.motif} />
      <Path
        d="M48 60V44q0-4 5-8M38 61h20"
        fill="none"
        stroke={palette.motif}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}

/** A dumbbell on a shield. */
function ProteinShape({ palette }: ShapeProps): ReactElement {
  return (
    <>
      <Plate path={SHIELD_PATH} palette={palette} />
      <G transform="rotate(-25 48 41)">
        <Rect x={25} y={34} width={10} height={14} rx={3} fill={palette.accent} />
        <Rect x={61} y={34} width={10} height={14} rx={3} fill={palette.accent} />
        <Rect x={36} y={38} width={24} height={6} fill={palette.motif} />
        <Rect x={31} y={28} width={9} height={26} rx={4} fill={palette.motif} />
        <Rect x={56} y={28} width={9} height={26} rx={4} fill={palette.motif} />
      </G>
    </>
  );
}

/** A flame on a hexagon. It gains stars at 30 days and a sunburst at 100. */
function StreakShape({ palette, threshold }: ShapeProps): ReactElement {
  return (
    <>
      {threshold >= 100 &&
        listAngles(12).map((angle) => (
          <Path
            key={angle}
            d="M48 0l9 14H39z"
            fill={palette.accent}
            transform={`rotate(${angle} 48 44)`}
          />
        ))}
      <G transform={threshold >= 100 ? 'translate(6.7 6.2) scale(0.86)' : undefined}>
        <Plate path={HEXAGON_PATH} palette={palette} />
        <Path d={FLAME_PATH} fill={palette.motif} />
        <Path d={FLAME_CORE_PATH} fill={palette.accent} />
        {threshold >= 30 &&
          ['28 31', '68 31', '25 50', '71 50'].map((position) => (
            <Path
              key={position}
              d={STAR_PATH}
              fill={palette.accent}
              transform={`translate(${position})`}
            />
          ))}
      </G>
    </>
  );
}

/** A summit with a flag. The sky gains a star for each of the first milestones. */
function WeightShape({ palette, threshold }: ShapeProps): ReactElement {
  return (
    <>
      <Circle cx={48} cy={44} r={41} fill={palette.rim} />
      <Circle cx={48} cy={44} r={36} fill={palette.face} />
      {STAR_POSITIONS.slice(0, threshold / WEIGHT_BADGE_STEP_KG).map((position) => (
        <Path
          key={position}
          d={STAR_PATH}
          fill={palette.accent}
          transform={`translate(${position}) scale(0.85)`}
        />
      ))}
      <G strokeWidth={3} strokeLinejoin="round" strokeLinecap="round">
        <Path d="M24 64l12-18l12 18z" fill={palette.rim} stroke={palette.rim} />
        <Path d="M34 64l17-29l18 29zM51 35V18" fill={palette.motif} stroke={palette.motif} />
        <Path d="M53 18l10 4l-10 4z" fill={palette.accent} stroke={palette.accent} />
      </G>
    </>
  );
}

export const BADGE_SHAPES: Record<BadgeKind, (props: ShapeProps) => ReactElement> = {
  first_dose: FirstDoseShape,
  protein: ProteinShape,
  streak: StreakShape,
  weight: WeightShape,
};
