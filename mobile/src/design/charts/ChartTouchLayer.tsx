import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../components/AppText';
import { useTheme } from '../theme';
import { FIXED_LAYOUT_FONT_SCALE, radius, spacing } from '../tokens';
import { ChartDot } from './ChartMarks';
import type { ChartReading, Plot } from './chartTypes';

function findNearestReading(
  readings: ChartReading[],
  plot: Plot,
  touchX: number,
): ChartReading | undefined {
  const distances = readings.map(({ x }) => Math.abs(plot.scaleX(x) - touchX));
  return readings[distances.indexOf(Math.min(...distances))];
}

/** Shows the reading nearest to a tap or a horizontal drag. It renders without redrawing the chart. */
export function ChartTouchLayer({
  plot,
  readings,
}: {
  plot: Plot;
  readings: ChartReading[];
}): ReactElement {
  const { colors } = useTheme();
  const [selectedX, setSelectedX] = useState<number>();
  const reading = readings.find(({ x }) => x === selectedX);

  const dragGesture = Gesture.Pan()
    .withTestId('chart')
    .runOnJS(true)
    .activeOffsetX([-spacing.sm, spacing.sm])
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(({ x }) => setSelectedX(findNearestReading(readings, plot, x)?.x));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => {
      const tappedReading = findNearestReading(readings, plot, x);
      setSelectedX(tappedReading === reading ? undefined : tappedReading?.x);
    });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {reading && (
          <>
            <Svg width="100%" height="100%">
              <Line
                x1={plot.scaleX(reading.x)}
                x2={plot.scaleX(reading.x)}
                y1={plot.top}
                y2={plot.bottom}
                stroke={colors.inputBorder}
              />
              <ChartDot plot={plot} point={reading} color="text" />
            </Svg>
            <View style={[styles.readout, { backgroundColor: colors.toast }]}>
              <AppText
                variant="captionStrong"
                color="onToast"
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
              >
                {typeof reading.label === 'string' ? reading.label : reading.label()}
              </AppText>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.banner,
  },
});
