import type { Audit, AuditLine } from '@fam/domain/audits/records';

export interface AuditTables {
  audits: Pick<Audit, 'id' | 'orgId' | 'name' | 'status' | 'startedAt' | 'closedAt'> & {
    seq: number;
    /** JSON: string[] */
    locationIds: string;
    /** JSON: string[] */
    locations: string;
    /** The organization's day of `closedAt`. */
    closedOn: string | null;
    unchecked: number;
    found: number;
    missing: number;
    unexpected: number;
    notCounted: number;
  };
  auditLines: AuditLine & {
    orgId: string;
    /** Closing an audit leaves it as it is: devices keep the lines of open audits only. */
    seq: number;
    /** `fold(tag)` */
    sortKey: string;
    /** `searchText` of the tag and name. */
    search: string;
  };
}
