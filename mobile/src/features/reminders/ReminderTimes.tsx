import type { ClockTime } from '@weektide/core/calendar/timeZone';
import { getMaxTimeCount } from '@weektide/core/records/reminder';
import { getNextUnusedTime } from '@weektide/core/reminders/reminderDefaults';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/components/Button';
import { IconButton } from '@/design/components/IconButton';
import { Row } from '@/design/components/Row';
import { useFormatter } from '@/services/calendar/calendarContext';
import { TimeChip } from '../common/DateChip';
import type { ReminderEditor } from './useReminder';

interface ReminderTimesProps extends ReminderEditor {
  /** Names the reminder for screen readers. */
  title: string;
}

export function ReminderTimes({ title, reminder, onChange }: ReminderTimesProps): ReactElement {
  const { type, weekdays, times } = reminder;
  const { formatTime } = useFormatter();

  function setTimes(newTimes: ClockTime[]): void {
    onChange({ times: newTimes.sort() });
  }

  return (
    <Row isWrapping>
      {times.map((time) => {
        const otherTimes = times.filter((other) => other !== time);
        return (
          <Row key={time} style={styles.time}>
            <TimeChip
              label={`${title} time`}
              value={time}
              onChange={(newTime) => setTimes([...otherTimes, newTime])}
            />
            {otherTimes.length > 0 && (
              <IconButton
                icon={X}
                label={`${title}: remove ${formatTime(time)}`}
                color="textSecondary"
                onPress={() => setTimes(otherTimes)}
              />
            )}
          </Row>
        );
      })}
      {times.length < getMaxTimeCount(type, weekdays) && (
        <Button
          label="Add time"
          accessibilityLabel={`${title}: add time`}
          icon={Plus}
          variant="tonal"
          isCompact
          onPress={() => setTimes([...times, getNextUnusedTime(times)])}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ time: { gap: 0 } });
