import type { Route } from '../http/route';

export const servicingRoutes: Route[] = [];
