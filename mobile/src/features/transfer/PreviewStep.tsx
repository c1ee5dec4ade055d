import { LOG_TYPES } from '@weektide/core/records/recordTypes';
import type { ImportContent } from '@weektide/core/transfer/importTypes';
import { useCallback, type ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Screen } from '@/design/components/Screen';
import { useFormatter } from '@/services/calendar/calendarContext';
import { useRecordQuery } from '@/services/records/useRecords';
import { formatEntryCount } from './entryText';
import { LOG_KINDS } from './logKinds';
import { listNewRecords } from './recordQueries';
import { SamplesCard } from './SamplesCard';
import { SkippedRowsCard } from './SkippedRowsCard';
import { SummaryCard } from './SummaryCard';

interface PreviewStepProps {
  fileName: string;
  content: ImportContent;
  isSaving: boolean;
  onSave: () => void;
  /** Undefined if no question was asked. */
  onChangeAnswers?: () => void;
  onCancel: () => void;
}

export function PreviewStep({
  fileName,
  content: { records, skippedRows },
  isSaving,
  onSave,
  onChangeAnswers,
  onCancel,
}: PreviewStepProps): ReactElement {
  const newRecords = useRecordQuery(
    LOG_TYPES,
    useCallback((reader) => listNewRecords(reader, records), [records]),
  );
  const saveLabel = `Import ${formatEntryCount(newRecords.length, useFormatter())}`;

  const footer = (
    <>
      {newRecords.length > 0 && <Button label={saveLabel} isLoading={isSaving} onPress={onSave} />}
      <Button label="Cancel" variant="text" isDisabled={isSaving} onPress={onCancel} />
    </>
  );

  return (
    <Screen title="Check your import" footer={footer}>
      <SummaryCard
        fileName={fileName}
        newRecords={newRecords}
        existingCount={records.length - newRecords.length}
        skippedCount={skippedRows.length}
      />
      {LOG_KINDS.map((kind) => (
        <SamplesCard key={kind.type} kind={kind} records={newRecords} />
      ))}
      {onChangeAnswers && (
        <Banner
          message="Do the weights or dates look wrong?"
          action={{ label: 'Change my answer', onPress: onChangeAnswers }}
        />
      )}
      {skippedRows.length > 0 && <SkippedRowsCard rows={skippedRows} />}
    </Screen>
  );
}
