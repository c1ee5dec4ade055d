import type { LibraryRecord } from '@weektide/core/nutrition/library';
import { formatNutrientSummary } from '@weektide/core/nutrition/mealText';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/design/components/IconButton';
import { ListRow } from '@/design/components/ListRow';
import { useTheme } from '@/design/theme';
import { useFormatter } from '@/services/calendar/calendarContext';
import { SwipeToDelete } from './SwipeToDelete';

interface LibraryRowProps {
  record: LibraryRecord;
  onLog: () => void;
  onDelete: () => void;
}

export function LibraryRow({ record, onLog, onDelete }: LibraryRowProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const food = record.payload;
  return (
    <SwipeToDelete testId={`libraryRow:${record.id}`} onDelete={onDelete}>
      <View style={[styles.row, { backgroundColor: colors.surface }]}>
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
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  food: { flex: 1 },
});
