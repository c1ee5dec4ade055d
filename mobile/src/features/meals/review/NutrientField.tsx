import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { useTheme, type ColorName } from '@/design/theme';
import { fonts, MIN_TOUCH_SIZE, radius, spacing, typography } from '@/design/tokens';

/** At the default text size. Fields wrap when larger text leaves less than this for each. */
const MIN_FIELD_WIDTH = 76;

interface NutrientFieldProps {
  label: string;
  unit: string;
  color: ColorName;
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** A number field with its label inside, narrow enough for three in a row. */
export function NutrientField({
  label,
  unit,
  color,
  text,
  isInvalid,
  onChangeText,
}: NutrientFieldProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = isInvalid ? colors.danger : validBorderColor;

  return (
    <View style={[styles.box, { borderColor, flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
      <AppText aria-hidden variant="captionStrong" color={color}>
        {label}
      </AppText>
      <View style={styles.value}>
        <TextInput
          aria-label={`${label}, ${unit}`}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder="–"
          placeholderTextColor={colors.textSecondary}
          keyboardType="decimal-pad"
          maxLength={7}
          maxFontSizeMultiplier={2}
          selectTextOnFocus
          style={[styles.input, { color: colors.text }]}
        />
        <Caption aria-hidden>{unit}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  value: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fonts.bold,
    fontSize: typography.heading.fontSize,
  },
});
