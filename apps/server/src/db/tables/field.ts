import type { RequestStatus } from '@fam/domain/approvals/requests';
import type { Attachment } from '@fam/domain/attachments/attachment';
import type { DisposalMethod } from '@fam/domain/disposals/disposal';
import type { Minor } from '@fam/domain/money';

interface Request {
  id: string;
  orgId: string;
  assetId: string;
  /** The `seq` at which it was made. */
  seq: number;
  status: RequestStatus;
  version: number;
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
    method: DisposalMethod;
    date: string;
    recoveredAmount: Minor;
    counterparty: string;
    complianceRef: string;
    notes: string;
    bookValueAtDisposal: Minor;
    gainLoss: Minor;
  };
  attachments: Attachment & {
    orgId: string;
    seq: number;
    /** A data URI. */
    thumbnail: string | null;
  };
  /** Apart from `attachments`, so that listing them never reads megabytes. */
  attachmentContents: { id: string; content: Buffer };
}
