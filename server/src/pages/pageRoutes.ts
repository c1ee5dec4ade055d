import type { RouteScope } from '../http/routes';

export function registerPageRoutes(
  _scope: RouteScope,
  _options: { contactAddress: string },
): void {}
