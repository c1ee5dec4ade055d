import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing } from '../tokens';
import { RulerReadout } from './RulerReadout';
import { TICK_SPACING, type RulerScale } from './rulerScale';
import { RulerTicks } from './RulerTicks';

/** In points per second. A slower release stops at the tick under the needle. */
const MIN_FLING_VELOCITY = 600;
const FLING_SECONDS = 0.15;
const SNAP_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };

interface RulerProps {
  /** For screen readers, as is `valueText`. */
  label: string;
  valueText: string;
  scale: RulerScale;
  value: number;
  /** Called once per drag, on release. If it returns false, the ruler returns to `value`. */
  onChange: (value: number) => boolean;
  /** Called for each tick that passes the needle. */
  onTick: () => void;
  /** Shown between the readout and the ticks. */
  children?: ReactNode;
}

/** A drag runs on the UI thread, and renders nothing in React until release. */
export function Ruler({
  label,
  valueText,
  scale,
  value,
  onChange,
  onTick,
  children,
}: RulerProps): ReactElement {
  const { step } = scale;
  const minIndex = Math.round(scale.min / step);
  const maxIndex = Math.round(scale.max / step);
  const valueIndex = clamp(Math.round(value / step), minIndex, maxIndex);
  const tickIndex = useSharedValue(valueIndex);
  const dragStartIndex = useSharedValue(valueIndex);
  useEffect(() => tickIndex.set(withTiming(valueIndex, SNAP_TIMING)), [tickIndex, valueIndex]);

  function commitIndex(index: number): void {
    if (!onChange(index * step)) tickIndex.set(withTiming(valueIndex, SNAP_TIMING));
  }

  const dragGesture = Gesture.Pan()
    .withTestId('ruler')
    .activeOffsetX([-spacing.xs, spacing.xs])
    .onStart(() => dragStartIndex.set(tickIndex.get()))
    .onUpdate(({ translationX }) => {
      const index = clamp(dragStartIndex.get() - translationX / TICK_SPACING, minIndex, maxIndex);
      if (Math.round(index) !== Math.round(tickIndex.get())) scheduleOnRN(onTick);
      tickIndex.set(index);
    })
    .onEnd(({ velocityX }) => {
      const flingDistance =
        Math.abs(velocityX) < MIN_FLING_VELOCITY ? 0 : velocityX * FLING_SECONDS;
      const index = clamp(
        Math.round(tickIndex.get() - flingDistance / TICK_SPACING),
        minIndex,
        maxIndex,
      );
      tickIndex.set(withTiming(index, SNAP_TIMING));
      scheduleOnRN(commitIndex, index);
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    commitIndex(clamp(valueIndex + direction, minIndex, maxIndex));
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.ruler}
      >
        <RulerReadout scale={scale} tickIndex={tickIndex} />
        {children}
        <RulerTicks scale={scale} tickIndex={tickIndex} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The margin keeps a drag out of the edges where Android's back gesture starts.
  ruler: { gap: spacing.sm, marginHorizontal: spacing.md },
});
