import type { LibraryRecord } from '@weektide/core/nutrition/library';
import { formatNutrientSummary } from '@weektide/core/nutrition/mealText';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/design/components/Card';
import { IconButton } from '@/design/components/IconButton';
import { ListRow } from '@/design/components/ListRow';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/services/calendar/calendarContext';
import { SwipeToDelete } from './SwipeToDelete';

interface LibraryRowProps {
  record: LibraryRecord;
  onLog: () => void;
  onDelete: () => void;
}

export function LibraryRow({ record, onLog, onDelete }: LibraryRowProps): ReactElement {
  const formatter = useFormatter();
  const food = record.payload;
  return (
    <SwipeToDelete testId={`libraryRow:${record.id}`} onDelete={onDelete}>
      <Card style={styles.card}>
        <View style={styles.food}>
          <ListRow
            title={food.name}
            subtitle={formatNutrientSummary(food, formatter)}
            icon={Plus}
            trailing={false}
            onPress={onLog}
          />
        </View>
        <IconButton
          icon={Trash}
          label={`Delete ${food.name}`}
          color="textSecondary"
          onPress={onDelete}
        />
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  food: { flex: 1 },
});
