import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { useState, type ReactElement } from 'react';
import { ListRow, type ListRowContent } from '@/design/components/ListRow';
import { useServices } from '@/services/services';

interface DatePickerRowProps extends ListRowContent {
  /** The date that the picker opens on, unless it precedes `minDate`. */
  initialDate: CalendarDate;
  minDate: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

/** A row that asks for a date. Unlike `DateChip`, it reports a pick of `initialDate` too. */
export function DatePickerRow({
  initialDate,
  minDate,
  onPick,
  ...content
}: DatePickerRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: CalendarDate): void {
    setIsOpen(false);
    onPick(date);
  }

  return (
    <>
      <ListRow {...content} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={content.title}
          value={initialDate < minDate ? minDate : initialDate}
          minDate={minDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
