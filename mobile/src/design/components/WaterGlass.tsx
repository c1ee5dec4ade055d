import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { useAnimatedFraction } from '../useAnimatedFraction';

const WIDTH = 44;
const HEIGHT = 56;
const WAVE_HEIGHT = 6;
const GLASS_PATH = 'M2 2H42L37.5 49Q37 54 32 54H12Q7 54 6.5 49Z';
const OUTSIDE_GLASS_PATH = `M0 0H${WIDTH}V${HEIGHT}H0Z ${GLASS_PATH}`;
const ABOVE_WAVE_PATH = 'M0 0V3Q11 -1 22 3T44 3V0Z';

/** A glass filled to `fraction`. It masks the water with the surface color, so use it on a card. */
export function WaterGlass({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: HEIGHT * (1 - animatedFraction.get()) }],
  }));

  return (
    <View aria-hidden style={styles.glass}>
      <Animated.View style={[StyleSheet.absoluteFill, levelStyle]}>
        <LinearGradient colors={[colors.waterTop, colors.waterBottom]} style={styles.water} />
        <Svg width={WIDTH} height={WAVE_HEIGHT} style={StyleSheet.absoluteFill}>
          <Path d={ABOVE_WAVE_PATH} fill={colors.surface} />
        </Svg>
      </Animated.View>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d={OUTSIDE_GLASS_PATH} fill={colors.surface} fillRule="evenodd" />
        <Path
          d={GLASS_PATH}
          fill="none"
          stroke={colors.inputBorder}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glass: { width: WIDTH, height: HEIGHT, overflow: 'hidden' },
  water: { flex: 1, margin: 1 },
});
