import type { Scope as ReportScope } from '@fam/domain/api/register';
import type { ReportQuery } from '@fam/domain/api/reports';
import { type Day, fiscalYearStart } from '@fam/domain/day';
import { problemIf, refuseAny } from '@fam/domain/refusal';
import type { Period } from '@fam/domain/reports/periods';
import { loadNames, type Names } from '../../register/names';
import { openRegister } from '../../register/open-register';
import { isScoped, type Register, selectOrigins } from '../../register/selection';
import type { Scope } from '../../scope';

/** What a report is made from. A report on one date has that date as `period.to`. */
export interface ReportRequest {
  names: Names;
  scope: ReportScope;
  period: Period;
}

/** For a report on the assets themselves, which comes from one view of the index. */
export interface RegisterRequest extends ReportRequest {
  register: Register;
}

/** For a report on other records, which come from one snapshot of the database. */
export interface RecordsRequest extends ReportRequest {
  caller: Scope;
  /** Keeps the rows whose asset lies in the scope on the period's last day. */
  within<T extends { assetId: string }>(rows: T[]): T[];
}

function covered({ org, books }: Scope, query: ReportQuery): Pick<ReportRequest, 'scope' | 'period'> {
  const { locationId, departmentId, categoryId } = query;
  const to = query.to ?? query.asOf ?? books.today;
  const from = query.from ?? fiscalYearStart(to, org.fiscalStartMonth);
  refuseAny(problemIf(from > to, 'from', `The period cannot start after its end, ${to}.`));
  return { scope: { locationId, departmentId, categoryId }, period: { from, to } };
}

export async function registerRequest(caller: Scope, query: ReportQuery): Promise<RegisterRequest> {
  const { scope, period } = covered(caller, query);
  const register = await openRegister(caller, scope);
  // Read after the view, so that whatever the view refers to has its name.
  return { scope, period, register, names: await loadNames(caller) };
}

async function scopeSieve(caller: Scope, scope: ReportScope, day: Day): Promise<RecordsRequest['within']> {
  if (!isScoped(scope)) return (records) => records;
  const register = await openRegister(caller, scope);
  const origins = await selectOrigins(register, scope, day);
  return (records) => records.filter(({ assetId }) => origins[register.rows.originOf(assetId)] === 1);
}

export async function recordsRequest(caller: Scope, query: ReportQuery): Promise<RecordsRequest> {
  const { scope, period } = covered(caller, query);
  const within = await scopeSieve(caller, scope, period.to);
  return { scope, period, caller, within, names: await loadNames(caller) };
}
