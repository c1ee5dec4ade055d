import { formatCount } from '@weektide/core/format/phrases';
import { ApiError } from './apiError';

function formatWait(retryAfterSeconds: number): string {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return minutes < 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

/** Returns what to tell the user about a failure that any request can have. */
export function getRequestErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong. Please try again.';
  if (error.code === 'timeout') return 'That took too long. Check your connection and try again.';
  if (error.code === 'unreachable')
    return "Can't reach Weektide. Check your connection and try again.";
  if (error.retryAfterSeconds)
    return `Too many tries. Try again in ${formatWait(error.retryAfterSeconds)}.`;
  return 'Something went wrong on our side. Please try again in a moment.';
}
