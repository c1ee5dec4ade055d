import { errorResponseSchema, type ErrorResponse } from '@weektide/core/api/error';
import type { AxiosError } from 'axios';

/** `code` is the server's error code, or `timeout`, `cancelled` or `unreachable` if it sent none. */
export class ApiError extends Error {
  readonly code: string;
  readonly remainingAttempts?: number;
  readonly retryAfterSeconds?: number;

  constructor(response: ErrorResponse) {
    super(response.message);
    this.code = response.code;
    this.remainingAttempts = response.remainingAttempts;
    this.retryAfterSeconds = response.retryAfterSeconds;
  }
}

/** An error body that is not ours, such as a proxy's or a captive portal's, counts as unreachable. */
export function convertAxiosError({ response, code, message }: AxiosError): ApiError {
  const { data: errorResponse } = errorResponseSchema.safeParse(response?.data);
  if (errorResponse) return new ApiError(errorResponse);
  if (code === 'ETIMEDOUT') return new ApiError({ code: 'timeout', message });
  return new ApiError({ code: code === 'ERR_CANCELED' ? 'cancelled' : 'unreachable', message });
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
