import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/design/theme';

const FIGURE_TONES = ['primary', 'dose', 'dose', 'protein'] as const;
const TEXT_LINE_YS = [164, 176, 188];

/** A decorative drawing of the report's first page. */
export function ReportArtwork(): ReactElement {
  const { colors } = useTheme();
  const page = { width: 168, height: 208, rx: 14, fill: colors.surface, stroke: colors.border };
  return (
    <View aria-hidden>
      <Svg width={248} height={248} viewBox="-40 -20 248 248">
        <Circle cx={84} cy={104} r={124} fill={colors.tints.primary} />
        <Rect {...page} transform="rotate(7 84 104)" />
        <Rect {...page} />
        <Rect x={14} y={16} width={76} height={9} rx={4.5} fill={colors.text} />
        <Rect x={128} y={17} width={26} height={7} rx={3.5} fill={colors.primary} />
        {FIGURE_TONES.map((tone, index) => (
          <G key={index} transform={`translate(${14 + index * 36} 36)`}>
            <Rect width={32} height={24} rx={6} fill={colors.tints[tone]} />
            <Rect x={6} y={9} width={20} height={6} rx={3} fill={colors[tone]} />
          </G>
        ))}
        <Path
          d="M16 76C36 78 44 92 62 96S88 104 104 112S134 120 150 124"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Circle cx={150} cy={124} r={5} fill={colors.primary} />
        <G fill={colors.dose}>
          <Rect x={14} y={140} width={38} height={9} rx={4.5} opacity={0.3} />
          <Rect x={55} y={140} width={42} height={9} rx={4.5} opacity={0.6} />
          <Rect x={100} y={140} width={54} height={9} rx={4.5} />
        </G>
        {TEXT_LINE_YS.map((y) => (
          <G key={y} fill={colors.border}>
            <Rect x={14} y={y} width={74} height={5} rx={2.5} />
            <Rect x={98} y={y} width={56} height={5} rx={2.5} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
