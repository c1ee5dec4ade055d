import { formatCell, formatCells } from '@weektide/core/report/reportLabels';
import type { GridAxis, SymptomRow } from '@weektide/core/report/symptomGrid';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Row } from '@/design/components/Row';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { SeverityTile } from './SeverityTile';

interface GridRowProps {
  row: SymptomRow;
  axis: GridAxis;
  /** Without `columnIndex`, opens the entries of the whole row. */
  onOpen: (columnIndex?: number) => void;
}

/** For a wide phone: each cell opens its own entries. */
export function CellButtonsRow({ row, axis, onOpen }: GridRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong">{row.name}</AppText>
      <View style={styles.cells}>
        {row.cells.map((cell, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {cell ? (
              <Touchable
                role="button"
                aria-label={`${row.name}. ${formatCell(cell, axis, columnIndex)}`}
                onPress={() => onOpen(columnIndex)}
              >
                <SeverityTile {...cell} />
              </Touchable>
            ) : (
              <SeverityTile />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

/** For a phone too narrow for eight touch targets: the whole row is one button. */
export function SingleButtonRow({ row, axis, onOpen }: GridRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={[row.name, ...formatCells(row, axis)].join('. ')}
      onPress={() => onOpen()}
      style={styles.row}
    >
      <Row isSpaced>
        <AppText variant="bodyStrong">{row.name}</AppText>
        <ChevronRight size={18} color={colors.textSecondary} />
      </Row>
      <View style={styles.cells}>
        {row.cells.map((cell, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            <SeverityTile {...cell} />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  cells: { flexDirection: 'row' },
  cell: { flex: 1 },
});
