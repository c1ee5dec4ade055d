import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

/** Returns a shared value that starts at `fraction`, clamped to 0–1, and animates to each new one. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const target = Math.min(1, Math.max(0, fraction || 0));
  const animatedFraction = useSharedValue(target);
  useEffect(() => animatedFraction.set(withTiming(target, TIMING)), [animatedFraction, target]);
  return animatedFraction;
}
