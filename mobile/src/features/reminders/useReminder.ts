import type { Reminder, ReminderType } from '@weektide/core/records/reminder';
import { buildDefaultReminder } from '@weektide/core/reminders/reminderDefaults';
import { useRequestNotificationPermission } from '@/services/notifications/useNotificationPermission';
import { useRecord } from '@/services/records/useRecords';
import { useSaveChanges } from '../common/useSaveChanges';

export interface ReminderEditor {
  reminder: Reminder;
  /** Saves at once. Switching the reminder on also asks for permission to notify. */
  onChange: (fields: Partial<Reminder>) => void;
}

export function useReminder(type: ReminderType): ReminderEditor {
  const reminder = useRecord('reminder', type) ?? buildDefaultReminder(type);
  const saveChanges = useSaveChanges();
  const requestPermission = useRequestNotificationPermission();
  return {
    reminder,
    onChange(fields) {
      const payload = { ...reminder, ...fields };
      const isSaved = saveChanges([{ type: 'reminder', id: type, payload }]);
      if (isSaved && fields.enabled) requestPermission();
    },
  };
}
