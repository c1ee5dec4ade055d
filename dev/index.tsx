import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { routes } from '@/routes';
import type { Services } from '@/services/services';
import { createDevStoreClient } from './billing/devStoreClient';
import { DevPanel } from './panel/DevPanel';
import { addSimulatedForeground } from './panel/simulatedForeground';

const storeClient = createDevStoreClient();

function getServerUrl(): string {
  const port = process.env.EXPO_PUBLIC_SERVER_PORT;
  // The end-to-end tests set no port: they serve the app from the server's own origin.
  if (Platform.OS === 'web') return `http://${location.hostname}:${port ?? location.port}`;
  // On a phone, `localhost` is the phone, so the host is the one that served the bundle.
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${port}`;
}

/** A phone gets the real adapters except the store. A browser gets stand-ins for what it lacks. */
async function createServices(): Promise<Services> {
  const serverUrl = getServerUrl();
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/browserServices');
    return createBrowserServices(serverUrl, storeClient);
  }
  const { createDeviceServices } = await import('@/deviceServices');
  return createDeviceServices(serverUrl, storeClient);
}

const servicesPromise = createServices().then(addSimulatedForeground);

function DevApp(): ReactElement {
  const services = use(servicesPromise);
  return (
    <>
      <App services={services} routes={routes} />
      {__DEV__ && <DevPanel services={services} storeClient={storeClient} />}
    </>
  );
}

registerRootComponent(DevApp);
