import type { ComponentType, Ref } from 'react';

export type CameraMode = 'photo' | 'barcode' | 'label';

export interface CameraPermissions {
  isCameraGranted: boolean;
  isGalleryDenied: boolean;
}

export interface ScannedBarcode {
  data: string;
  /** The symbology, such as `ean13` or `upc_e`. */
  type: string;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG, resized for upload. */
  takePhoto: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  mode: CameraMode;
  isTorchOn: boolean;
  /** `takePhoto` must not be called before this. */
  onReady: () => void;
  onError: (error: Error) => void;
  /** In `barcode` mode, repeats for as long as a barcode is in view. */
  onBarcode?: (barcode: ScannedBarcode) => void;
}

/** The photos on this phone. `storageKey` names the account. */
export interface PhotoFiles {
  /** Copies the temporary file `uri` to the upload queue, which survives a restart. */
  enqueue: (storageKey: string, photoKey: string, uri: string) => void;
  listQueued: (storageKey: string) => { photoKey: string; uri: string }[];
  /** Moves a photo from the upload queue to the cache, which the system may purge. */
  dequeue: (storageKey: string, photoKey: string) => void;
  /** Returns undefined if the photo is neither queued nor cached. */
  findUri: (storageKey: string, photoKey: string) => string | undefined;
  /** Adds the JPEG at `uri` to `form` as the file `fieldName`. */
  appendToForm: (form: FormData, fieldName: string, uri: string) => Promise<void>;
  /** Deletes the account's photos, and every temporary or downloaded image. */
  deleteAll: (storageKey: string) => Promise<void>;
}

export interface CameraServices {
  camera: {
    /** Shows the system's camera prompt if the user has never answered it. */
    checkPermissions: () => Promise<CameraPermissions>;
    /** After a refusal: prompts again if the system allows it, else opens the app's settings. */
    requestAccess: () => Promise<void>;
    /** Resolves as `takePhoto` does, or to null if the user cancels the gallery. */
    pickPhoto: () => Promise<string | null>;
  };
  /** Fills its parent. Only one may be mounted at a time. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  photoFiles: PhotoFiles;
}
