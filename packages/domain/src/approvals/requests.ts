import { z } from 'zod';
import { pageQuery } from '../api/endpoint';
import type { Asset } from '../assets/asset';
import * as field from '../fields';
import type { Member } from '../people/records';
import type { Problem } from '../refusal';

// What transfers and disposals have in common: one member asks, and another decides.

export const REQUEST_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const requestRecord = z.object({
  id: z.string(),
  assetId: z.string(),
  assetTag: z.string(),
  assetName: z.string(),
  status: z.enum(REQUEST_STATUSES),
  version: z.number().describe('1, and one more for each edit by its requester.'),
  requestedBy: z.string().describe("A member's id."),
  requestedAt: z.string(),
  decidedBy: z.string().nullable(),
  decidedAt: z.string().nullable(),
});

export type AssetRequest = z.output<typeof requestRecord>;

export const requestQuery = z.strictObject({
  ...pageQuery,
  status: field.oneOf('Status', REQUEST_STATUSES).optional(),
  assetId: field.id('Asset').optional(),
});

export type RequestQuery = z.output<typeof requestQuery>;

export const approval = z.strictObject({
  version: field.version.optional().describe("The request's version as the approver saw it."),
});

export type Approval = z.output<typeof approval>;

/** The id of a new request, who makes it, and when. */
export interface Asking {
  id: string;
  memberId: string;
  at: string;
  version?: number;
}

export const pendingRequest = (asset: Asset, { id, memberId, at, version = 1 }: Asking): AssetRequest => ({
  id,
  assetId: asset.id,
  assetTag: asset.tag,
  assetName: asset.name,
  status: 'pending',
  version,
  requestedBy: memberId,
  requestedAt: at,
  decidedBy: null,
  decidedAt: null,
});

export const decidedProblems = ({ status }: Pick<AssetRequest, 'status'>): Problem[] =>
  status === 'pending'
    ? []
    : [{ field: 'status', code: 'wrong_state', message: `This request was already ${status}.` }];

export const unseenEditProblems = (
  request: Pick<AssetRequest, 'version'>,
  { version }: Approval,
): Problem[] =>
  version === undefined || version === request.version
    ? []
    : [
        {
          field: 'version',
          code: 'wrong_state',
          message: 'This request was changed in the meantime. Read it again first.',
        },
      ];

/** Nobody approves their own request, except an organization's only active admin. */
export function selfApprovalProblems(
  { requestedBy }: Pick<AssetRequest, 'requestedBy'>,
  approverId: string,
  members: readonly Pick<Member, 'id' | 'role' | 'status'>[],
): Problem[] {
  const admins = members.filter(({ role, status }) => role === 'admin' && status === 'active');
  if (requestedBy !== approverId || (admins.length === 1 && admins[0]?.id === approverId)) return [];
  const message = 'You made this request, so another manager or administrator must approve it.';
  return [{ field: 'requestedBy', code: 'forbidden', message }];
}

/** Anyone else could rewrite a request and then approve it, with no second person having seen it. */
export const requesterProblems = (
  { requestedBy }: Pick<AssetRequest, 'requestedBy'>,
  editorId: string,
): Problem[] =>
  requestedBy === editorId
    ? []
    : [
        {
          field: 'requestedBy',
          code: 'forbidden',
          message: 'Only the member who made a request can change it.',
        },
      ];

export const withRequestRejected = (asset: Asset): Asset => ({ ...asset, status: 'active' });

/**
 * Merges lists that are each in order and partly loaded. It stops where any of them may have more,
 * so that a later page only ever adds to the end.
 */
export function latestFirst<T extends Pick<AssetRequest, 'requestedAt'>>(
  lists: readonly { items: readonly T[]; hasMore: boolean }[],
): T[] {
  const ends = lists.map(({ items, hasMore }) => (hasMore && items.at(-1)?.requestedAt) || '');
  return lists
    .flatMap(({ items }) => items)
    .filter(({ requestedAt }) => ends.every((end) => requestedAt >= end))
    .sort((a, b) => Number(a.requestedAt < b.requestedAt) - Number(a.requestedAt > b.requestedAt));
}
