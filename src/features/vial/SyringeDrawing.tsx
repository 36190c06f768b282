import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { convertMlToSyringeUnits, type Syringe } from '@/core/vial/vialCalculation';
import { LeftToRight } from '@/design/LeftToRight';
import { useTheme } from '@/design/theme';
import { useFormatters } from '@/i18n/useFormatters';

const WIDTH = 330;
const HEIGHT = 96;
const AXIS_Y = 42;
const BARREL = { x: 40, y: 22, width: 238, height: 40, rx: 5 };
const BARREL_BOTTOM_Y = BARREL.y + BARREL.height;
const SCALE_START_X = BARREL.x + 4;
const SCALE_WIDTH = 216;
const STOPPER_WIDTH = 12;
const THUMB_REST_X = WIDTH - 8;
const MARKS_PER_LONG_MARK = 5;
/** The cap color of U-100 syringes. */
const HUB_COLOR = '#F59E0B';

interface SyringeDrawingProps {
  syringe: Syringe;
  /** Null draws an empty syringe without a pointer. */
  units: number | null;
  /** The accessible description. */
  label: string;
}

/** The dose is read at the stopper's edge that faces the needle, as on a real syringe. */
export function SyringeDrawing({ syringe, units, label }: SyringeDrawingProps): ReactElement {
  const { colors, typeface } = useTheme();
  const { formatNumber } = useFormatters();
  const { capacityMl, unitsPerMark, unitsPerLabel } = syringe;
  const capacityUnits = convertMlToSyringeUnits(capacityMl);
  const marks = Array.from(
    { length: capacityUnits / unitsPerMark + 1 },
    (_, index) => index * unitsPerMark,
  );

  function toX(unitCount: number): number {
    return SCALE_START_X + (unitCount / capacityUnits) * SCALE_WIDTH;
  }

  const stopperX = toX(units ?? 0);
  const scalePath = marks
    .map(
      (mark, index) =>
        `M${toX(mark)} ${BARREL_BOTTOM_Y}v${index % MARKS_PER_LONG_MARK === 0 ? -17 : -9}`,
    )
    .join('');
  const metal = { fill: colors.neutral, fillOpacity: 0.55 };
  return (
    <LeftToRight accessible role="img" aria-label={label} style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Line
          x1={1}
          x2={26}
          y1={AXIS_Y}
          y2={AXIS_Y}
          stroke={colors.neutral}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Path
          d={`M24 ${AXIS_Y - 4}L${BARREL.x} ${AXIS_Y - 9}v18L24 ${AXIS_Y + 4}Z`}
          fill={HUB_COLOR}
        />
        <Rect {...BARREL} fill={colors.background} />
        <Rect
          x={stopperX}
          y={AXIS_Y - 5}
          width={THUMB_REST_X - stopperX}
          height={10}
          fill={colors.neutral}
          fillOpacity={0.28}
        />
        {units !== null && (
          <Rect
            {...BARREL}
            width={stopperX - BARREL.x + BARREL.rx}
            fill={colors.dose}
            fillOpacity={0.35}
          />
        )}
        <Path d={scalePath} stroke={colors.secondaryText} />
        <Rect
          x={stopperX}
          y={BARREL.y + 1}
          width={STOPPER_WIDTH}
          height={BARREL.height - 2}
          rx={2}
          fill={colors.text}
        />
        <Rect {...BARREL} fill="none" stroke={colors.neutral} strokeWidth={1.5} />
        <Rect x={BARREL.x + BARREL.width} y={AXIS_Y - 32} width={6} height={64} rx={3} {...metal} />
        <Rect x={THUMB_REST_X} y={AXIS_Y - 18} width={7} height={36} rx={3.5} {...metal} />
        {units !== null && (
          <Path d={`M${stopperX} ${BARREL.y - 4}l-7 -11h14Z`} fill={colors.dose} />
        )}
        {marks
          .filter((mark) => mark % unitsPerLabel === 0)
          .map((mark) => (
            <SvgText
              key={mark}
              x={toX(mark)}
              y={BARREL_BOTTOM_Y + 19}
              textAnchor="middle"
              fontFamily={typeface.weights[mark === units ? 'bold' : 'regular'].fontFamily}
              fontSize={mark === units ? 15 : 12}
              fill={mark === units ? colors.dose : colors.secondaryText}
            >
              {formatNumber(mark)}
            </SvgText>
          ))}
      </Svg>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', maxWidth: 440, alignSelf: 'center', aspectRatio: WIDTH / HEIGHT },
});
