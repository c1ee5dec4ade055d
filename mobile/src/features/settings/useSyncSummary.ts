import { formatCount } from '@weektide/core/format/phrases';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useStore } from 'zustand';
import { getRequestErrorMessage } from '@/services/api/errorMessage';
import { useSession } from '@/services/session/sessionContext';
import { useIsOnline, useSyncStatus } from '@/services/sync/useSyncStatus';

interface SyncSummary {
  icon: LucideIcon;
  title: string;
  message: string;
}

function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

export function useSyncSummary(): SyncSummary {
  const isOnline = useIsOnline();
  const { pendingCount, rejectedCount, error } = useSyncStatus((status) => status);
  const { photoCount } = useStore(useSession().photoQueue);
  const pendingSuffix = pendingCount > 0 ? ` · ${formatEntryCount(pendingCount)} waiting` : '';

  if (!isOnline) {
    return {
      icon: CloudOff,
      title: `Offline${pendingSuffix}`,
      message: 'What you log is saved on this phone, and syncs when you are back online.',
    };
  }
  if (error) {
    return {
      icon: CloudAlert,
      title: `Couldn't sync${pendingSuffix}`,
      message: `Your entries are safe on this phone. ${getRequestErrorMessage(error)}`,
    };
  }
  if (pendingCount > 0) {
    return {
      icon: CloudUpload,
      title: `Sending ${formatEntryCount(pendingCount)}`,
      message: 'You can keep using Weektide meanwhile.',
    };
  }
  if (photoCount > 0) {
    return {
      icon: CloudUpload,
      title: `${formatCount(photoCount, 'photo')} waiting`,
      message: 'A photo stays on this phone until it is uploaded. We keep trying.',
    };
  }
  if (rejectedCount > 0) {
    return {
      icon: CloudAlert,
      title: `${formatEntryCount(rejectedCount)} not synced`,
      message: 'Everything else is saved to your account.',
    };
  }
  return {
    icon: CloudCheck,
    title: 'Up to date',
    message: 'Your entries are saved to your account. Sign in on any phone to see them.',
  };
}
