import type { CameraServices } from './cameraServices';

export function createExpoCameraServices(): CameraServices {
  return { photoFiles: { deleteAll: () => Promise.resolve() } };
}
