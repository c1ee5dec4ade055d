import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { radius, spacing } from '../tokens';

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list whose rows form one card. Use it in a `Screen` that is not scrollable. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  emptyState,
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      // Otherwise a new first row would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface, borderColor: colors.border },
            index === 0 ? styles.firstRow : styles.laterRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderItem(item, index)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  laterRow: { borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
