export function ImportOffer(): null {
  return null;
}
