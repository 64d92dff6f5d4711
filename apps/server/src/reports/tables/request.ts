import type { Scope } from '@fam/domain/api/register';
import type { Period } from '@fam/domain/reports/periods';
import type { Names } from '../../register/names';
import type { Register } from '../../register/selection';

/** What a report is made from. A report on one date has that date as `period.to`. */
export interface ReportRequest {
  register: Register;
  names: Names;
  scope: Scope;
  period: Period;
}
