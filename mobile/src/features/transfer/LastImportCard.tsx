import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { ListRow } from '@/design/components/ListRow';
import { useFormatter } from '@/services/calendar/calendarContext';
import { formatEntryCount } from './entryText';
import type { SavedImport } from './useImportWriter';

interface LastImportCardProps {
  savedImport: SavedImport;
  isUndoing: boolean;
  onUndo: () => void;
}

export function LastImportCard({
  savedImport,
  isUndoing,
  onUndo,
}: LastImportCardProps): ReactElement {
  const entryCount = formatEntryCount(savedImport.digests.length, useFormatter());
  return (
    <Card>
      <ListRow
        icon={CircleCheck}
        title={`${entryCount} imported`}
        subtitle={`From ${savedImport.fileName}`}
      />
      <Button
        label="Undo import"
        variant="tonal"
        isCompact
        isLoading={isUndoing}
        onPress={onUndo}
      />
    </Card>
  );
}
