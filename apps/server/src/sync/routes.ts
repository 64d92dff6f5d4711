import type { Route } from '../http/route';

export const syncRoutes: Route[] = [];
