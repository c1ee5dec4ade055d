export interface CameraServices {
  photoFiles: {
    deleteAll: (storageKey: string) => Promise<void>;
  };
}
