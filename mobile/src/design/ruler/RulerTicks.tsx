import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { fonts, radius } from '../tokens';
import { AnimatedText } from './AnimatedText';
import { TICK_SPACING, type RulerScale } from './rulerScale';

const NEEDLE_HEIGHT = 56;
const TICK_HEIGHTS = { labelled: 38, halfway: 26, other: 16 };

interface TicksProps {
  scale: RulerScale;
  tickIndex: SharedValue<number>;
}

/** Returns the ticks of one segment, with the labelled tick at the center. */
function buildSegmentPath(ticksPerLabel: number): string {
  const ticks = Array.from({ length: ticksPerLabel + 1 }, (_, index) => {
    const unlabelledHeight =
      index % ticksPerLabel === 0 ? TICK_HEIGHTS.halfway : TICK_HEIGHTS.other;
    const height = index === ticksPerLabel / 2 ? TICK_HEIGHTS.labelled : unlabelledHeight;
    return `M${index * TICK_SPACING} ${NEEDLE_HEIGHT}v${-height}`;
  });
  return ticks.join('');
}

function Segment({
  scale,
  tickIndex,
  segmentOffset,
}: TicksProps & { segmentOffset: number }): ReactElement {
  const { colors } = useTheme();
  const { min, max, step, ticksPerLabel, formatLabel } = scale;
  const width = ticksPerLabel * TICK_SPACING;
  const label = useDerivedValue(() => {
    const value =
      (Math.floor(tickIndex.get() / ticksPerLabel) + segmentOffset) * ticksPerLabel * step;
    return value >= min - step && value <= max + step ? formatLabel(value) : '';
  });
  return (
    <View>
      <Svg width={width} height={NEEDLE_HEIGHT}>
        <Path d={buildSegmentPath(ticksPerLabel)} stroke={colors.inputBorder} strokeWidth={2} />
      </Svg>
      <AnimatedText text={label} style={[styles.label, { width, color: colors.textSecondary }]} />
    </View>
  );
}

/** Draws only the segments that fit the screen. They shift by less than one segment and are relabelled. */
export function RulerTicks({ scale, tickIndex }: TicksProps): ReactElement {
  const { colors } = useTheme();
  const { ticksPerLabel } = scale;
  const segmentsPerSide =
    Math.ceil(useWindowDimensions().width / 2 / (ticksPerLabel * TICK_SPACING)) + 1;
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -(tickIndex.get() % ticksPerLabel) * TICK_SPACING }],
  }));
  const transparentSurface = `${colors.surface}00`;

  return (
    <View aria-hidden style={styles.viewport}>
      <Animated.View style={[styles.segments, shiftStyle]}>
        {Array.from({ length: 2 * segmentsPerSide + 1 }, (_, index) => (
          <Segment
            key={index}
            scale={scale}
            tickIndex={tickIndex}
            segmentOffset={index - segmentsPerSide}
          />
        ))}
      </Animated.View>
      <LinearGradient
        colors={[colors.surface, transparentSurface, transparentSurface, colors.surface]}
        locations={[0, 0.2, 0.8, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.needle, { backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'none' },
  segments: { flexDirection: 'row', justifyContent: 'center' },
  label: { height: 30, fontFamily: fonts.regular, fontSize: 13, textAlign: 'center' },
  needle: {
    position: 'absolute',
    alignSelf: 'center',
    width: 4,
    height: NEEDLE_HEIGHT + 2,
    borderRadius: radius.pill,
  },
});
