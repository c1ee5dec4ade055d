import { launchImageLibraryAsync } from 'expo-image-picker';
import type { CameraServices } from '@/services/camera/cameraServices';
import { resizePhoto } from '@/services/camera/resizePhoto';
import { BrowserCameraPreview } from './BrowserCameraPreview';
import { browserPhotoFiles, readAsDataUrl } from './browserPhotoFiles';

/** Set this item of `localStorage` to `camera` or `camera,gallery` to see the denied states. */
const DENIED_PERMISSIONS_KEY = 'deniedPermissions';

const browserCamera: CameraServices['camera'] = {
  checkPermissions() {
    const deniedPermissions = localStorage.getItem(DENIED_PERMISSIONS_KEY) ?? '';
    return Promise.resolve({
      isCameraGranted: !deniedPermissions.includes('camera'),
      isGalleryDenied: deniedPermissions.includes('gallery'),
    });
  },
  requestAccess: () => Promise.resolve(localStorage.removeItem(DENIED_PERMISSIONS_KEY)),
  async pickPhoto() {
    const asset = (await launchImageLibraryAsync()).assets?.[0];
    return asset ? readAsDataUrl(await resizePhoto(asset.uri)) : null;
  },
};

/** The camera shows drawn scenes, and the gallery is the browser's file chooser. */
export function createBrowserCameraServices(): CameraServices {
  return {
    camera: browserCamera,
    CameraPreview: BrowserCameraPreview,
    photoFiles: browserPhotoFiles,
  };
}
