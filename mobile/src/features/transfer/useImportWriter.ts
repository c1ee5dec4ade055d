import type { DoseSchedule } from '@weektide/core/records/medication';
import type { RecordChange } from '@weektide/core/records/recordTypes';
import type { LogRecord } from '@weektide/core/transfer/importTypes';
import {
  createDigest,
  listUndoChanges,
  type RecordDigest,
} from '@weektide/core/transfer/importUndo';
import { useState } from 'react';
import { useSetToast } from '@/design/toast/ToastProvider';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { useSaveChanges } from '../common/useSaveChanges';
import { findSupersededSchedule, SCHEDULE_DELETION } from '../doses/supersededSchedule';
import { formatEntryCount } from './entryText';
import { listNewRecords } from './recordQueries';
import { useExclusiveTask } from '../common/useExclusiveTask';

const LAST_IMPORT_KEY = 'lastImport';

export interface SavedImport {
  fileName: string;
  digests: RecordDigest[];
  /** The moved due date that an imported dose cancelled. */
  supersededSchedule?: DoseSchedule;
}

interface ImportWriter {
  /** Stays on this phone until it is undone or another file is imported. */
  lastImport: SavedImport | null;
  isWriting: boolean;
  /** Calls `onSaved` unless the user was shown the paywall or an error. */
  saveImport: (fileName: string, records: LogRecord[], onSaved: () => void) => void;
  undoImport: () => void;
}

export function useImportWriter(): ImportWriter {
  const { records: reader, localValues } = useSession().database;
  const { requestConfirmation } = useServices();
  const saveChanges = useSaveChanges();
  const setToast = useSetToast();
  const formatter = useFormatter();
  const { timeZone } = useLocale();
  const { isRunning: isWriting, runTask } = useExclusiveTask();
  const [lastImport, setLastImport] = useState(() =>
    localValues.getValue<SavedImport>(LAST_IMPORT_KEY),
  );

  function storeLastImport(savedImport: SavedImport): void {
    setLastImport(savedImport);
    localValues.setValue(LAST_IMPORT_KEY, savedImport);
  }

  function saveRecords(fileName: string, records: LogRecord[], onSaved: () => void): void {
    // Not the preview's list: a sync can have added records since it rendered.
    const newRecords = listNewRecords(reader, records);
    const newDoses = newRecords.flatMap((record) => (record.type === 'dose' ? record.payload : []));
    const supersededSchedule = findSupersededSchedule(reader, newDoses, timeZone);
    const changes = supersededSchedule ? [...newRecords, SCHEDULE_DELETION] : newRecords;
    if (changes.length === 0 || !saveChanges(changes)) return;
    onSaved();
    storeLastImport({ fileName, digests: newRecords.map(createDigest), supersededSchedule });
    setToast({ message: 'Import complete' });
  }

  /** Empty if the user has set another schedule, or if an imported dose outlives `deletions`. */
  function listScheduleRestoration(
    { digests, supersededSchedule: payload }: SavedImport,
    deletions: RecordChange[],
  ): RecordChange[] {
    if (!payload || reader.getById('doseSchedule', 'doseSchedule')) return [];
    const deletedIds = new Set(deletions.map(({ id }) => id));
    const isDoseKept = digests.some(
      ({ type, id }) => type === 'dose' && !deletedIds.has(id) && reader.getById(type, id),
    );
    return isDoseKept ? [] : [{ type: 'doseSchedule', id: 'doseSchedule', payload }];
  }

  function deleteRecords(savedImport: SavedImport): void {
    const changes = listUndoChanges(savedImport.digests, reader.getById);
    if (!saveChanges([...changes, ...listScheduleRestoration(savedImport, changes)])) return;
    storeLastImport({ fileName: savedImport.fileName, digests: [] });
    setToast({ message: `${formatEntryCount(changes.length, formatter)} removed` });
  }

  async function undoImport(): Promise<void> {
    if (!lastImport) return;
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `The entries from ${lastImport.fileName} will be removed. Any that you have edited will stay.`,
      confirmLabel: 'Remove entries',
      isDestructive: true,
    });
    if (isConfirmed) runTask(() => deleteRecords(lastImport));
  }

  return {
    lastImport: lastImport?.digests.length ? lastImport : null,
    isWriting,
    saveImport: (fileName, records, onSaved) =>
      runTask(() => saveRecords(fileName, records, onSaved)),
    undoImport: () => void undoImport(),
  };
}
