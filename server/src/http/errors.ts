import type { Socket } from 'node:net';
import type { ErrorResponse } from '@weektide/core/api/error';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A failure that the client is meant to receive as `{ code, message, ...details }`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Omit<ErrorResponse, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

export function buildRetryLaterError(code: string, retryAt: Date, now: Date): HttpError {
  const retryAfterSeconds = differenceInSeconds(retryAt, now, { roundingMethod: 'ceil' });
  return new HttpError(429, code, `Too many attempts; retry in ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode = 500, message } = error;
  if (error instanceof HttpError) {
    const { code, details } = error;
    if (error.cause) request.log.error({ err: error }, 'request failed');
    if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    return reply.code(statusCode).send({ code, message, ...details });
  }
  if (statusCode < 500) {
    const code = statusCode === 413 ? 'payload_too_large' : 'invalid_request';
    return reply.code(statusCode).send({ code, message });
  }
  request.log.error({ err: error }, 'request failed');
  return reply
    .code(500)
    .send({ code: 'internal_error', message: 'The server could not complete the request' });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new HttpError(404, 'not_found', `No ${request.method} route has this path`);
}

/** Answers a request that Node could not parse or receive in time, for which no reply exists. */
export function handleProtocolError({ message }: Error, socket: Socket): void {
  const body = JSON.stringify({ code: 'invalid_request', message });
  const head = [
    'HTTP/1.1 400 Bad Request',
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
