import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useLayoutWidth } from '../useLayoutWidth';
import { ChartAxes } from './ChartAxes';
import { ChartTouchLayer } from './ChartTouchLayer';
import type { Axis, ChartReading, Plot } from './chartTypes';
import { createPlot } from './plotGeometry';

interface ChartProps {
  /** What the chart shows, for screen readers. */
  summary: string;
  xAxis: Axis;
  yAxis: Axis;
  readings: ChartReading[];
  height?: number;
  /** Returns the SVG marks. */
  children: (plot: Plot) => ReactNode;
}

/** The axes, scales and touch readout that every chart shares. It fills its parent's width. */
export function Chart({
  summary,
  xAxis,
  yAxis,
  readings,
  height = 210,
  children,
}: ChartProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const plot = createPlot({ width, height }, xAxis, yAxis);

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Svg width={width} height={height}>
        <ChartAxes plot={plot} xAxis={xAxis} yAxis={yAxis} />
        {children(plot)}
      </Svg>
      <ChartTouchLayer plot={plot} readings={readings} />
    </View>
  );
}
