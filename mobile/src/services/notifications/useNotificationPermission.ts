import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../services';
import type { NotificationPermission } from './notifications';

const QUERY_KEY = ['notificationPermission'];

/** Returns undefined until it is known. Reads it again on foreground, as after system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications, subscribeToForeground, reportError } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: notifications.getPermission,
    gcTime: Infinity,
  });

  useEffect(() => subscribeToForeground(() => void refetch()), [subscribeToForeground, refetch]);
  useEffect(() => {
    if (error) reportError(error);
  }, [error, reportError]);
  return data;
}

/** The returned function shows the system's prompt, if the system still allows one. */
export function useRequestNotificationPermission(): () => void {
  const { notifications, reportError } = useServices();
  const queryClient = useQueryClient();
  return () => {
    notifications
      .requestPermission()
      .then((permission) => queryClient.setQueryData(QUERY_KEY, permission), reportError);
  };
}
