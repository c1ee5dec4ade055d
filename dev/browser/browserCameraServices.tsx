import type { CameraServices } from '@/services/camera/cameraServices';

export function createBrowserCameraServices(): CameraServices {
  return { photoFiles: { deleteAll: () => Promise.resolve() } };
}
