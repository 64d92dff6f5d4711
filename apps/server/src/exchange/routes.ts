import type { Route } from '../http/route';

export const exchangeRoutes: Route[] = [];
