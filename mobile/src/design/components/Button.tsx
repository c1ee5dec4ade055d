import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useTheme, type ColorName } from '../theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens';
import { AppText } from './AppText';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'text' | 'danger';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'primary', fill: 'primaryTint' },
  outline: { content: 'primary', border: 'primary' },
  text: { content: 'primary' },
  danger: { content: 'danger', fill: 'dangerTint' },
};

const PRESSED_SCALE = 0.96;
const SPRING = { duration: 180 };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={style}
    >
      <Animated.View
        style={[
          styles.pill,
          isCompact && styles.compact,
          fill && { backgroundColor: colors[fill] },
          border && { borderWidth: 1, borderColor: colors[border] },
          isDisabled && styles.disabled,
          scaleStyle,
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[content]} />
        ) : (
          Icon && <Icon size={isCompact ? 16 : 18} color={colors[content]} />
        )}
        <AppText
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          color={content}
          align="center"
        >
          {label}
        </AppText>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs },
  disabled: { opacity: 0.4 },
});
