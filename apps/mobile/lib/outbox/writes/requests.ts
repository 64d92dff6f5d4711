import { requestDisposal } from '@fam/domain/api/disposals';
import { requestTransfer } from '@fam/domain/api/transfers';
import { disposalProblems, requestedDisposal, withDisposalRequested } from '@fam/domain/disposals/disposal';
import { requestedTransfer, transferProblems, withTransferRequested } from '@fam/domain/transfers/transfer';
import type { Known } from '../../sync/known';
import { added, changed } from '../changes';
import { queued, withAsset } from './declaration';

const asking = (id: string, { member, now }: Known) => ({ id, memberId: member.id, at: now });

export const REQUEST_WRITES = [
  queued(requestTransfer, async ({ body }, known) => ({
    label: 'Request transfer',
    touches: [body.assetId, body.id],
    refersTo: [body.toLocationId, body.toDeptId],
    basis: { assetId: body.assetId, version: body.version },
    ...(await withAsset(known, body.assetId, (asset) => ({
      problems: transferProblems(asset, body, known.books),
      changes: [
        added('transfer', requestedTransfer(asset, body, asking(body.id, known))),
        changed('asset', asset, withTransferRequested(asset)),
      ],
    }))),
  })),

  queued(requestDisposal, async ({ body }, known) => ({
    label: 'Request disposal',
    touches: [body.assetId, body.id],
    basis: { assetId: body.assetId, version: body.version },
    ...(await withAsset(known, body.assetId, (asset) => ({
      problems: disposalProblems(asset, body, known.books),
      changes: [
        added('disposal', requestedDisposal(asset, body, asking(body.id, known), known.books.currency)),
        changed('asset', asset, withDisposalRequested(asset)),
      ],
    }))),
  })),
];
