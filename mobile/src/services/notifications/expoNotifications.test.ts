import * as expo from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotifications } from './expoNotifications';
import { buildExpoRequest } from './expoRequests';

// jest-expo lacks one of the native modules that the real package loads on Android.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildNotification = (id, trigger = { kind: 'daily', time: '09:00' }) => ({
  id,
  type: 'water',
  title: 'Title',
  body: 'Body',
  trigger,
});

const buildResponse = (date) => ({
  notification: { date, request: buildExpoRequest(buildNotification('first')) },
});

beforeEach(() => {
  jest.resetAllMocks();
  const requests = new Map();
  expo.scheduleNotificationAsync.mockImplementation(async (request) => {
    await new Promise((resolve) => setTimeout(resolve));
    requests.set(request.identifier, request);
  });
  expo.getAllScheduledNotificationsAsync.mockImplementation(async () => [...requests.values()]);
  expo.cancelScheduledNotificationAsync.mockImplementation(async (id) => requests.delete(id));
  expo.cancelAllScheduledNotificationsAsync.mockImplementation(async () => requests.clear());
});

test.each([
  [
    { kind: 'daily', time: '07:05' },
    { type: 'daily', hour: 7, minute: 5 },
  ],
  [
    { kind: 'weekly', weekday: 0, time: '20:00' },
    { type: 'weekly', weekday: 1, hour: 20, minute: 0 },
  ],
  [
    { kind: 'date', instant: '2027-01-15T14:00:00Z' },
    { type: 'date', date: new Date('2027-01-15T14:00:00Z') },
  ],
])('schedules %j as %j', async (trigger, expected) => {
  await createExpoNotifications().replaceAll([buildNotification('first', trigger)]);

  expect(await expo.getAllScheduledNotificationsAsync()).toMatchObject([{ trigger: expected }]);
});

test('replaceAll leaves only the new schedule pending', async () => {
  const notifications = createExpoNotifications();
  await notifications.replaceAll([buildNotification('first'), buildNotification('second')]);
  const schedule = [buildNotification('second'), buildNotification('third')];

  await notifications.replaceAll(schedule);

  expect(await notifications.listPending()).toEqual(schedule);
});

test('a pass in flight does not outlive cancelAll', async () => {
  const notifications = createExpoNotifications();
  const pass = notifications.replaceAll([buildNotification('first'), buildNotification('second')]);

  await Promise.all([notifications.cancelAll(), pass]);

  expect(await notifications.listPending()).toEqual([]);
});

test('a failed pass rejects and does not block the next', async () => {
  const notifications = createExpoNotifications();
  const schedule = [buildNotification('first')];
  expo.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not authorized'));

  await expect(notifications.replaceAll(schedule)).rejects.toThrow('Not authorized');
  await notifications.replaceAll(schedule);

  expect(await notifications.listPending()).toEqual(schedule);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  expo.getPermissionsAsync.mockResolvedValue(response);

  expect(await createExpoNotifications().getPermission()).toBe(expected);
});

test('the channels exist before the prompt, on Android only', async () => {
  let channelIds;
  expo.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = expo.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });

  await createExpoNotifications().requestPermission();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['dose', 'logging'] : []);
});

test('a notification is shown while the app is open', async () => {
  createExpoNotifications();

  const [{ handleNotification }] = expo.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  ['the same delivery', 1000, 1],
  ['a later delivery', 2000, 2],
])('after a cold-start tap, an event for %s at %d makes %d taps', (_, date, expectedCount) => {
  const listener = jest.fn();
  expo.getLastNotificationResponse.mockReturnValue(buildResponse(1000));
  createExpoNotifications().subscribeToTaps(listener);

  const [emitResponse] = expo.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(buildResponse(date));

  expect(listener.mock.calls).toEqual(Array(expectedCount).fill(['water']));
});
