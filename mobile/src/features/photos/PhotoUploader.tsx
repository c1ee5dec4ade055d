export function PhotoUploader(): null {
  return null;
}
