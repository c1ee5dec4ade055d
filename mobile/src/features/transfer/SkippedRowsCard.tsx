import { sortSkippedRows } from '@weektide/core/transfer/importSummary';
import type { SkippedRow } from '@weektide/core/transfer/importTypes';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ListRow } from '@/design/components/ListRow';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 100;

export function SkippedRowsCard({ rows }: { rows: SkippedRow[] }): ReactElement {
  const sortedRows = useMemo(() => sortSkippedRows(rows), [rows]);
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);

  return (
    <Card>
      <CardHeader title="Skipped" />
      {sortedRows.slice(0, visibleCount).map(({ location, reason }, index) => (
        <ListRow key={index} title={location} subtitle={reason} />
      ))}
      {visibleCount < rows.length && (
        <Button
          label="Show more"
          variant="tonal"
          isCompact
          onPress={() => setVisibleCount(visibleCount + ROWS_PER_PAGE)}
        />
      )}
    </Card>
  );
}
