import { addCalendarDays } from '@weektide/core/calendar/calendarDate';
import {
  LEVEL_FUTURE_DAY_COUNT,
  LEVEL_PAST_DAY_COUNT,
  type LevelPoint,
  type LevelSeries,
} from '@weektide/core/medication/level';
import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { Chart } from '@/design/charts/Chart';
import { ChartArea, ChartDot, ChartLine } from '@/design/charts/ChartMarks';
import type { Axis, ChartPoint, Plot } from '@/design/charts/chartTypes';
import { useTheme, type ColorName } from '@/design/theme';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { describePoint, describeSeries, getSeriesName } from './levelText';

const SERIES_COLORS: ColorName[] = ['primary', 'protein', 'carbs', 'fat'];
const TICK_DAY_OFFSETS = [-21, -14, -7, 0];
/** Each series is drawn as a fraction of its own peak, so the axis has no labels. */
const Y_AXIS: Axis = { domain: [0, 1], ticks: [0, 1 / 3, 2 / 3, 1].map((value) => ({ value })) };

export function getSeriesColor(seriesIndex: number): ColorName {
  return SERIES_COLORS[seriesIndex] ?? 'textSecondary';
}

function toChartPoint({ peak }: LevelSeries, { dayOffset, level }: LevelPoint): ChartPoint {
  return { x: dayOffset, y: level / peak.level };
}

interface SeriesMarksProps {
  plot: Plot;
  series: LevelSeries;
  color: ColorName;
}

function SeriesMarks({ plot, series, color }: SeriesMarksProps): ReactElement {
  const { colors } = useTheme();
  // The line starts at the foot of the first dose, not along the axis before it.
  const firstIndex = Math.max(0, series.points.findIndex(({ level }) => level > 0) - 1);
  const points = series.points.slice(firstIndex).map((point) => toChartPoint(series, point));
  const pastPoints = points.filter(({ x }) => x <= 0);
  const currentPoint = pastPoints.at(-1);
  const dosePoints = series.points.filter(({ dose }) => dose);
  return (
    <>
      <ChartArea plot={plot} points={pastPoints} color={color} />
      <ChartLine plot={plot} points={pastPoints} color={color} />
      <ChartLine plot={plot} points={points.filter(({ x }) => x >= 0)} color={color} isDotted />
      {dosePoints.map(({ dayOffset }, index) => (
        <Circle
          key={index}
          cx={plot.scaleX(dayOffset)}
          cy={plot.bottom}
          r={3}
          fill={colors[color]}
        />
      ))}
      {currentPoint && <ChartDot plot={plot} point={currentPoint} color={color} />}
    </>
  );
}

export function LevelChart({ allSeries }: { allSeries: LevelSeries[] }): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  const ticks = TICK_DAY_OFFSETS.map((value) => ({
    value,
    label: value === 0 ? 'Today' : formatDate(addCalendarDays(today, value), 'short'),
    isEmphasized: value === 0,
  }));
  const readings = allSeries.flatMap((series) => {
    const prefix = allSeries.length > 1 ? `${getSeriesName(series)}: ` : '';
    return series.points
      .filter(({ dayOffset, level, dose }) => dose || (level > 0 && Number.isInteger(dayOffset)))
      .map((point) => ({
        ...toChartPoint(series, point),
        label: prefix + describePoint(series, point, today),
      }));
  });

  return (
    <Chart
      summary={`Estimated level. ${allSeries.map((series) => describeSeries(series, today)).join(' ')}`}
      xAxis={{ domain: [-LEVEL_PAST_DAY_COUNT, LEVEL_FUTURE_DAY_COUNT], ticks }}
      yAxis={Y_AXIS}
      readings={readings}
      height={190}
    >
      {(plot) =>
        allSeries.map((series, index) => (
          <SeriesMarks key={index} plot={plot} series={series} color={getSeriesColor(index)} />
        ))
      }
    </Chart>
  );
}
