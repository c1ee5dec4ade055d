import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/design/components/Banner';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '@/services/notifications/useNotificationPermission';
import { useAllRecords } from '@/services/records/useRecords';
import { useServices } from '@/services/services';

export function NotificationPermissionBanner(): ReactElement | null {
  const { reportError } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const hasEnabledReminder = useAllRecords('reminder').some(({ payload }) => payload.enabled);

  // Reminders that were synced from another phone are on before this one has asked.
  const canRequest = permission === 'undetermined' && hasEnabledReminder;
  if (permission !== 'denied' && !canRequest) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message="Notifications are off for Weektide, so reminders can't reach you on this phone."
      action={
        canRequest
          ? { label: 'Allow notifications', onPress: requestPermission }
          : {
              label: 'Open settings',
              onPress: () => void Linking.openSettings().catch(reportError),
            }
      }
    />
  );
}
