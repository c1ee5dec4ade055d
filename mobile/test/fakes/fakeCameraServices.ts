import { createElement, useEffect, useImperativeHandle } from 'react';

export const CAMERA_PHOTO_URI = 'file:///cache/camera.jpg';
export const GALLERY_PHOTO_URI = 'file:///cache/gallery.jpg';

/** `photos` holds `{ storageKey, photoKey, uri, isQueued }`. A form receives the URI in place of the file. */
function createFakePhotoFiles() {
  const findPhoto = (storageKey, photoKey) =>
    photoFiles.photos.find(
      (photo) => photo.storageKey === storageKey && photo.photoKey === photoKey,
    );

  const photoFiles = {
    photos: [],
    enqueue(storageKey, photoKey, uri) {
      photoFiles.photos.push({ storageKey, photoKey, uri, isQueued: true });
    },
    listQueued: (storageKey) =>
      photoFiles.photos.filter((photo) => photo.storageKey === storageKey && photo.isQueued),
    dequeue(storageKey, photoKey) {
      findPhoto(storageKey, photoKey).isQueued = false;
    },
    findUri: (storageKey, photoKey) => findPhoto(storageKey, photoKey)?.uri,
    appendToForm: async (form, fieldName, uri) => form.append(fieldName, uri),
    async deleteAll(storageKey) {
      photoFiles.photos = photoFiles.photos.filter((photo) => photo.storageKey !== storageKey);
    },
  };
  return photoFiles;
}

/** Renders a host component named `CameraPreview`, whose props a test reads and calls. */
function FakeCameraPreview({ ref, onReady, ...props }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => CAMERA_PHOTO_URI }));
  useEffect(() => onReady(), [onReady]);
  return createElement('CameraPreview', props);
}

/** Set `camera.permissions` before a camera tab opens. `requestAccess` grants the camera. */
export function createFakeCameraServices() {
  const camera = {
    permissions: { isCameraGranted: true, isGalleryDenied: false },
    checkPermissions: async () => camera.permissions,
    async requestAccess() {
      camera.permissions = { ...camera.permissions, isCameraGranted: true };
    },
    pickPhoto: async () => GALLERY_PHOTO_URI,
  };
  return { camera, CameraPreview: FakeCameraPreview, photoFiles: createFakePhotoFiles() };
}
