import { Readable } from 'node:stream';
import type { QueryOf } from '@fam/domain/api/endpoint';
import type { Scope as ReportScope } from '@fam/domain/api/register';
import type { REPORT_ENDPOINTS } from '@fam/domain/api/reports';
import { CSV_TYPE } from '@fam/domain/csv/write';
import { LIMITS } from '@fam/domain/limits';
import { type Report, tabulate } from '@fam/domain/reports/report';
import type { ReportTable } from '@fam/domain/reports/table';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../http/paging';
import type { Names } from '../register/names';
import type { Scope } from '../scope';

type Paging = Pick<QueryOf<(typeof REPORT_ENDPOINTS)['register']['table']>, 'cursor' | 'limit' | 'rows'>;

export const scopeLines = ({ locationId, departmentId, categoryId }: ReportScope, names: Names) => [
  ...(locationId ? [`Location: ${names.location(locationId)}`] : []),
  ...(departmentId ? [`Department: ${names.department(departmentId)}`] : []),
  ...(categoryId ? [`Category: ${names.category(categoryId)}`] : []),
];

/** One page of a report, or all of it for print, with the totals of the whole. */
export async function tableOf<T>(
  { org, books, services }: Scope,
  asked: Pick<ReportTable, 'title' | 'period' | 'scope' | 'rowNoun' | 'groupedBy'>,
  report: Report<T>,
  { cursor, limit, rows }: Paging,
): Promise<ReportTable> {
  const print = rows === 'print';
  const offset = print ? 0 : (decodeCursor(cursor, z.int().nonnegative()) ?? 0);
  const body = await tabulate(report, books.currency, { offset, limit: print ? LIMITS.pdfRows : limit });
  const heading = { ...asked, ...report.heading };
  const more = offset + body.rows.length < body.rowCount;
  return {
    ...heading,
    organization: org.name,
    currency: books.currency,
    projected: heading.period.to > books.today,
    madeAt: services.now().toISOString(),
    ...body,
    rows: print && more ? [] : body.rows,
    nextCursor: more && !print ? encodeCursor(offset + limit) : null,
  };
}

const STALLED_MS = 60_000;

/**
 * Streams a CSV as fast as the client takes it. A failure on the way breaks the connection before the
 * closing chunk, so that no client can take a short file for a whole one.
 */
export function sendCsv(reply: FastifyReply, fileName: string, parts: AsyncIterable<string>): Readable {
  reply.type(CSV_TYPE).header('content-disposition', `attachment; filename="${fileName}"`);
  // A client that stops reading would otherwise hold its snapshot for ever.
  reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
  return Readable.from(parts, { objectMode: false });
}
