import { formatCount } from '@weektide/core/format/phrases';
import { formatIntake, INTAKE_NAMES } from '@weektide/core/progress/averageIntake';
import { formatStrength } from '@weektide/core/progress/progressText';
import type { Report } from '@weektide/core/report/report';
import { listFacts } from '@weektide/core/report/reportFacts';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ValueRow } from '@/design/components/ValueRow';
import { useFormatter } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';

const MAX_STEP_COUNT = 4;
const SHOWN_METRICS = ['kcal', 'proteinG', 'waterMl'];

function DoseChangesRow({ report: { periods, strengths } }: { report: Report }): ReactElement {
  const formatter = useFormatter();
  const steps = periods
    .slice(-MAX_STEP_COUNT)
    .map(({ lastDose }) => formatStrength(lastDose, strengths, formatter));
  return (
    <ValueRow
      label="Dose changes"
      value={formatter.formatNumber(periods.length - 1)}
      detail={(periods.length > MAX_STEP_COUNT ? ['…', ...steps] : steps).join(' → ')}
    />
  );
}

export function PeriodCard({ report }: { report: Report }): ReactElement {
  const { weightUnit, waterUnit } = usePreferences();
  const formatter = useFormatter();
  return (
    <Card>
      <CardHeader title="In this period" subtitle={formatter.formatDateRange(report.range)} />
      {report.periods.length > 1 && <DoseChangesRow report={report} />}
      {listFacts(report, weightUnit, formatter).map((fact) => (
        <ValueRow key={fact.label} {...fact} />
      ))}
      {report.intake
        .filter(({ metric }) => SHOWN_METRICS.includes(metric))
        .map((average) => (
          <ValueRow
            key={average.metric}
            label={INTAKE_NAMES[average.metric]}
            value={`${formatIntake(average, waterUnit, formatter)} a day`}
            detail={`Average of ${formatCount(average.dayCount, 'logged day')}`}
          />
        ))}
    </Card>
  );
}
