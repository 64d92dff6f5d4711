import type { Route } from '../http/route';

export const referenceRoutes: Route[] = [];
