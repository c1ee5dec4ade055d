import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTheme, type ColorName } from '../theme';
import { fonts, radius, spacing } from '../tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  labelColor?: ColorName;
  /** True if the parent shows one label for several fields. */
  isLabelHidden?: boolean;
  /** Shown after the text, and added to the label for screen readers. */
  unit?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  labelColor = 'textSecondary',
  isLabelHidden,
  unit,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong" color={labelColor}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={unit ? `${label}, ${unit}` : label}
          maxFontSizeMultiplier={2}
          // iOS scrolls a multiline field clear of the keyboard only if it has no scrolling of its own.
          scrollEnabled={false}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {unit ? (
          <AppText aria-hidden color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.input },
  input: {
    flex: 1,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radius.input,
    fontFamily: fonts.semibold,
    fontSize: 16,
  },
  multiline: { minHeight: 68, textAlignVertical: 'top', fontFamily: fonts.regular },
  unit: { flexShrink: 0, paddingLeft: spacing.xs, paddingRight: spacing.md },
});
