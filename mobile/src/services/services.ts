import type { AxiosRequestConfig } from 'axios';
import { createContext, type ComponentType } from 'react';
import type { StoreClient } from './billing/storeClient';
import type { CameraServices } from './camera/cameraServices';
import type { RequestConfirmation } from './device/confirmation';
import type { SubscribeToConnectivity } from './device/connectivity';
import type { DateTimePickerProps } from './device/dateTimePicker';
import type { DeviceLocale } from './device/deviceLocale';
import type { FileExchange } from './device/fileExchange';
import type { SecureStore } from './device/secureStore';
import type { SqliteFiles } from './device/sqliteFiles';
import type { Notifications } from './notifications/notifications';
import { useRequiredContext } from './useRequiredContext';

/** Everything outside the app's own code. An entry point or a test builds these and passes them to `App`. */
export interface Services extends CameraServices {
  serverUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  getNow: () => Date;
  /** Returns a new UUID. */
  createId: () => string;
  getDeviceLocale: () => DeviceLocale;
  subscribeToConnectivity: SubscribeToConnectivity;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground: (listener: () => void) => () => void;
  secureStore: SecureStore;
  sqliteFiles: SqliteFiles;
  fileExchange: FileExchange;
  notifications: Notifications;
  storeClient: StoreClient;
  requestConfirmation: RequestConfirmation;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  playHapticTick: () => void;
  /** Receives each error that the app handles without rethrowing. */
  reportError: (error: unknown) => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
