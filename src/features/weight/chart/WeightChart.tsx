import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { LocalDate } from '@/core/localDate';
import { findNearestIndex } from '@/core/weight/chartAxes';
import { buildPlot } from '@/core/weight/chartPlot';
import type { ChartPoint, ChartSeries } from '@/core/weight/chartSeries';
import { Column } from '@/design/layout';
import { LeftToRight } from '@/design/LeftToRight';
import { Text } from '@/design/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/useServices';

import { DateLabels, DoseBars, PointMarker, WEIGHT_LABEL_WIDTH, WeightGrid } from './chartParts';
import { describePoint } from './describePoint';
import type { ChartCanvasComponent } from './useChartCanvasQuery';
import { getSliderAccessibility } from '../sliderAccessibility';

const PLOT_HEIGHT = 170;
/** A drag must move this far sideways, so that a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

interface WeightChartProps {
  Canvas: ChartCanvasComponent;
  series: ChartSeries;
  selectedPoint: ChartPoint | undefined;
  onSelect(localDate: LocalDate): void;
}

/** Only the curves are drawn on the canvas. Labels are native text, which has every script. */
function Plot({ Canvas, series, selectedPoint, onSelect }: WeightChartProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { haptics } = useServices();
  const [width, setWidth] = useState(1);
  const { points, range } = series;
  const { weightAxis, plotPoints } = buildPlot(series, formatters.units);
  const lastIndex = points.length - 1;
  const markedIndex = selectedPoint ? points.indexOf(selectedPoint) : lastIndex;
  const reading = describePoint(t, formatters, points[markedIndex]);

  function selectIndex(index: number): void {
    if (points[index] === selectedPoint) return;
    haptics.signalSelection();
    onSelect(points[index].localDate);
  }

  function selectNearestPoint({ x }: { x: number }): void {
    const fractions = plotPoints.map((point) => point.x);
    selectIndex(findNearestIndex(fractions, x / width));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectNearestPoint),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getSliderAccessibility({
          label: t('weight.chart.label', { range: formatters.formatDateRange(range) }),
          valueText: `${formatters.formatWeight(reading.weightKg)}, ${reading.label}`,
          index: markedIndex,
          range: { min: 0, max: lastIndex },
          onSelect: selectIndex,
        })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        <WeightGrid axis={weightAxis} />
        <Canvas points={plotPoints} />
        <PointMarker point={plotPoints[markedIndex]} isSelected={selectedPoint !== undefined} />
      </View>
    </GestureDetector>
  );
}

export function WeightChart(props: WeightChartProps): ReactElement {
  const { t } = useTranslation();
  const { series } = props;
  return (
    <LeftToRight>
      <View style={styles.chart}>
        {series.points.length > 0 ? (
          <Plot {...props} />
        ) : (
          <Column justify="center" style={styles.plot}>
            <Text color="secondaryText" isCentered>
              {t('weight.chart.empty')}
            </Text>
          </Column>
        )}
        {series.dosePeriods.length > 0 && <DoseBars {...series} />}
        <DateLabels range={series.range} />
      </View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  chart: { marginRight: WEIGHT_LABEL_WIDTH },
  plot: { height: PLOT_HEIGHT },
});
