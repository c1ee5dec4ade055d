import type { Store } from '@weektide/core/api/billing';
import { Linking } from 'react-native';
import { useBilling } from '@/services/billing/useBilling';
import { useServices } from '@/services/services';

const STORE_NAMES: Record<Store, string> = { apple: 'the App Store', google: 'Google Play' };

interface AppStore {
  /** As written in the middle of a sentence. */
  storeName: string;
  /** Opens the store's page on which the user changes or cancels the subscription. */
  openSubscriptions: () => void;
}

export function useAppStore(): AppStore {
  const { storeClient, reportError } = useServices();
  const { manageSubscriptionUrl } = useBilling();
  return {
    storeName: STORE_NAMES[storeClient.store],
    openSubscriptions: () => void Linking.openURL(manageSubscriptionUrl).catch(reportError),
  };
}
