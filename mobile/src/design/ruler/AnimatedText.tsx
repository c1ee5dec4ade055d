import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Shows `text` without a React render. Only a TextInput's content can be set from the UI thread. */
export function AnimatedText({
  text,
  style,
}: {
  text: DerivedValue<string>;
  style: StyleProp<TextStyle>;
}): ReactElement {
  const textProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      tabIndex={-1}
      allowFontScaling={false}
      animatedProps={textProps}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { padding: 0, pointerEvents: 'none' },
});
