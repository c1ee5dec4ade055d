import type { Estimate } from '@weektide/core/api/food';
import { normalizeInputToRgb } from 'paddleocr';
import { loadOcrEngine, type OcrEngine } from './ocr/ocrEngine';
import { scanLabel } from './scanLabel';

export interface ScanTask {
  pixels: { width: number; height: number; data: Uint8Array };
  /** Shared memory whose only element the main thread sets to 1 to stop the scan. */
  abortFlag: Int8Array;
}

let engine: OcrEngine | undefined;

export default async function runScanTask({
  pixels,
  abortFlag,
}: ScanTask): Promise<Estimate | null> {
  engine ??= await loadOcrEngine();
  const { detectLines, recognizeLine } = engine;
  const throwIfAborted = (): void => {
    if (Atomics.load(abortFlag, 0) === 1) throw new Error('The label scan was aborted');
  };
  const abortableEngine: OcrEngine = {
    detectLines(image) {
      throwIfAborted();
      return detectLines(image);
    },
    recognizeLine(image, line) {
      throwIfAborted();
      return recognizeLine(image, line);
    },
  };
  return scanLabel(abortableEngine, normalizeInputToRgb(pixels));
}
