import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { useTheme } from '../theme';
import { ChartLabel } from './ChartLabel';
import type { AxisTick, Plot } from './chartTypes';
import { layOutAxisLabels } from './labelLayout';

/** A vertical line at each of `markers`, labelled above the plot. Earlier labels have priority. */
export function ChartMarkers({ plot, markers }: { plot: Plot; markers: AxisTick[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {markers.map(({ value }, index) => (
        <Line
          key={index}
          x1={plot.scaleX(value)}
          x2={plot.scaleX(value)}
          y1={plot.top - 6}
          y2={plot.bottom}
          stroke={colors.inputBorder}
          opacity={0.45}
        />
      ))}
      {layOutAxisLabels(plot, markers).map(({ text, ...labelProps }) => (
        <ChartLabel key={labelProps.x} y={plot.top - 11} {...labelProps}>
          {text}
        </ChartLabel>
      ))}
    </>
  );
}
