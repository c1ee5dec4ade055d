import { area } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';
import type { ChartPoint, Plot } from './chartTypes';
import { buildDotsPath, buildLinePath } from './plotGeometry';

const SCATTER_RADIUS = 2.5;
const BAR_WIDTH = 20;
const BAR_RADIUS = 6;

interface SeriesProps {
  plot: Plot;
  points: ChartPoint[];
  color?: ColorName;
}

export function ChartLine({
  plot,
  points,
  color = 'primary',
  isDotted,
  isSmooth,
}: SeriesProps & { isDotted?: boolean; isSmooth?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={buildLinePath(plot, points, isSmooth)}
      fill="none"
      stroke={colors[color]}
      strokeWidth={isDotted ? 2 : 3}
      strokeDasharray={isDotted ? [2, 6] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A fill under `points` that fades toward the bottom of the plot. */
export function ChartArea({ plot, points, color = 'primary' }: SeriesProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const buildPath = area<ChartPoint>(
    ({ x }) => plot.scaleX(x),
    plot.bottom,
    ({ y }) => plot.scaleY(y),
  );
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildPath(points) ?? ''} fill={`url(#${gradientId})`} />
    </>
  );
}

/** Small faint dots, for the measurements behind a trend. */
export function ChartScatter({ plot, points, color = 'primary' }: SeriesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path d={buildDotsPath(plot, points, SCATTER_RADIUS)} fill={colors[color]} opacity={0.35} />
  );
}

export function ChartBars({ plot, points, color = 'primary' }: SeriesProps): ReactElement[] {
  const { colors } = useTheme();
  return points.map(({ x, y }) => (
    <Rect
      key={x}
      x={plot.scaleX(x) - BAR_WIDTH / 2}
      y={plot.scaleY(y)}
      width={BAR_WIDTH}
      height={plot.bottom - plot.scaleY(y)}
      rx={Math.min(BAR_RADIUS, (plot.bottom - plot.scaleY(y)) / 2)}
      fill={colors[color]}
    />
  ));
}

/** Marks one point, such as today's value. */
export function ChartDot({
  plot,
  point,
  color = 'primary',
}: {
  plot: Plot;
  point: ChartPoint;
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle
      cx={plot.scaleX(point.x)}
      cy={plot.scaleY(point.y)}
      r={6}
      fill={colors[color]}
      stroke={colors.surface}
      strokeWidth={2}
    />
  );
}
