import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../theme';
import { ToastHost } from '../toast/ToastHost';
import { HEADER_FONT_SCALE, radius, spacing } from '../tokens';
import { useCloseScreen } from '../useCloseScreen';
import { AppText } from './AppText';
import { LightStatusBar } from './LightStatusBar';
import { Row } from './Row';

const DISMISS_DISTANCE = 80;
/** Leaves room above the tallest sheet for a toast, and for a tap that closes the sheet. */
const MIN_BACKDROP_HEIGHT = 64;
const SPRING = { duration: 280, dampingRatio: 1 };

interface SheetProps {
  title: string;
  /** Shown after the title. */
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, for a route with the `transparentModal` presentation. */
export function Sheet({ title, headerAction, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withSpring(0, SPRING)), [offsetY]);

  const dismissGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(closeScreen);
      else offsetY.set(withSpring(0, SPRING));
    });

  return (
    <View
      onAccessibilityEscape={closeScreen}
      style={[styles.screen, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
    >
      <LightStatusBar />
      <View style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={closeScreen}
          style={StyleSheet.absoluteFill}
        />
        <ToastHost />
      </View>
      <Animated.View
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <Row isSpaced isWrapping>
              <AppText role="heading" variant="title" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
                {title}
              </AppText>
              {headerAction}
            </Row>
          </View>
        </GestureDetector>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  backdrop: { flexGrow: 1, justifyContent: 'flex-end', minHeight: MIN_BACKDROP_HEIGHT },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: radius.pill },
  content: { gap: spacing.md, padding: spacing.lg },
});
