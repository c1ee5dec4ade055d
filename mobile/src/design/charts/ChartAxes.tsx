import { Fragment, type ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { useTheme } from '../theme';
import { ChartLabel } from './ChartLabel';
import type { Axis, Plot } from './chartTypes';
import { layOutAxisLabels } from './labelLayout';

export function ChartAxes({
  plot,
  xAxis,
  yAxis,
}: {
  plot: Plot;
  xAxis: Axis;
  yAxis: Axis;
}): ReactElement {
  const { colors } = useTheme();
  const { scaleY } = plot;
  return (
    <>
      {yAxis.ticks.map(({ value, label }) => (
        <Fragment key={value}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={scaleY(value)}
            y2={scaleY(value)}
            stroke={colors.border}
            strokeDasharray={[3, 4]}
          />
          <ChartLabel x={0} y={scaleY(value) + 4}>
            {label}
          </ChartLabel>
        </Fragment>
      ))}
      {layOutAxisLabels(plot, xAxis.ticks).map(({ text, ...labelProps }) => (
        <ChartLabel key={labelProps.x} y={plot.bottom + 22} {...labelProps}>
          {text}
        </ChartLabel>
      ))}
    </>
  );
}
