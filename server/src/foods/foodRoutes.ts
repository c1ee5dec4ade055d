import type { RouteScope } from '../http/routes';
import type { FoodCatalog } from './foodEntry';

export function registerFoodRoutes(_scope: RouteScope, _foodCatalog: FoodCatalog): void {}
