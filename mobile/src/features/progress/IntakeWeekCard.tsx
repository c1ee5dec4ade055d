import {
  addCalendarDays,
  listDates,
  type CalendarDate,
} from '@weektide/core/calendar/calendarDate';
import { useCallback, type ReactElement } from 'react';
import type { RecordReader } from '@/db/recordReader';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { useToday } from '@/services/calendar/calendarContext';
import { readTargets } from '@/services/records/usePlan';
import { useRecordQuery } from '@/services/records/useRecords';
import { IntakeChart, type IntakeWeek } from './IntakeChart';

function readIntakeWeek(records: RecordReader, today: CalendarDate): IntakeWeek {
  const range = { from: addCalendarDays(today, -6), to: today };
  return {
    days: listDates(range).map((date) => ({ date, targets: readTargets(records, date) })),
    intake: records.listDailyIntake(range),
  };
}

export function IntakeWeekCard(): ReactElement {
  const today = useToday();
  const week = useRecordQuery(
    ['meal', 'water', 'targets'],
    useCallback((records) => readIntakeWeek(records, today), [today]),
  );

  return (
    <Card>
      <CardHeader title="Last 7 days" subtitle="Averages count only the days you logged" />
      {week.intake.length === 0 ? (
        <AppText>Log a meal or a glass of water to see your week against your targets.</AppText>
      ) : (
        <>
          <IntakeChart {...week} metric="proteinG" color="protein" />
          <IntakeChart {...week} metric="kcal" color="primary" />
          <IntakeChart {...week} metric="waterMl" color="waterBottom" />
        </>
      )}
    </Card>
  );
}
