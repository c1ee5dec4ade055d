import { millisecondsInHour } from 'date-fns/constants';
import type { RouteScope } from './routes';

/** Runs `job` every hour until the server closes. Every instance runs it, so it must be idempotent. */
export function scheduleHourlyJob(scope: RouteScope, name: string, job: () => Promise<void>): void {
  const timer = setInterval(() => {
    job().catch((error: unknown) =>
      scope.log.error({ err: error, job: name }, 'hourly job failed'),
    );
  }, millisecondsInHour);
  scope.addHook('onClose', () => clearInterval(timer));
}
