import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useNotificationPermission } from '@/services/notifications/useNotificationPermission';
import { useRecord } from '@/services/records/useRecords';
import { OneTimeOffer } from '../common/OneTimeOffer';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { useReminder } from './useReminder';

/** Offers the dose reminder once. On a new phone that synced it, asks for permission instead. */
export function DoseReminderOffer(): ReactElement | null {
  const permission = useNotificationPermission();
  const isConfigured = useRecord('reminder', 'dose') !== undefined;
  const { onChange } = useReminder('dose');
  if (isConfigured) return permission === 'undetermined' ? <NotificationPermissionBanner /> : null;

  function enableReminder(): void {
    onChange({ enabled: true });
    router.navigate('/reminders');
  }

  return (
    <OneTimeOffer
      name="doseReminderOffer"
      icon={Bell}
      title="Want a dose reminder?"
      subtitle="It never names your medicine."
      acceptLabel="Remind me"
      onAccept={enableReminder}
    />
  );
}
