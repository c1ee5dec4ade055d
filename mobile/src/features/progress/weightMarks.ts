import { toEpochDay } from '@weektide/core/calendar/calendarDate';
import type { Formatter } from '@weektide/core/format/formatter';
import type { WeightChart } from '@weektide/core/progress/weightChart';
import type { Weight } from '@weektide/core/records/dailyLogs';
import type { AxisTick, ChartPoint } from '@/design/charts/chartTypes';

/** What a weight chart draws, on the screen and in the PDF. */
interface WeightMarks {
  dots: ChartPoint[];
  trendLines: ChartPoint[][];
  /** Each joins the end of one trend line to the start of the next. */
  gapLines: ChartPoint[][];
  /** Newest first. */
  doseMarkers: AxisTick[];
  /** Every value that the y axis must cover. */
  valuesKg: number[];
}

export function toChartPoint({ date, kg }: Weight): ChartPoint {
  return { x: toEpochDay(date), y: kg };
}

export function buildWeightMarks(
  { points, segments, doseChanges }: WeightChart,
  { formatDose, formatNumber }: Formatter,
): WeightMarks {
  const trendLines = segments.map((segment) =>
    segment.map(({ date, trendKg }) => toChartPoint({ date, kg: trendKg })),
  );
  return {
    dots: points.map(toChartPoint),
    trendLines: trendLines.filter(({ length }) => length > 1),
    gapLines: trendLines.flatMap((line, index) => {
      const previousEnd = trendLines[index - 1]?.at(-1);
      return previousEnd && line[0] ? [[previousEnd, line[0]]] : [];
    }),
    // Only one label has its unit, so that more of them fit.
    doseMarkers: [...doseChanges].reverse().map(({ date, doseMg }, index) => ({
      value: toEpochDay(date),
      label: index === 0 ? formatDose(doseMg) : formatNumber(doseMg, 3),
    })),
    valuesKg: points.flatMap(({ kg, trendKg }) => [kg, trendKg]),
  };
}
