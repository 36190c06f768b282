import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { GLARE_COLOR, SHADOW_COLOR, type ColorPair } from './foodColors';

export type VesselKind = 'bowl' | 'plate' | 'glass' | 'jar';

interface VesselProps {
  kind: VesselKind;
  crockery: ColorPair;
  /** What fills the vessel, under the other food. */
  filling: ColorPair;
}

const FORK_PATH = 'M-80 42V-12M-86-38v16a6 8 0 0 0 12 0v-16M-80-38v24';
const SPOON_PATH = 'M80 42V-14';
const LINE = { fill: 'none', strokeLinecap: 'round' } as const;

/** Bowls and plates are seen from above, glasses and jars from the side. */
export function Vessel({ kind, crockery: [main, accent], filling }: VesselProps): ReactElement {
  switch (kind) {
    case 'bowl':
      return (
        <>
          <Path d={SPOON_PATH} stroke={main} strokeWidth={5} {...LINE} />
          <Ellipse cx={80} cy={-25} rx={9} ry={14} fill={main} />
          <Ellipse cx={80} cy={-26} rx={5.5} ry={10} fill={accent} />
          <Circle cx={2} cy={5} r={61} fill={SHADOW_COLOR} />
          <Circle r={60} fill={main} />
          <Circle r={55} fill={accent} />
          <Circle r={49} fill={filling[0]} stroke={filling[1]} strokeWidth={3} />
        </>
      );
    case 'plate':
      return (
        <>
          <Path d={FORK_PATH} stroke={main} strokeWidth={3} {...LINE} />
          <Path d="M-80 42V6" stroke={main} strokeWidth={6} {...LINE} />
          <Circle cx={2} cy={4} r={64} fill={SHADOW_COLOR} />
          <Circle r={64} fill={main} />
          <Circle r={53} fill={accent} />
        </>
      );
    case 'glass':
      return (
        <>
          <Ellipse cy={58} rx={56} ry={5} fill={SHADOW_COLOR} />
          <Path
            d="M4-20 12-58l18-5"
            stroke={main}
            strokeWidth={6}
            strokeLinejoin="round"
            {...LINE}
          />
          <Path d="M-34-40H34L27 51q-1 7-8 7H-19q-7 0-8-7Z" fill={GLARE_COLOR} />
          <Path d="M-29-28H29L23 47q-.5 5-6 5H-17q-5.5 0-6-5Z" fill={filling[0]} />
          <Path d="M-29-28H29l-.8 10q-14 6-28 0t-28.4 0Z" fill={filling[1]} />
          <Path d="M-19-6l3 40" stroke={GLARE_COLOR} strokeWidth={4} {...LINE} />
        </>
      );
    case 'jar':
      return (
        <>
          <Ellipse cy={58} rx={60} ry={5} fill={SHADOW_COLOR} />
          <Rect x={-40} y={-26} width={80} height={84} rx={16} fill={GLARE_COLOR} />
          <Rect x={-35} y={-20} width={70} height={73} rx={12} fill={filling[0]} />
          <Path d="M-35 8q17-8 35 0t35 0v16q-17 8-35 0t-35 0Z" fill={filling[1]} />
          <Rect x={-38} y={-28} width={76} height={10} rx={5} fill={main} />
          <Path d="M-26-6v42" stroke={GLARE_COLOR} strokeWidth={4} {...LINE} />
        </>
      );
  }
}
