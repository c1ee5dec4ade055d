import { DISCLAIMER } from '@weektide/core/disclaimer';
import { formatLateLoggingNote } from '@weektide/core/report/reportFacts';
import { REPORT_TITLE } from '@weektide/core/report/reportLabels';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { EmptyState } from '@/design/components/EmptyState';
import { Screen } from '@/design/components/Screen';
import { useFormatter } from '@/services/calendar/calendarContext';
import { BeforeFirstDoseCard } from './BeforeFirstDoseCard';
import { PeriodCard } from './PeriodCard';
import { RangePicker } from './RangePicker';
import { ShareButtons } from './ShareButtons';
import { StrengthFilter } from './StrengthFilter';
import { SymptomGridCard } from './SymptomGridCard';
import { useReport } from './useReport';
import { useReportRange } from './useReportRange';

export function ReportScreen(): ReactElement {
  const reportRange = useReportRange();
  const [strengthKey, setStrengthKey] = useState<string>();
  const report = useReport({ ...reportRange.range, strengthKey });
  const lateLoggingNote = formatLateLoggingNote(report, useFormatter());

  return (
    <Screen title={REPORT_TITLE} footer={<ShareButtons report={report} />}>
      <RangePicker {...reportRange} />
      <StrengthFilter report={report} onChange={setStrengthKey} />
      {report.grids.map((grid) => (
        <SymptomGridCard key={grid.axis} grid={grid} report={report} />
      ))}
      {report.entries.length === 0 && (
        <Card>
          <EmptyState
            icon={ClipboardList}
            title="No side effects logged"
            message="Any that you log in this period appear here, by the day after your dose."
          />
        </Card>
      )}
      {lateLoggingNote !== '' && <Caption align="center">{lateLoggingNote}</Caption>}
      <BeforeFirstDoseCard report={report} />
      <PeriodCard report={report} />
      <Caption align="center">{DISCLAIMER}</Caption>
    </Screen>
  );
}
