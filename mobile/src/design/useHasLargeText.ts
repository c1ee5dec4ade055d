import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.5;

/** True if the system's text is so large that it needs the full width of a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
