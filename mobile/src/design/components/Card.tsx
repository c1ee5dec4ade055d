import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme';
import { radius, spacing } from '../tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isDark ? styles.border : styles.shadow,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  border: { borderWidth: 1, padding: spacing.lg - 1 },
  shadow: { boxShadow: '0 6px 18px rgba(30, 58, 138, 0.07)' },
});
