import type { Targets } from '@weektide/core/records/profile';
import type { RecordChange } from '@weektide/core/records/recordTypes';
import { useToday } from '@/services/calendar/calendarContext';
import { useLatestRecords } from '@/services/records/useRecords';
import { useServices } from '@/services/services';

/** The returned function builds the changes that apply `targets` from today, so past days keep theirs. */
export function useBuildTargetChanges(): (targets: Omit<Targets, 'computedAt'>) => RecordChange[] {
  const { getNow } = useServices();
  const today = useToday();
  // After travel to the west the latest targets can be dated tomorrow, when they would replace these.
  const futureRecords = useLatestRecords('targets', 1).filter(({ id }) => id > today);

  return (targets) => [
    { type: 'targets', id: today, payload: { ...targets, computedAt: getNow().toISOString() } },
    ...futureRecords.map(({ id }): RecordChange => ({ type: 'targets', id, payload: null })),
  ];
}
