import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../tokens';

interface RowProps extends ViewProps {
  /** Pushes the first and last child to the edges. */
  isSpaced?: boolean;
  isWrapping?: boolean;
}

export function Row({ isSpaced, isWrapping, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, isSpaced && styles.spaced, isWrapping && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spaced: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', maxWidth: '100%' },
});
