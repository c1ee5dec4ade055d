import {
  MAX_PAYLOAD_BYTES,
  MAX_WRITES_PER_PUSH,
  pullResponseSchema,
  pushResponseSchema,
  type Write,
  type WriteResult,
} from '@weektide/core/api/sync';
import { z } from 'zod';
import type { Context } from '../context';
import type { RouteScope } from '../http/routes';
import { pullRecords } from './pull';
import { preparePush } from './push';
import { validateWrite } from './validateWrite';

const MAX_WRITE_METADATA_BYTES = 1024;

/** Each write is validated separately, so that an invalid one does not fail the others. */
const pushRequestSchema = z.object({ writes: z.array(z.unknown()).max(MAX_WRITES_PER_PUSH) });
const rejectedWriteSchema = z.object({ writeId: z.string() }).catch({ writeId: '' });
const pullQuerySchema = z.object({ since: z.coerce.number().int().nonnegative().default(0) });

export function registerSyncRoutes(scope: RouteScope, { database }: Context): void {
  const pushWrites = preparePush(database);

  scope.post(
    '/sync',
    {
      bodyLimit: MAX_WRITES_PER_PUSH * (MAX_PAYLOAD_BYTES + MAX_WRITE_METADATA_BYTES),
      schema: { body: pushRequestSchema, response: { 200: pushResponseSchema } },
    },
    async ({ userId, body }) => {
      const validWrites: Write[] = [];
      const results: WriteResult[] = [];
      for (const input of body.writes) {
        const validation = validateWrite(input);
        if ('write' in validation) {
          validWrites.push(validation.write);
          results.push({ writeId: validation.write.writeId, status: 'accepted' });
        } else {
          const { writeId } = rejectedWriteSchema.parse(input);
          results.push({ writeId, status: 'rejected', code: validation.rejectionCode });
        }
      }
      await pushWrites(userId, validWrites);
      return { results };
    },
  );

  scope.get(
    '/sync',
    { schema: { querystring: pullQuerySchema, response: { 200: pullResponseSchema } } },
    ({ userId, query }) => pullRecords(database, userId, query.since),
  );
}
