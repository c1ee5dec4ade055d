import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import type { RouteScope } from '../http/routes';

const healthSchema = z.object({ status: z.string() });

export function registerHealthRoute(scope: RouteScope, { database }: Context): void {
  scope.get('/health', { schema: { response: { 200: healthSchema } } }, async (request) => {
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      request.log.error({ err: error }, 'health check failed');
      throw new HttpError(503, 'database_unavailable', 'PostgreSQL did not answer');
    }
    return { status: 'ok' };
  });
}
