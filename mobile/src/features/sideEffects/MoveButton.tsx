import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { useToday } from '@/services/calendar/calendarContext';
import { useServices } from '@/services/services';

interface MoveButtonProps {
  symptomName: string;
  date: CalendarDate;
  onMove: (date: CalendarDate) => void;
}

/** Not a date chip, which would look like the one that selects the screen's date. */
export function MoveButton({ symptomName, date, onMove }: MoveButtonProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const title = `Move ${symptomName} to another day`;

  function confirmDate(newDate: CalendarDate): void {
    setIsOpen(false);
    if (newDate !== date) onMove(newDate);
  }

  return (
    <>
      <Button
        label="Move"
        accessibilityLabel={title}
        icon={Calendar}
        variant="text"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={title}
          value={date}
          maxDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
