import type { Route } from '../http/route';

export const disposalRoutes: Route[] = [];
