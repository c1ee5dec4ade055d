import { once } from 'node:events';
import { estimateSchema, type Estimate } from '@weektide/core/api/food';
import type { FastifyBaseLogger, FastifyReply } from 'fastify';
import { HttpError } from '../http/errors';
import type { Estimator } from './estimator';

/** Just under the app's 20 s timeout, so that the app still receives the failure. */
export const ESTIMATE_TIMEOUT_MS = 19_000;

/**
 * Returns a signal that aborts on timeout or when the response closes, as it does on disconnect.
 * Fastify's `request.signal` follows the request stream, which closes once the body is read.
 */
export function createEstimateSignal(reply: FastifyReply): AbortSignal {
  if (reply.raw.destroyed) return AbortSignal.abort();

  const controller = new AbortController();
  const timer = setTimeout(() => {
    reply.log.warn({ timeoutMs: ESTIMATE_TIMEOUT_MS }, 'estimate timed out');
    controller.abort();
  }, ESTIMATE_TIMEOUT_MS);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

/** Resolves to null if `estimator` has no result, fails, or is still running when `signal` aborts. */
export async function runEstimator<Input>(
  estimator: Estimator<Input>,
  input: Input,
  signal: AbortSignal,
  logger: FastifyBaseLogger,
): Promise<Estimate | null> {
  if (signal.aborted) return null;
  try {
    const estimate = await Promise.race([
      once(signal, 'abort').then(() => null),
      estimator.estimate(input, signal),
    ]);
    return estimate && estimateSchema.parse(estimate);
  } catch (error) {
    if (error instanceof HttpError) throw error;
    if (!signal.aborted) logger.error({ err: error }, 'estimator failed');
    return null;
  }
}
