import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { Estimate } from '@weektide/core/api/food';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { HttpError } from '../../http/errors';
import type { LabelEstimator } from '../estimator';
import type { ScanTask } from './label.worker';

type ScanPool = Piscina<ScanTask, Estimate | null>;

const MAX_WORKER_COUNT = 4;
/** One running and three queued: a further scan would not finish within the request timeout. */
const MAX_SCANS_PER_WORKER = 4;
const WORKER_IDLE_TIMEOUT_MS = 5 * 60_000;
const MAX_IMAGE_SIDE_PX = 1600;
const RETRY_DELAY_SECONDS = 10;

async function decodeImage(image: Buffer): Promise<ScanTask['pixels']> {
  const { data, info } = await sharp(image)
    .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

async function runScan(
  pool: ScanPool,
  image: Buffer,
  signal: AbortSignal,
): Promise<Estimate | null> {
  const pixels = await decodeImage(image);
  signal.throwIfAborted();
  // Piscina's own `signal` option terminates the worker, and starts no other for the queued tasks.
  const abortFlag = new Int8Array(new SharedArrayBuffer(1));
  signal.addEventListener('abort', () => Atomics.store(abortFlag, 0, 1));
  return pool.run({ pixels, abortFlag });
}

export function createLabelEstimator(): LabelEstimator & { close: () => Promise<void> } {
  // One core stays free for HTTP.
  const workerCount = Math.min(Math.max(availableParallelism() - 1, 1), MAX_WORKER_COUNT);
  const pool: ScanPool = new Piscina({
    // The worker is beside this module with the same extension, both in source and in the bundle.
    filename: path.join(import.meta.dirname, `label.worker${path.extname(import.meta.filename)}`),
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
  let scanCount = 0;

  return {
    async estimate({ image }, signal) {
      if (scanCount >= workerCount * MAX_SCANS_PER_WORKER) {
        const message = `The queue is full with ${scanCount} label scans`;
        throw new HttpError(503, 'estimator_busy', message, {
          retryAfterSeconds: RETRY_DELAY_SECONDS,
        });
      }
      scanCount++;
      try {
        return await runScan(pool, image, signal);
      } finally {
        scanCount--;
      }
    },
    close: () => pool.destroy(),
  };
}
