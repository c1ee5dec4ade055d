import { randomUUID } from 'expo-crypto';
import type { StoreClient } from '@/services/billing/storeClient';
import { subscribeToForeground } from '@/services/device/appState';
import { getExpoDeviceLocale } from '@/services/device/deviceLocale';
import type { Services } from '@/services/services';
import { createBrowserCameraServices } from './browserCameraServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileExchange } from './browserFileExchange';
import { createBrowserNotifications } from './browserNotifications';
import { browserSecureStore, browserSqliteFiles } from './browserStorage';

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  addEventListener('online', () => listener(true), { signal: controller.signal });
  addEventListener('offline', () => listener(false), { signal: controller.signal });
  listener(navigator.onLine);
  return () => controller.abort();
}

export function createBrowserServices(serverUrl: string, storeClient: StoreClient): Services {
  return {
    ...createBrowserCameraServices(),
    serverUrl,
    httpAdapter: 'xhr',
    getNow: () => new Date(),
    createId: randomUUID,
    getDeviceLocale: getExpoDeviceLocale,
    subscribeToConnectivity,
    subscribeToForeground,
    secureStore: browserSecureStore,
    sqliteFiles: browserSqliteFiles,
    fileExchange: browserFileExchange,
    notifications: createBrowserNotifications(),
    storeClient,
    requestConfirmation: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
    DateTimePicker: BrowserDateTimePicker,
    playHapticTick: () => undefined,
    reportError: (error) => console.error(error),
  };
}
