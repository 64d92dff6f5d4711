import * as api from '@fam/domain/api/audits';
import { readRoute, type Route, writeRoute } from '../http/route';
import { closeAudit } from './close-audit';
import { listAudits, listLines } from './lists';
import { markLine } from './mark-line';
import { openAudit } from './open-audit';
import { renameAudit } from './rename-audit';
import { loadAudit } from './rows';

export const auditRoutes: Route[] = [
  writeRoute(api.openAudit, (write, { body }) => openAudit(write, body)),
  readRoute(api.listAudits, (scope, { query }) => listAudits(scope, query)),
  readRoute(api.getAudit, (scope, { params }) => loadAudit(scope, params.id)),
  writeRoute(api.renameAudit, (write, { params, body }) => renameAudit(write, params.id, body.name)),
  readRoute(api.listAuditLines, (scope, { params, query }) => listLines(scope, params.id, query)),
  writeRoute(api.markAuditLine, (write, { params, body }) => markLine(write, params.id, body)),
  writeRoute(api.closeAudit, (write, { params }) => closeAudit(write, params.id)),
];
