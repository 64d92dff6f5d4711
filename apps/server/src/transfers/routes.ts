import type { Route } from '../http/route';

export const transferRoutes: Route[] = [];
