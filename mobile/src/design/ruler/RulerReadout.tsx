import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { useTheme } from '../theme';
import { FIXED_LAYOUT_FONT_SCALE, fonts, spacing } from '../tokens';
import { AnimatedText } from './AnimatedText';
import type { RulerScale } from './rulerScale';

const FONT_SIZE = 52;
const CHARACTER_WIDTH = 33;

interface ReadoutPartProps {
  part: RulerScale['readout'][number];
  step: number;
  tickIndex: SharedValue<number>;
}

function ReadoutPart({
  part: { unit, characterCount, formatValue },
  step,
  tickIndex,
}: ReadoutPartProps): ReactElement {
  const { colors } = useTheme();
  const text = useDerivedValue(() => formatValue(Math.round(tickIndex.get()) * step));
  return (
    <>
      <AnimatedText
        text={text}
        style={[styles.value, { color: colors.text, width: characterCount * CHARACTER_WIDTH }]}
      />
      <AppText
        variant="heading"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={styles.unit}
      >
        {unit}
      </AppText>
    </>
  );
}

export function RulerReadout({
  scale,
  tickIndex,
}: {
  scale: RulerScale;
  tickIndex: SharedValue<number>;
}): ReactElement {
  return (
    <View aria-hidden style={styles.readout}>
      {scale.readout.map((part) => (
        <ReadoutPart key={part.unit} part={part} step={scale.step} tickIndex={tickIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  value: {
    height: 68,
    fontFamily: fonts.bold,
    fontSize: FONT_SIZE,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  unit: { flexShrink: 0, marginLeft: spacing.sm, marginBottom: spacing.sm },
});
