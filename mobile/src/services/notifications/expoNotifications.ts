import { cancelAllScheduledNotificationsAsync } from 'expo-notifications';
import type { Notifications } from './notifications';

export function createExpoNotifications(): Notifications {
  return { cancelAll: cancelAllScheduledNotificationsAsync };
}
