import type { Report } from '@weektide/core/report/report';
import { getColumnLabel, GRID_TITLES } from '@weektide/core/report/reportLabels';
import { COLUMN_INDEXES, type SymptomGrid } from '@weektide/core/report/symptomGrid';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/design/tokens';
import { useLayoutWidth } from '@/design/useLayoutWidth';
import { openEntries } from './openEntries';
import { CellButtonsRow, SingleButtonRow } from './SymptomGridRow';

/** The column labels repeat, so that they are in view however far a long grid is scrolled. */
const ROWS_PER_HEADER = 5;

function ColumnLabels({ axis }: Pick<SymptomGrid, 'axis'>): ReactElement {
  return (
    <View aria-hidden style={styles.labels}>
      {COLUMN_INDEXES.map((columnIndex) => (
        <AppText
          key={columnIndex}
          variant="captionStrong"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          style={styles.label}
        >
          {getColumnLabel(axis, columnIndex)}
        </AppText>
      ))}
    </View>
  );
}

export function SymptomGridCard({
  grid: { axis, rows },
  report,
}: {
  grid: SymptomGrid;
  report: Report;
}): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const GridRow =
    width / COLUMN_INDEXES.length >= MIN_TOUCH_SIZE ? CellButtonsRow : SingleButtonRow;

  return (
    <Card>
      <CardHeader
        title={GRID_TITLES[axis]}
        subtitle="Strongest rating, and how many times logged"
      />
      <View onLayout={onLayout} style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.symptomKey}>
            {index % ROWS_PER_HEADER === 0 && <ColumnLabels axis={axis} />}
            <GridRow
              row={row}
              axis={axis}
              onOpen={(columnIndex) =>
                openEntries(report, { symptomKey: row.symptomKey, axis, columnIndex })
              }
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
});
