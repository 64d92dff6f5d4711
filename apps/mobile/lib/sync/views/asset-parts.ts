import { listUsage } from '@fam/domain/api/assets';
import { getThumbnail, listAttachments } from '@fam/domain/api/attachments';
import { listDisposals } from '@fam/domain/api/disposals';
import type { QueryOf } from '@fam/domain/api/endpoint';
import { listTransfers } from '@fam/domain/api/transfers';
import type { AssetRequest } from '@fam/domain/approvals/requests';
import { listOverlay } from './list-overlay';
import { recordOverlay, view } from './view';

// The copy does not hold these. They show what was last loaded, with this device's changes.

const requestListing = ({ status, assetId }: QueryOf<typeof listTransfers>) => ({
  matches: (request: AssetRequest) =>
    (!status || request.status === status) && (!assetId || request.assetId === assetId),
  placeOf: ({ requestedAt }: AssetRequest) => [requestedAt],
  descending: true,
});

export const ASSET_PART_VIEWS = [
  view(listUsage, {
    overlay(pages, { params }, { changes }) {
      const { items, nextCursor } = listOverlay(pages, changes, {
        kind: 'reading',
        matches: ({ assetId }) => assetId === params.id,
        // Readings are listed as they were logged.
        placeOf: () => [],
        descending: true,
      });
      const earliest = items.filter(({ voidReason }) => voidReason === null).at(-1) ?? null;
      return { items, nextCursor, first: nextCursor === null ? earliest : (pages[0]?.reply?.first ?? null) };
    },
  }),

  view(listAttachments, {
    overlay: (pages, { params }, { changes }) => ({
      items: listOverlay(pages, changes, {
        kind: 'attachment',
        matches: ({ assetId }) => assetId === params.id,
        placeOf: ({ createdAt }) => [createdAt],
      }).items,
    }),
  }),

  view(getThumbnail, { unchanging: true, overlay: recordOverlay('thumbnail') }),

  view(listTransfers, {
    overlay: (pages, { query }, { changes }) =>
      listOverlay(pages, changes, { kind: 'transfer', ...requestListing(query) }),
  }),

  view(listDisposals, {
    overlay: (pages, { query }, { changes }) =>
      listOverlay(pages, changes, { kind: 'disposal', ...requestListing(query) }),
  }),
];
