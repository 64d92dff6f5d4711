import type { Route } from '../http/route';

export const registerRoutes: Route[] = [];
