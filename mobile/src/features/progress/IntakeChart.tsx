import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import type { DailyIntake, IntakeMetric } from '@weektide/core/nutrition/intake';
import {
  calculateAverageIntake,
  formatIntake,
  INTAKE_NAMES,
} from '@weektide/core/progress/averageIntake';
import type { Targets } from '@weektide/core/records/profile';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chart } from '@/design/charts/Chart';
import { ChartBars, ChartLine } from '@/design/charts/ChartMarks';
import { ValueRow } from '@/design/components/ValueRow';
import type { ColorName } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';

export interface IntakeWeek {
  /** Oldest first, ending today. */
  days: { date: CalendarDate; targets: Targets }[];
  intake: DailyIntake[];
}

interface IntakeChartProps extends IntakeWeek {
  metric: IntakeMetric;
  color: ColorName;
}

/** One bar a day, against the target that applied on that day. */
export function IntakeChart({ days, intake, metric, color }: IntakeChartProps): ReactElement {
  const { waterUnit } = usePreferences();
  const formatter = useFormatter();
  const formatAmount = (amount: number): string =>
    formatIntake({ metric, amount }, waterUnit, formatter);

  const average = calculateAverageIntake(intake, metric);
  const targetBars = days.map(({ targets }, x) => ({ x, y: targets[metric] }));
  const targetLine = targetBars.flatMap(({ x, y }) => [
    { x: x - 0.5, y },
    { x: x + 0.5, y },
  ]);
  const bars = days.map(({ date, targets }, x) => {
    const amount = intake.find((day) => day.date === date)?.[metric] ?? null;
    const amountText =
      amount === null
        ? 'not logged'
        : `${formatAmount(amount)} of ${formatAmount(targets[metric])}`;
    return { x, y: amount ?? 0, label: `${formatter.formatDate(date, 'weekday')} · ${amountText}` };
  });
  const ticks = days.map(({ date }, value) => ({
    value,
    label: formatter.formatDate(date, 'weekdayInitial'),
    isEmphasized: value === days.length - 1,
  }));

  return (
    <View>
      <View style={styles.header}>
        <ValueRow
          label={INTAKE_NAMES[metric]}
          value={average ? `${formatAmount(average.amount)} a day` : 'Not logged'}
          detail={`Target ${formatAmount(targetBars.at(-1)?.y ?? 0)}`}
        />
      </View>
      <Chart
        summary={`${INTAKE_NAMES[metric]}: ${bars.map(({ label }) => label).join('. ')}`}
        xAxis={{ domain: [-0.5, days.length - 0.5], ticks }}
        yAxis={{
          domain: [0, Math.max(1, ...[...bars, ...targetBars].map(({ y }) => y))],
          ticks: [],
        }}
        height={112}
        readings={bars}
      >
        {(plot) => (
          <>
            <ChartBars plot={plot} points={targetBars} color="border" />
            <ChartBars plot={plot} points={bars} color={color} />
            <ChartLine plot={plot} points={targetLine} color="inputBorder" isDotted />
          </>
        )}
      </Chart>
    </View>
  );
}

// Overlaps the margin that the chart keeps free for its touch readout.
const styles = StyleSheet.create({ header: { marginBottom: -spacing.lg } });
