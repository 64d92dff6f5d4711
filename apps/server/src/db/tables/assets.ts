import type { Asset } from '@fam/domain/assets/asset';
import type { Minor } from '@fam/domain/money';
import type { MovementKind } from '@fam/domain/value/movements';
import type { ColumnType, Generated } from 'kysely';

type Converted =
  | 'cost'
  | 'salvageValue'
  | 'revisions'
  | 'bookValue'
  | 'bookValueAtDisposal'
  | 'gainLoss'
  | 'lastUsageReading';

export interface AssetTables {
  assets: Omit<Asset, Converted> & {
    /** Rises with each new asset and is never used twice. */
    num: Generated<number>;
    seq: number;
    /** `identityKey(tag)` */
    tagKey: string;
    cost: Minor;
    salvageValue: Minor;
    /** JSON: Revision[], or null for none. */
    revisions: string | null;
    bookValueAtDisposal: Minor | null;
    gainLoss: Minor | null;
    /** Thousandths. */
    lastUsageReading: number | null;
  };
  usageEntries: {
    id: string;
    orgId: string;
    assetId: string;
    seq: number;
    date: string;
    /** Thousandths. */
    reading: number;
    notes: string;
    actorId: string;
    voidReason: string | null;
  };
  /** Every asset's movements, summed by day and by month. A sum can pass 2^53, so it is read with `exactSum`. */
  ledger: { orgId: string; dayOfMonth: number; day: string } & Record<
    MovementKind,
    ColumnType<never, number | string, never>
  >;
}
