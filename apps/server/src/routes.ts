import { activityRoutes } from './activity/routes';
import { assetRoutes } from './assets/routes';
import { attachmentRoutes } from './attachments/routes';
import { auditRoutes } from './audits/routes';
import { authRoutes } from './auth/routes';
import { disposalRoutes } from './disposals/routes';
import { exchangeRoutes } from './exchange/routes';
import type { Route } from './http/route';
import { maintenanceRoutes } from './maintenance/routes';
import { memberRoutes } from './members/routes';
import { operationRoutes } from './operations/routes';
import { organizationRoutes } from './organizations/routes';
import { referenceRoutes } from './references/routes';
import { registerRoutes } from './register/routes';
import { reportRoutes } from './reports/routes';
import { servicingRoutes } from './servicing/routes';
import { syncRoutes } from './sync/routes';
import { transferRoutes } from './transfers/routes';

export const ROUTES: Route[] = [
  ...operationRoutes,
  ...authRoutes,
  ...organizationRoutes,
  ...assetRoutes,
  ...memberRoutes,
  ...activityRoutes,
  ...referenceRoutes,
  ...transferRoutes,
  ...disposalRoutes,
  ...attachmentRoutes,
  ...registerRoutes,
  ...reportRoutes,
  ...maintenanceRoutes,
  ...servicingRoutes,
  ...auditRoutes,
  ...exchangeRoutes,
  ...syncRoutes,
];

export const ENDPOINTS = ROUTES.flatMap(({ endpoint }) => endpoint ?? []);
