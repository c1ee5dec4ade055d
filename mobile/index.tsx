import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createDeviceServices } from '@/deviceServices';
import { routes } from '@/routes';
import { createNativeStoreClient } from '@/services/billing/nativeStoreClient';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, received ${serverUrl}`);
}

const services = createDeviceServices(serverUrl, createNativeStoreClient());

registerRootComponent(() => <App services={services} routes={routes} />);
