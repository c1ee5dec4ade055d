import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';

/**
 * Canned responses for screen tests that are not about the server. `handlers` maps "METHOD /path"
 * to a function from the axios request to `[status, body]`; a test adds or replaces entries.
 */
export function createStubServer(account) {
  const signIn = { token: 'token', userId: randomUUID(), databaseEpoch: 'epoch-1' };
  const records = [];

  const server = {
    account,
    signIn,
    /** Adds `{ type, id, payload }` changes for the next pull, as if another phone had pushed them. */
    addRecords(changes, updatedAt = 1) {
      for (const change of changes)
        records.push({
          id: randomUUID(),
          ...change,
          updatedAt: updatedAt + records.length,
          writeId: randomUUID(),
        });
    },
    handlers: {
      'POST /auth/code': () => [204],
      'POST /auth/verify': () => [200, signIn],
      'DELETE /auth/session': () => [204],
      'GET /account': () => [200, server.account],
      'DELETE /account': () => [204],
      'POST /billing/trial': () => {
        server.account = {
          ...server.account,
          entitlement: 'trial',
          trialEndsAt: '2027-01-15T15:00:00.000Z',
        };
        return [200, server.account];
      },
      'POST /sync': ({ data }) => [
        200,
        {
          results: JSON.parse(data).writes.map(({ writeId }) => ({ writeId, status: 'accepted' })),
        },
      ],
      'GET /sync': ({ params }) => [
        200,
        {
          records: records.slice(params.since),
          cursor: records.length,
          hasMore: false,
          databaseEpoch: signIn.databaseEpoch,
        },
      ],
    },
    async httpAdapter(config) {
      const handler = server.handlers[`${config.method.toUpperCase()} ${config.url}`];
      const [status, data] = (await handler?.(config)) ?? [
        404,
        { code: 'not_found', message: 'No handler' },
      ];
      const response = { status, data, config, headers: {} };
      if (status >= 400)
        throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, null, response);
      return response;
    },
  };
  return server;
}
