import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { NativeDateTimePicker } from './features/common/NativeDateTimePicker';
import type { StoreClient } from './services/billing/storeClient';
import { createExpoCameraServices } from './services/camera/expoCameraServices';
import { subscribeToForeground } from './services/device/appState';
import { requestNativeConfirmation } from './services/device/confirmation';
import { createNetInfoConnectivity } from './services/device/connectivity';
import { getExpoDeviceLocale } from './services/device/deviceLocale';
import { expoFileExchange } from './services/device/fileExchange';
import { expoSecureStore } from './services/device/secureStore';
import { expoSqliteFiles } from './services/device/sqliteFiles';
import { createExpoNotifications } from './services/notifications/expoNotifications';
import type { Services } from './services/services';

function reportError(error: unknown): void {
  console.warn(error);
}

/** Builds the real adapters of a phone. */
export function createDeviceServices(serverUrl: string, storeClient: StoreClient): Services {
  return {
    ...createExpoCameraServices(),
    serverUrl,
    // Expo's global `fetch` rejects the `{ uri }` parts of a file upload.
    httpAdapter: 'xhr',
    getNow: () => new Date(),
    createId: randomUUID,
    getDeviceLocale: getExpoDeviceLocale,
    subscribeToConnectivity: createNetInfoConnectivity(),
    subscribeToForeground,
    secureStore: expoSecureStore,
    sqliteFiles: expoSqliteFiles,
    fileExchange: expoFileExchange,
    notifications: createExpoNotifications(),
    storeClient,
    requestConfirmation: requestNativeConfirmation,
    DateTimePicker: NativeDateTimePicker,
    playHapticTick: () => void selectionAsync().catch(reportError),
    reportError,
  };
}
