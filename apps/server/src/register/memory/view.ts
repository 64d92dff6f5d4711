import type { SortKey } from '@fam/domain/register/keys';
import type { AssetRows } from './asset-rows';
import type { SortedRows } from './sorted-rows';

/** The register as it stood at one moment, however long the reader takes. */
export interface RegisterView {
  rows: AssetRows;
  /** 1 for each row that was live then. */
  live: Uint8Array;
  sortedBy(key: SortKey): Promise<SortedRows>;
}
