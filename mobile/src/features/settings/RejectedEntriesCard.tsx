import type { Write } from '@weektide/core/api/sync';
import { isRecordType, type RecordType } from '@weektide/core/records/recordTypes';
import type { ReactElement } from 'react';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ListRow } from '@/design/components/ListRow';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';

const MAX_ROW_COUNT = 20;

const TYPE_NAMES: Record<RecordType, string> = {
  dose: 'Dose',
  doseSchedule: 'Dose schedule',
  libraryItem: 'Library food',
  meal: 'Meal',
  medicationPlan: 'Medication',
  preferences: 'Units',
  profile: 'Plan',
  reminder: 'Reminder',
  sideEffect: 'Side effect',
  supply: 'Supply',
  targets: 'Daily targets',
  water: 'Water',
  weight: 'Weigh-in',
};

function RejectedEntryRow({ type, payload }: Write): ReactElement {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const details = [
    payload === null && 'Deleted on this phone',
    typeof payload?.name === 'string' && payload.name,
    typeof payload?.date === 'string' && formatRelativeDate(payload.date, today),
  ];
  return (
    <ListRow
      title={isRecordType(type) ? TYPE_NAMES[type] : 'Entry'}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}

export function RejectedEntriesCard({ writes }: { writes: Write[] }): ReactElement {
  const hiddenCount = writes.length - MAX_ROW_COUNT;
  return (
    <Card>
      <CardHeader
        title="Only on this phone"
        subtitle="Our server did not accept these. They still count here and are in your export. Update Weektide, then sync again."
      />
      {writes.slice(0, MAX_ROW_COUNT).map((write) => (
        <RejectedEntryRow key={write.writeId} {...write} />
      ))}
      {hiddenCount > 0 && <Caption>{`And ${hiddenCount} more`}</Caption>}
    </Card>
  );
}
