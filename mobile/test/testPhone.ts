import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import axios, { AxiosError } from 'axios';
import { createFakeCameraServices } from './fakes/fakeCameraServices';
import { createFakeFileExchange } from './fakes/fakeFileExchange';
import { createFakeNotifications } from './fakes/fakeNotifications';
import { createFakeSecureStore, createMemorySqliteFiles } from './fakes/fakeStorage';
import { createFakeStoreClient } from './fakes/fakeStoreClient';

const DEFAULT_LOCALE = {
  languageTag: 'en-US',
  regionCode: null,
  decimalSeparator: '.',
  timeZone: 'America/New_York',
  firstWeekday: 1,
  uses24HourClock: false,
};

/**
 * A device: its `services`, and controls for its clock, locale and network. By default it is
 * Friday 8 January 2027, 10:00, in New York. It imports nothing from React Native, so it runs
 * under both jest and vitest.
 */
export function createTestPhone({
  now = '2027-01-08T15:00:00Z',
  locale = {},
  serverUrl = '',
  httpAdapter = 'http',
} = {}) {
  const events = new EventEmitter().setMaxListeners(0);

  function subscribe(eventName, listener) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  /** Reads from SQLite without the app's own queries. */
  function selectColumn(query, parameters = []) {
    return [...phone.services.sqliteFiles.databases.values()]
      .flatMap((database) => database.exec(query, parameters))
      .flatMap(({ values }) => values.flat());
  }

  const phone = {
    now: new Date(now),
    locale: { ...DEFAULT_LOCALE, ...locale },
    isOnline: true,
    /** The open confirmation dialog, with its `answer` function. */
    confirmation: null,
    reportedErrors: [],
    setOnline(isOnline) {
      phone.isOnline = isOnline;
      events.emit('connectivity', isOnline);
    },
    enterForeground: () => void events.emit('foreground'),
    listPayloads: (type) =>
      selectColumn(
        'select payload from records where type = ? and payload is not null order by date, rowid',
        [type],
      ).map((payload) => JSON.parse(payload)),
    countQueuedWrites: () =>
      selectColumn('select id from records where queue_index is not null').length,
    services: {
      ...createFakeCameraServices(),
      serverUrl,
      httpAdapter: async (config) => {
        if (!phone.isOnline) throw new AxiosError('Network Error', 'ERR_NETWORK');
        return axios.getAdapter(httpAdapter)({ ...config, proxy: false });
      },
      getNow: () => phone.now,
      createId: () => randomUUID(),
      getDeviceLocale: () => ({ ...phone.locale }),
      subscribeToConnectivity(listener) {
        listener(phone.isOnline);
        return subscribe('connectivity', listener);
      },
      subscribeToForeground: (listener) => subscribe('foreground', listener),
      secureStore: createFakeSecureStore(),
      sqliteFiles: createMemorySqliteFiles(),
      fileExchange: createFakeFileExchange(),
      notifications: createFakeNotifications(),
      storeClient: createFakeStoreClient(),
      requestConfirmation: (confirmation) =>
        new Promise((answer) => {
          phone.confirmation = { ...confirmation, answer };
        }).finally(() => {
          phone.confirmation = null;
        }),
      // The test renderer treats a string as a host component, whose props `pickValue` calls.
      DateTimePicker: 'DateTimePicker',
      playHapticTick: () => {},
      reportError: (error) => void phone.reportedErrors.push(error),
    },
  };
  return phone;
}
