import type { QuantityPart } from '@weektide/core/format/quantityFormatter';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens';
import { useHasLargeText } from '../useHasLargeText';
import { Caption } from './Caption';
import { Card } from './Card';
import { Quantity } from './Quantity';
import { Touchable } from './Touchable';

interface MetricCardProps {
  artwork: ReactNode;
  parts: QuantityPart[];
  caption: string;
  accessibilityLabel: string;
  onPress: () => void;
  /** The card's one-tap action. */
  children: ReactNode;
}

export function MetricCard({
  artwork,
  parts,
  caption,
  accessibilityLabel,
  onPress,
  children,
}: MetricCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={[styles.summary, hasLargeText && styles.fullWidth]}
      >
        {artwork}
        <View style={styles.texts}>
          {parts.length > 0 && <Quantity parts={parts} />}
          <Caption>{caption}</Caption>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  summary: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
  texts: { flex: 1 },
});
