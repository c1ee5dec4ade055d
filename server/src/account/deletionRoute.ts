import type { Context } from '../context';
import type { RouteScope } from '../http/routes';
import { deleteAccount, logDeletion } from './deleteAccount';

export function registerAccountDeletionRoute(scope: RouteScope, context: Context): void {
  scope.delete('/account', async (request, reply) => {
    await deleteAccount(context, request.userId);
    logDeletion(request.log, request.userId);
    return reply.code(204).send();
  });
}
