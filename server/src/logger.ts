import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Omits `message`, in which database and SMTP errors quote query parameters and recipients.
 * The class, the code and the stack frames identify the failure.
 */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, '').match(/^ {4}at .*:\d+:\d+\)?$/gm),
    cause: serializeError(error.cause),
  };
}

/** Uses the route pattern, because a URL can hold a food query or a barcode. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Creates a logger whose output holds no code, token, email address or health data. */
export function createLogger(level: 'info' | 'warn', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
