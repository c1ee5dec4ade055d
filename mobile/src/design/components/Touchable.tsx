import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area of at least 44 pt that dims while pressed. */
export function Touchable({ role, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
