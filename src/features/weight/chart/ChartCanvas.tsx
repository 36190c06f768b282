import { LinearGradient, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Area, CartesianChart, Line, Scatter } from 'victory-native';

import type { PlotPoint } from '@/core/weight/chartPlot';
import { useTheme } from '@/design/theme';

/** The canvas is wider than the plot by this much on each side, so that no dot is cut. */
const OVERHANG = 6;
const DENSE_POINT_COUNT = 120;
const UNIT_DOMAIN: [number, number] = [0, 1];

/** Draws the weigh-ins and the trend. It imports Skia: load it after `prepareCanvas`. */
export function ChartCanvas({ points }: { points: PlotPoint[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.canvas}>
      <CartesianChart
        data={points}
        xKey="x"
        yKeys={['trendY', 'weightY']}
        domain={{ x: UNIT_DOMAIN, y: UNIT_DOMAIN }}
        domainPadding={{ left: OVERHANG, right: OVERHANG }}
        xAxis={{ lineWidth: 0, tickCount: 0 }}
        yAxis={[{ lineWidth: 0, tickCount: 0 }]}
      >
        {({ points: { trendY, weightY }, chartBounds: { top, bottom } }) => (
          <>
            <Area points={trendY} y0={bottom} curveType="monotoneX">
              <LinearGradient
                start={vec(0, top)}
                end={vec(0, bottom)}
                colors={[`${colors.primary}38`, `${colors.primary}00`]}
              />
            </Area>
            <Scatter
              points={weightY}
              radius={points.length > DENSE_POINT_COUNT ? 1.4 : 2.4}
              color={colors.primary}
              opacity={0.45}
            />
            <Line
              points={trendY}
              curveType="monotoneX"
              color={colors.primary}
              strokeWidth={3}
              strokeCap="round"
              strokeJoin="round"
            />
          </>
        )}
      </CartesianChart>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, left: -OVERHANG, right: -OVERHANG, pointerEvents: 'none' },
});
