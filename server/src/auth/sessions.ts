import { randomBytes } from 'node:crypto';
import { differenceInHours } from 'date-fns/differenceInHours';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { sessions } from '../db/schema/auth';
import { HttpError } from '../http/errors';
import type { RouteScope } from '../http/routes';
import { calculateSha256 } from './hashes';

const MAX_IDLE_HOURS = 90 * 24;

function getTokenHash(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token)
    throw new HttpError(401, 'unauthorized', 'The Authorization header must hold a bearer token');
  return calculateSha256(token);
}

/** Returns the bearer token of the new session. */
export async function createSession(
  { database, getNow }: Context,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insert(sessions)
    .values({ tokenHash: calculateSha256(token), userId, lastUsedAt: getNow() });
  return token;
}

export async function deleteSession({ database }: Context, request: FastifyRequest): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, getTokenHash(request)));
}

/** Makes every route of `scope` refuse requests without a valid session, and sets `request.userId`. */
export function requireSession(scope: RouteScope, { database, getNow }: Context): void {
  const selectSession = database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session');

  scope.decorateRequest('userId', '');
  scope.addHook('onRequest', async (request) => {
    const tokenHash = getTokenHash(request);
    const [session] = await selectSession.execute({ tokenHash });
    if (!session) throw new HttpError(401, 'unauthorized', 'The bearer token is unknown');
    if (!session.userId) throw new HttpError(401, 'account_deleted', 'The account was deleted');

    const now = getNow();
    const idleHours = differenceInHours(now, session.lastUsedAt);
    if (idleHours >= MAX_IDLE_HOURS)
      throw new HttpError(401, 'unauthorized', 'The bearer token has expired');
    if (idleHours >= 1) {
      await database
        .update(sessions)
        .set({ lastUsedAt: now })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    request.userId = session.userId;
  });
}
