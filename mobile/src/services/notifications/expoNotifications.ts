import type { ReminderNotification } from '@weektide/core/reminders/reminderSchedule';
import {
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { buildExpoRequest, createAndroidChannels, readExpoRequest } from './expoRequests';
import type { NotificationPermission, Notifications } from './notifications';

/** Without a handler, a notification that arrives while the app is open is not shown. */
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Ignores `status`, which on Android 13 and later is "denied" before the first prompt. */
function readPermission(response: NotificationPermissionsStatus): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

/** Cancels only stale notifications, so that an interrupted pass leaves the others pending. */
async function applySchedule(schedule: ReminderNotification[]): Promise<void> {
  const ids = new Set(schedule.map(({ id }) => id));
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!ids.has(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  for (const notification of schedule) {
    await scheduleNotificationAsync(buildExpoRequest(notification));
  }
}

async function removeAll(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
  clearLastNotificationResponse();
}

export function createExpoNotifications(): Notifications {
  let lastOperation = Promise.resolve();
  let lastTapKey: string | undefined;

  /** Runs `operation` after the previous one settles, whose own caller receives its rejection. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });

  return {
    getPermission: async () => readPermission(await getPermissionsAsync()),
    async requestPermission() {
      // Android shows no prompt until a channel exists.
      await createAndroidChannels();
      return readPermission(await requestPermissionsAsync());
    },
    listPending: async () => (await getAllScheduledNotificationsAsync()).map(readExpoRequest),
    replaceAll: (schedule) =>
      enqueueOperation(async () => {
        await createAndroidChannels();
        await applySchedule(schedule);
      }),
    cancelAll: () => enqueueOperation(removeAll),
    subscribeToTaps(listener) {
      function handleResponse({ notification: { request, date } }: NotificationResponse): void {
        clearLastNotificationResponse();
        // A tap during start-up can arrive both as the last response and as an event.
        const tapKey = `${request.identifier} ${date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener(readExpoRequest(request).type);
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const lastResponse = getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      return () => subscription.remove();
    },
  };
}
