import type { ReminderNotification, Trigger } from '@weektide/core/reminders/reminderSchedule';
import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationChannelAsync,
  type NotificationRequest,
  type NotificationRequestInput,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

const DOSE_CHANNEL_ID = 'dose';
const LOGGING_CHANNEL_ID = 'logging';

/** With two channels, the user can silence the other reminders and keep the dose reminder. */
export async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(DOSE_CHANNEL_ID, {
    name: 'Dose reminder',
    importance: AndroidImportance.HIGH,
  });
  await setNotificationChannelAsync(LOGGING_CHANNEL_ID, {
    name: 'Logging reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

function buildExpoTrigger(trigger: Trigger): SchedulableNotificationTriggerInput {
  if (trigger.kind === 'date') {
    return { type: SchedulableTriggerInputTypes.DATE, date: new Date(trigger.instant) };
  }
  const time = { hour: Number(trigger.time.slice(0, 2)), minute: Number(trigger.time.slice(3)) };
  if (trigger.kind === 'daily') return { type: SchedulableTriggerInputTypes.DAILY, ...time };
  // Expo numbers weekdays from 1, for Sunday.
  return { type: SchedulableTriggerInputTypes.WEEKLY, weekday: trigger.weekday + 1, ...time };
}

export function buildExpoRequest(notification: ReminderNotification): NotificationRequestInput {
  const { id, type, title, body, trigger } = notification;
  return {
    identifier: id,
    // Each platform reports a trigger in its own shape, and iOS omits a date, so `data` keeps ours.
    content: { title, body, sound: true, data: { notification } },
    trigger: {
      ...buildExpoTrigger(trigger),
      channelId: type === 'dose' ? DOSE_CHANNEL_ID : LOGGING_CHANNEL_ID,
    },
  };
}

export function readExpoRequest({ content }: NotificationRequest): ReminderNotification {
  // The app receives no remote notifications, so `buildExpoRequest` built every request.
  return content.data?.notification as ReminderNotification;
}
