export function AccessBanner(): null {
  return null;
}
