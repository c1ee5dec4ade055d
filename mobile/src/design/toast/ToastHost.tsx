import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../theme';
import { radius, spacing } from '../tokens';
import { useSetToast, useToast } from './ToastProvider';

/** Every screen has its own host, because a native modal would cover one at the root. */
export function ToastHost({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { colors } = useTheme();
  const toast = useToast();
  const setToast = useSetToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { message, action } = toast;
  return (
    <View style={[styles.toast, { backgroundColor: colors.toast }, style]}>
      <AppText variant="captionStrong" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          role="button"
          style={styles.action}
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        >
          <AppText variant="captionStrong" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.banner,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  action: { paddingHorizontal: spacing.lg },
});
