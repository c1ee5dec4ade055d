import SystemPicker from '@react-native-community/datetimepicker';
import { getCalendarDate, getClockTime, getInstant } from '@weektide/core/calendar/timeZone';
import { useState, type ReactElement } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { TextLink } from '@/design/components/TextLink';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useLocale } from '@/services/calendar/calendarContext';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

/** No time zone changed its clocks on this date, so every time of day exists on it. */
const TIME_PICKER_DATE = '2026-01-01';

interface PickerModel {
  dates: { value: Date; minimumDate?: Date; maximumDate?: Date };
  confirmInstant: (instant: Date) => void;
}

/** Converts between our dates and times and the instants of the system picker. */
function usePickerModel({
  mode,
  value,
  minDate,
  maxDate,
  onConfirm,
}: DateTimePickerProps): PickerModel {
  const { timeZone } = useLocale();
  if (mode === 'time') {
    return {
      dates: { value: getInstant(TIME_PICKER_DATE, value, timeZone) },
      confirmInstant: (instant) => onConfirm(getClockTime(instant, timeZone)),
    };
  }
  return {
    dates: {
      value: getInstant(value, '12:00', timeZone),
      minimumDate: minDate ? getInstant(minDate, '00:00', timeZone) : undefined,
      maximumDate: maxDate ? getInstant(maxDate, '23:59', timeZone) : undefined,
    },
    confirmInstant: (instant) => onConfirm(getCalendarDate(instant, timeZone)),
  };
}

function AndroidPicker(props: DateTimePickerProps): ReactElement {
  const { uses24HourClock } = useLocale();
  const { dates, confirmInstant } = usePickerModel(props);
  // New props reset the open dialog to `value`, so the element is created once.
  const [dialog] = useState(() => (
    <SystemPicker
      {...dates}
      mode={props.mode}
      is24Hour={uses24HourClock}
      onValueChange={(_, instant) => confirmInstant(instant)}
      onDismiss={props.onCancel}
    />
  ));
  return dialog;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { title, mode, onCancel } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { dates, confirmInstant } = usePickerModel(props);
  const [instant, setInstant] = useState(dates.value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View
        style={[
          styles.backdrop,
          { backgroundColor: colors.scrim, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <Card>
          <CardHeader title={title}>
            <TextLink label="Cancel" onPress={onCancel} />
          </CardHeader>
          <SystemPicker
            {...dates}
            value={instant}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.primary}
            onValueChange={(_, newInstant) => setInstant(newInstant)}
            style={styles.picker}
          />
          <Button label="Done" onPress={() => confirmInstant(instant)} />
        </Card>
      </View>
    </Modal>
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  picker: { alignSelf: 'center' },
});
