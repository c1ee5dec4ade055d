import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import type { ReactElement } from 'react';
import { Caption } from '@/design/components/Caption';
import { Chip } from '@/design/components/Chip';
import { ScrollRow } from '@/design/components/ScrollRow';
import { useFormatter } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';
import { useRecordsOnDate } from '@/services/records/useRecords';

interface WaterEntryChipsProps {
  date: CalendarDate;
  selectedId: string;
  /** Called with null for a new entry. */
  onSelect: (id: string | null) => void;
}

/** Chooses the entry that the ruler edits. Newest first. */
export function WaterEntryChips({
  date,
  selectedId,
  onSelect,
}: WaterEntryChipsProps): ReactElement {
  const { formatWater } = useFormatter();
  const { waterUnit } = usePreferences();
  const entries = [...useRecordsOnDate('water', date)].reverse();

  return (
    <>
      <Caption>
        {entries.length > 0 ? 'Tap an entry to change it' : 'Nothing logged for this day yet'}
      </Caption>
      <ScrollRow>
        <Chip
          role="radio"
          label="New entry"
          isSelected={entries.every(({ id }) => id !== selectedId)}
          onPress={() => onSelect(null)}
        />
        {entries.map(({ id, payload }) => (
          <Chip
            key={id}
            role="radio"
            label={formatWater(payload.ml, waterUnit)}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ScrollRow>
    </>
  );
}
