import { finished } from 'node:stream';
import { REPORT_ENDPOINTS, type ReportQuery } from '@fam/domain/api/reports';
import { type ReportKind, REPORTS } from '@fam/domain/reports/registry';
import { csvOf, type Report } from '@fam/domain/reports/report';
import type { FastifyReply } from 'fastify';
import { auditReport } from '../audits/report';
import { readRoute, type Route } from '../http/route';
import type { Scope } from '../scope';
import { scopeLines, sendCsv, tableOf } from './respond';
import { additionsReport } from './tables/additions';
import { depreciationReport } from './tables/depreciation';
import { assetSheet } from './tables/asset-sheet';
import { disposalsReport } from './tables/disposals';
import { foundRateReport } from './tables/found-rate';
import { maintenanceCostReport, overdueTasksReport } from './tables/tasks';
import { transfersReport } from './tables/transfers';
import { registerReport } from './tables/register';
import { type RecordsRequest, recordsRequest, registerRequest, type ReportRequest } from './tables/request';
import { rollForwardReport } from './tables/roll-forward';

type Open<Request> = (caller: Scope, query: ReportQuery, reply: FastifyReply) => Promise<Request>;

/** The caller with a database that stands still until the reply has ended, in whatever way. */
export async function inSnapshot(caller: Scope, reply: FastifyReply): Promise<Scope> {
  const { db, close } = await caller.services.database.openSnapshot();
  finished(
    reply.raw,
    () => void close().catch((err: unknown) => reply.log.error({ err }, 'closing a snapshot failed')),
  );
  const org = await db
    .selectFrom('organizations')
    .selectAll()
    .where('id', '=', caller.org.id)
    .executeTakeFirstOrThrow();
  return { ...caller, db, org };
}

const fromRecords: Open<RecordsRequest> = async (caller, query, reply) =>
  recordsRequest(await inSnapshot(caller, reply), query);

/** The table and the CSV of one kind of report. */
function routesOf<Request extends ReportRequest, Item>(
  kind: ReportKind,
  open: Open<Request>,
  make: (request: Request, query: ReportQuery) => Report<Item> | Promise<Report<Item>>,
): Route[] {
  const { title, takes, rowNoun, groupedBy = null } = REPORTS[kind];
  return [
    readRoute(REPORT_ENDPOINTS[kind].table, async (caller, { query, reply }) => {
      const request = await open(caller, query, reply);
      const { from, to } = request.period;
      const period = { from: takes === 'period' ? from : null, to };
      const heading = { title, period, rowNoun, groupedBy, scope: scopeLines(request.scope, request.names) };
      return tableOf(caller, heading, await make(request, query), query);
    }),

    readRoute(REPORT_ENDPOINTS[kind].csv, async (caller, { query, reply }) => {
      const request = await open(caller, query, reply);
      const { from, to } = request.period;
      const name = [kind, ...(takes === 'period' ? [from, 'to'] : []), to].join('-');
      return sendCsv(reply, `${name}.csv`, csvOf(await make(request, query), caller.books.currency));
    }),
  ];
}

export const tableRoutes = [
  routesOf('register', registerRequest, registerReport),
  routesOf('roll-forward', registerRequest, rollForwardReport),
  routesOf('depreciation', registerRequest, depreciationReport),
  routesOf('additions', registerRequest, additionsReport),
  routesOf('disposals', fromRecords, disposalsReport),
  routesOf('transfers', fromRecords, transfersReport),
  routesOf('asset-sheet', fromRecords, assetSheet),
  routesOf('overdue-tasks', fromRecords, overdueTasksReport),
  routesOf('maintenance-cost', fromRecords, maintenanceCostReport),
  routesOf('found-rate', fromRecords, foundRateReport),
  routesOf('audit', fromRecords, ({ caller }, { auditId }) => auditReport(caller, auditId)),
].flat();
