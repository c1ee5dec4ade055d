/**
 * Keeps the schedule in `pending`. `permission` is the system setting, and `promptAnswer` is what
 * the user answers when the system asks.
 */
export function createFakeNotifications() {
  let tapListener = null;
  let unhandledType = null;

  const notifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    pending: [],
    /** Taps a notification of `type`. Before the app subscribes, this is a cold start. */
    tapNotification(type) {
      unhandledType = tapListener ? null : type;
      tapListener?.(type);
    },
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.promptAnswer;
      }
      return notifications.permission;
    },
    listPending: async () => notifications.pending,
    async replaceAll(schedule) {
      notifications.pending = schedule;
    },
    cancelAll: () => notifications.replaceAll([]),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (unhandledType) notifications.tapNotification(unhandledType);
      return () => {
        tapListener = null;
      };
    },
  };
  return notifications;
}
