export function createFakeCameraServices() {
  return { photoFiles: { deleteAll: async () => {} } };
}
