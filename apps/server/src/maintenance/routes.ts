import type { Route } from '../http/route';

export const maintenanceRoutes: Route[] = [];
