import { Fragment, type ReactElement } from 'react';
import { Line, type TextAnchor } from 'react-native-svg';
import { useTheme } from '../theme';
import { ChartLabel } from './ChartLabel';
import type { Axis, Plot } from './chartTypes';

/** Half the width of the longest x label. */
const EDGE_DISTANCE = 26;

/** Aligns a label that is near an edge inward, so that it is not clipped. */
function getTextAnchor(x: number, plot: Plot): TextAnchor {
  if (x < EDGE_DISTANCE) return 'start';
  return x > plot.right - EDGE_DISTANCE ? 'end' : 'middle';
}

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
  const { scaleX, scaleY } = plot;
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
      {xAxis.ticks.map(({ value, label, isEmphasized }) => (
        <ChartLabel
          key={value}
          x={scaleX(value)}
          y={plot.bottom + 22}
          textAnchor={getTextAnchor(scaleX(value), plot)}
          isEmphasized={isEmphasized}
        >
          {label}
        </ChartLabel>
      ))}
    </>
  );
}
