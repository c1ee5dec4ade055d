import { scaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useLayoutWidth } from '../useLayoutWidth';
import { ChartAxes } from './ChartAxes';
import { ChartTouchLayer } from './ChartTouchLayer';
import type { Axis, ChartReading, Plot } from './chartTypes';

const MARGINS = { top: 28, right: 8, bottom: 28, left: 8 };
const LABEL_CHARACTER_WIDTH = 7;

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
  const labelLength = Math.max(0, ...yAxis.ticks.map(({ label = '' }) => label.length));
  const left = MARGINS.left + labelLength * LABEL_CHARACTER_WIDTH;
  const right = width - MARGINS.right;
  const bottom = height - MARGINS.bottom;
  const plot: Plot = {
    left,
    right,
    top: MARGINS.top,
    bottom,
    scaleX: scaleLinear(xAxis.domain, [left, right]),
    scaleY: scaleLinear(yAxis.domain, [bottom, MARGINS.top]),
  };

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
