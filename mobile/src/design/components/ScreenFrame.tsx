import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, type ColorName } from '../theme';
import { ToastHost } from '../toast/ToastHost';
import { spacing } from '../tokens';

export interface ScreenFrameProps {
  children: ReactNode;
  /** The main buttons. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** True for a tab, whose tab bar already clears the home indicator. */
  isTab?: boolean;
}

/** Keeps a screen's content, toast and footer clear of the system bars and the keyboard. */
export function ScreenFrame({
  children,
  footer,
  isTab,
  statusBarColor,
}: ScreenFrameProps & { statusBarColor: ColorName }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingBottom: isTab ? 0 : insets.bottom },
      ]}
    >
      {/* Android draws edge to edge, so like iOS it does not resize the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={{ height: insets.top, backgroundColor: colors[statusBarColor] }} />
        <View style={styles.fill}>
          {children}
          <ToastHost style={[styles.toast, { bottom: isTab ? spacing.lg : 0 }]} />
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toast: { position: 'absolute', left: 0, right: 0 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
