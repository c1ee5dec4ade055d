import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/design/components/Chip';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';
import { useServices } from '@/services/services';

interface PickerChipProps extends Pick<DateTimePickerProps, 'value' | 'minDate' | 'maxDate'> {
  /** Titles the picker, and precedes the value for screen readers. */
  label: string;
  onChange: (value: string) => void;
}

function PickerChip({
  label,
  valueText,
  onChange,
  ...pickerProps
}: PickerChipProps & Pick<DateTimePickerProps, 'mode'> & { valueText: string }): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(value: string): void {
    setIsOpen(false);
    if (value !== pickerProps.value) onChange(value);
  }

  return (
    <>
      <Chip
        label={valueText}
        accessibilityLabel={`${label}: ${valueText}`}
        icon={pickerProps.mode === 'date' ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `value` is a `CalendarDate`. */
export function DateChip(props: PickerChipProps): ReactElement {
  const { formatRelativeDate } = useFormatter();
  return (
    <PickerChip {...props} mode="date" valueText={formatRelativeDate(props.value, useToday())} />
  );
}

/** `value` is a `ClockTime`. */
export function TimeChip(props: PickerChipProps): ReactElement {
  const { formatTime } = useFormatter();
  return <PickerChip {...props} mode="time" valueText={formatTime(props.value)} />;
}
