import type { Notifications } from '@/services/notifications/notifications';

export function createBrowserNotifications(): Notifications {
  return { cancelAll: () => Promise.resolve() };
}
