import type { Route } from '../http/route';

export const attachmentRoutes: Route[] = [];
