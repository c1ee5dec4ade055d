import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';

const DELETE_DISTANCE = 120;
const SPRING = { duration: 240, dampingRatio: 1 };

interface SwipeToDeleteProps {
  testId: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A long swipe to the left deletes. No offset outlasts the gesture, so a recycled row starts closed. */
export function SwipeToDelete({ testId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(offsetX.get()) / DELETE_DISTANCE),
  }));

  const swipeGesture = Gesture.Pan()
    .withTestId(testId)
    .activeOffsetX(-spacing.md)
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      const isDeleted = isCompleted && translationX < -DELETE_DISTANCE;
      offsetX.set(isDeleted ? 0 : withSpring(0, SPRING));
      if (isDeleted) scheduleOnRN(onDelete);
    });

  return (
    <View style={styles.container}>
      <Animated.View
        aria-hidden
        style={[styles.backdrop, { backgroundColor: colors.dangerTint }, backdropStyle]}
      >
        <Trash size={22} color={colors.danger} />
      </Animated.View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    borderRadius: radius.banner,
  },
});
