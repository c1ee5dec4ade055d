import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { spacing } from './tokens';

/** Measures a view. Until its first layout, `width` is that of the content of a full-width card. */
export function useLayoutWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const cardContentWidth = useWindowDimensions().width - 4 * spacing.lg;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || cardContentWidth,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
