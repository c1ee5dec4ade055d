import { Camera, PermissionStatus } from 'expo-camera';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import type { CameraPermissions, CameraServices } from './cameraServices';
import { ExpoCameraPreview } from './ExpoCameraPreview';
import { expoPhotoFiles, replaceWithResizedPhoto } from './expoPhotoFiles';

async function checkPermissions(): Promise<CameraPermissions> {
  let camera = await Camera.getCameraPermissionsAsync();
  if (camera.status === PermissionStatus.UNDETERMINED)
    camera = await Camera.requestCameraPermissionsAsync();
  // The system's picker needs no permission, so none is requested. A refusal is still respected.
  const gallery = await getMediaLibraryPermissionsAsync();
  return {
    isCameraGranted: camera.granted,
    isGalleryDenied: gallery.status === PermissionStatus.DENIED,
  };
}

async function requestAccess(): Promise<void> {
  const { canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (canAskAgain) await Camera.requestCameraPermissionsAsync();
  else await Linking.openSettings();
}

async function pickPhoto(): Promise<string | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
  return asset ? replaceWithResizedPhoto(asset.uri) : null;
}

export function createExpoCameraServices(): CameraServices {
  return {
    camera: { checkPermissions, requestAccess, pickPhoto },
    CameraPreview: ExpoCameraPreview,
    photoFiles: expoPhotoFiles,
  };
}
