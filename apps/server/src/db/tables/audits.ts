import type { Condition } from '@fam/domain/assets/asset';

export interface AuditTables {
  audits: {
    id: string;
    orgId: string;
    seq: number;
    name: string;
    /** JSON: string[] */
    locationIds: string;
    status: 'open' | 'closed';
    startedAt: string;
    closedAt: string | null;
    /** The organization's day of `closedAt`. */
    closedOn: string | null;
    found: number;
    missing: number;
  };
  auditLines: {
    id: string;
    orgId: string;
    seq: number;
    auditId: string;
    assetId: string | null;
    tag: string;
    result: 'unchecked' | 'found' | 'missing' | 'unexpected';
    condition: Condition | null;
    note: string;
  };
}
