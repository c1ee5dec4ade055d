import type { Context } from '../context';
import type { RouteScope } from '../http/routes';
import { deleteAccount } from './deleteAccount';

export function registerAccountDeletionRoute(scope: RouteScope, context: Context): void {
  scope.delete('/account', async (request, reply) => {
    await deleteAccount(context, request.userId);
    // The restore procedure reads `deletedUserId` from the log to delete the account again.
    request.log.info({ deletedUserId: request.userId }, 'account deleted');
    return reply.code(204).send();
  });
}
