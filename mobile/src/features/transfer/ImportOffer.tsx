import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { OneTimeOffer } from '../common/OneTimeOffer';

export function ImportOffer(): ReactElement {
  return (
    <OneTimeOffer
      name="importOffer"
      icon={History}
      title="Coming from another app?"
      subtitle="Bring your doses, meals and weights, now or later in Settings."
      acceptLabel="Import my history"
      onAccept={() => router.navigate('/import')}
    />
  );
}
