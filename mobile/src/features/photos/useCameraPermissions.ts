import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { CameraPermissions } from '@/services/camera/cameraServices';
import { useServices } from '@/services/services';

interface CameraAccess {
  /** Undefined until the system, or the user at its prompt, has answered. */
  permissions?: CameraPermissions;
  requestAccess: () => void;
}

/** Checks on mount and on foreground, since the user can change permissions in system settings. */
export function useCameraPermissions(): CameraAccess {
  const { camera, subscribeToForeground, reportError } = useServices();
  const { data: permissions, refetch } = useQuery({
    queryKey: ['cameraPermissions'],
    queryFn: () =>
      camera.checkPermissions().catch((error: unknown) => {
        reportError(error);
        return { isCameraGranted: false, isGalleryDenied: false };
      }),
    gcTime: Infinity,
  });

  useEffect(() => subscribeToForeground(() => void refetch()), [subscribeToForeground, refetch]);

  return {
    permissions,
    requestAccess: () => void camera.requestAccess().then(() => refetch(), reportError),
  };
}
