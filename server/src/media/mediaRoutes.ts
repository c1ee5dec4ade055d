import type { Context } from '../context';
import type { RouteScope } from '../http/routes';

export function registerMediaRoutes(_scope: RouteScope, _context: Context): void {}
