import type { ImportAnswers, ImportResult } from '@weektide/core/transfer/importTypes';
import { readImport } from '@weektide/core/transfer/readImport';
import { FILE_TOO_LARGE_MESSAGE, MAX_IMPORT_BYTES } from '@weektide/core/transfer/unpackFile';
import { useEffect, useState } from 'react';
import { useLocale } from '@/services/calendar/calendarContext';
import type { PickedFile } from '@/services/device/fileExchange';
import { useServices } from '@/services/services';
import { useExclusiveTask } from '../common/useExclusiveTask';
import { yieldToUi } from '../common/yieldToUi';

const READ_FAILURE: ImportResult = {
  status: 'refused',
  message: "Couldn't open that file. Save a copy on this phone, then choose the copy.",
};

type ImportState = { status: 'idle' } | { status: 'reading'; fraction: number } | ImportResult;

interface ImportFile {
  state: ImportState;
  fileName: string;
  answers: ImportAnswers;
  pickFile: () => void;
  /** Reads the same file again with `answers`. */
  setAnswers: (answers: ImportAnswers) => void;
  closeFile: () => void;
}

interface ReadRequest {
  file: PickedFile;
  answers: ImportAnswers;
}

/** Picks and reads a file. It saves nothing. */
export function useImportFile(): ImportFile {
  const { fileExchange, getNow, reportError } = useServices();
  const { timeZone } = useLocale();
  const [request, setRequest] = useState<ReadRequest | null>(null);
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const { runTask } = useExclusiveTask();

  useEffect(() => {
    if (!request) return;
    let isCanceled = false;

    async function onProgress(fraction: number): Promise<void> {
      if (isCanceled) throw new Error(`Reading was canceled at fraction ${fraction}`);
      setState({ status: 'reading', fraction });
      await yieldToUi();
    }

    async function readFile({ file, answers }: ReadRequest): Promise<ImportResult> {
      if (file.sizeBytes > MAX_IMPORT_BYTES)
        return { status: 'refused', message: FILE_TOO_LARGE_MESSAGE };
      try {
        await onProgress(0);
        return await readImport(await file.readBytes(), {
          now: getNow(),
          timeZone,
          answers,
          onProgress,
        });
      } catch (error) {
        if (!isCanceled) reportError(error);
        return READ_FAILURE;
      }
    }

    void readFile(request).then((result) => {
      if (!isCanceled) setState(result);
    });
    return () => {
      isCanceled = true;
    };
  }, [request, timeZone, getNow, reportError]);

  async function pickFile(): Promise<void> {
    const file = await fileExchange.pickFile();
    if (file) setRequest({ file, answers: {} });
  }

  return {
    state,
    fileName: request?.file.name ?? '',
    answers: request?.answers ?? {},
    pickFile: () => runTask(pickFile, () => setState(READ_FAILURE)),
    setAnswers: (answers) => setRequest(request && { file: request.file, answers }),
    closeFile() {
      setRequest(null);
      setState({ status: 'idle' });
    },
  };
}
