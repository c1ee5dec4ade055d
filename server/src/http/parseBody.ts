import type { z } from 'zod';
import { HttpError } from './errors';

/** Validates the body of a route that accepts multipart, which a route schema cannot describe. */
export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    ({ path, message }) => `${['body', ...path].join('/')} ${message}`,
  );
  throw new HttpError(400, 'invalid_request', problems.join(', '));
}
