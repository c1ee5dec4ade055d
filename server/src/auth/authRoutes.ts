import { emailSchema, SIGN_IN_CODE_LENGTH, signInResponseSchema } from '@weektide/core/api/account';
import { z } from 'zod';
import { isUserDeleted } from '../account/deleteAccount';
import { findOrCreateUser } from '../account/users';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import type { RouteScope } from '../http/routes';
import { recoverLostPhotos } from '../restore/lostAccounts';
import { getDatabaseEpoch } from '../sync/databaseEpoch';
import type { Mailer } from './mailer';
import { enforceRateLimit, type RateLimit } from './rateLimit';
import { createSession, deleteSession } from './sessions';
import { consumeSignInCode, createSignInCode } from './signInCodes';

const CODES_PER_EMAIL: RateLimit = { name: 'codesPerEmail', maxRequestCount: 5, windowMinutes: 15 };
const CODES_PER_IP: RateLimit = { name: 'codesPerIp', maxRequestCount: 60, windowMinutes: 15 };

const codeRequestSchema = z.object({ email: emailSchema });
const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(SIGN_IN_CODE_LENGTH),
  /** The id that `email` had when this phone last signed in with it. */
  previousUserId: z.uuid().optional(),
});

export function registerSignInRoutes(
  scope: RouteScope,
  context: Context & { mailer: Mailer },
): void {
  scope.post('/auth/code', { schema: { body: codeRequestSchema } }, async (request, reply) => {
    const { email } = request.body;
    await enforceRateLimit(context, CODES_PER_IP, request.ip);
    await enforceRateLimit(context, CODES_PER_EMAIL, email);
    const code = await createSignInCode(context, email);
    try {
      await context.mailer.sendSignInCode(email, code);
    } catch (error) {
      request.log.error({ err: error }, 'sending the sign-in code failed');
      throw new HttpError(503, 'mail_unavailable', 'The SMTP server did not accept the message');
    }
    return reply.code(204).send();
  });

  scope.post(
    '/auth/verify',
    { schema: { body: verifyRequestSchema, response: { 200: signInResponseSchema } } },
    async ({ body: { email, code, previousUserId } }) => {
      await consumeSignInCode(context, email, code);
      const userId = await findOrCreateUser(context, email);
      if (previousUserId) await recoverLostPhotos(context, previousUserId, { userId, email });
      return {
        token: await createSession(context, userId),
        userId,
        databaseEpoch: await getDatabaseEpoch(context.database),
        isPreviousUserDeleted: previousUserId
          ? await isUserDeleted(context.database, previousUserId)
          : undefined,
      };
    },
  );
}

export function registerSignOutRoute(scope: RouteScope, context: Context): void {
  scope.delete('/auth/session', async (request, reply) => {
    await deleteSession(context, request);
    return reply.code(204).send();
  });
}
