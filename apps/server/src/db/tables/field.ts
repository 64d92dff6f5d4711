import type { Minor } from '@fam/domain/money';

interface Request {
  id: string;
  orgId: string;
  assetId: string;
  /** The `seq` at which it was made. */
  seq: number;
  status: 'pending' | 'approved' | 'rejected';
  requestedBy: string;
  requestedAt: string;
  decidedBy: string | null;
  decidedAt: string | null;
}

export interface FieldTables {
  transfers: Request & {
    fromLocationId: string;
    toLocationId: string;
    fromDeptId: string;
    toDeptId: string;
    reason: string;
    effectiveDate: string;
    /** The day that history and reports give the move, once approved. */
    movedOn: string | null;
  };
  disposals: Request & {
    method: 'scrap' | 'sale' | 'donation' | 'recycling' | 'write_off';
    date: string;
    recoveredAmount: Minor;
    counterparty: string;
    complianceRef: string;
    notes: string;
    bookValueAtDisposal: Minor;
    gainLoss: Minor;
  };
}
