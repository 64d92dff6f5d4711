import {
  type Approval,
  type Asking,
  type AssetRequest,
  decidedProblems,
  type RequestQuery,
  requesterProblems,
  selfApprovalProblems,
  unseenEditProblems,
  withRequestRejected,
} from '@fam/domain/approvals/requests';
import type { Asset } from '@fam/domain/assets/asset';
import { refuseAny } from '@fam/domain/refusal';
import { loadAsset } from '../assets/load';
import type { Tables } from '../db/database';
import { findOwned } from '../db/owned';
import { seqBefore, toPage } from '../http/paging';
import { readMembers } from '../references/lists';
import type { Scope } from '../scope';
import type { Write } from '../writes/write';

// What transfers and disposals share. Writes take turns, so of two simultaneous requests or
// decisions the second sees what the first did, and is refused.

type Table = 'transfers' | 'disposals';
type Verdict = 'approved' | 'rejected';

/** A stored request with its asset's present tag and name. */
export type RequestRow<T extends Table> = Tables[T] & Pick<AssetRequest, 'assetTag' | 'assetName'>;

export const requestRowOf = <R extends AssetRequest>(
  write: Write,
  { assetTag, assetName, ...request }: R,
) => ({
  ...request,
  orgId: write.org.id,
  seq: write.nextSeq(),
});

export async function listRequests<T extends Table, Item>(
  scope: Scope,
  table: T,
  { status, assetId, cursor, limit }: RequestQuery,
  toItem: (row: RequestRow<T>) => Item,
) {
  if (assetId) await findOwned(scope, 'assets', assetId, 'assetId');
  let query = scope.db
    // Only the columns that both tables have are named, so either one's types will do.
    .selectFrom(`${table as 'transfers'} as request`)
    .innerJoin('assets', 'assets.id', 'request.assetId')
    .selectAll('request')
    .select(['assets.tag as assetTag', 'assets.name as assetName'])
    // With the organization named as well, SQLite would walk all its requests to find one asset's.
    .where(assetId ? 'request.assetId' : 'request.orgId', '=', assetId ?? scope.org.id)
    .where('request.seq', '<', seqBefore(cursor))
    .orderBy('request.seq', 'desc')
    .limit(limit + 1);
  if (status) query = query.where('request.status', '=', status);
  const rows: unknown[] = await query.execute();
  return toPage(rows as RequestRow<T>[], limit, toItem, ({ seq }) => seq);
}

/** The caller's own pending request, with what it takes to make it again: its asset as it was, and who asked when. */
export async function loadOwnRequest<T extends Table>(write: Write, table: T, id: string) {
  const pending = (await findOwned(write, table, id)) as Tables[T];
  refuseAny([...decidedProblems(pending), ...requesterProblems(pending, write.member.id)]);
  const asset = withRequestRejected(await loadAsset(write, pending.assetId));
  const asking: Asking = {
    id,
    memberId: pending.requestedBy,
    at: pending.requestedAt,
    version: pending.version,
  };
  const row: RequestRow<T> = { ...pending, assetTag: asset.tag, assetName: asset.name };
  return { row, asset, asking };
}

/** Marks a pending request as decided. The caller changes the asset and records the event. */
export async function decideRequest<T extends Table>(
  write: Write,
  table: T,
  id: string,
  status: Verdict,
  seen: Approval = {},
): Promise<{ row: RequestRow<T>; asset: Asset }> {
  const pending = (await findOwned(write, table, id)) as Tables[T];
  refuseAny([...decidedProblems(pending), ...unseenEditProblems(pending, seen)]);
  if (status === 'approved')
    refuseAny(selfApprovalProblems(pending, write.member.id, await readMembers(write)));

  const decision = { status, decidedBy: write.member.id, decidedAt: write.at };
  await write.db
    .updateTable(table as Table)
    .set(decision)
    .where('id', '=', id)
    .execute();
  const asset = await loadAsset(write, pending.assetId);
  return {
    row: { ...pending, ...decision, assetTag: asset.tag, assetName: asset.name },
    asset,
  };
}
