import type { Problem } from '../refusal';
import type { Asset, Status } from './asset';

type Standing = Pick<Asset, 'status' | 'tag'>;

const IN_THE_WAY: Record<Exclude<Status, 'active'>, string> = {
  in_service: 'is in service. Complete or cancel its service order first.',
  pending_transfer: 'has a transfer waiting for approval. Approve or reject that first.',
  pending_disposal: 'has a disposal waiting for approval. Approve or reject that first.',
  disposed: 'is disposed, so its record is read-only.',
};

/** A transfer, a disposal or a service starts only from `active`. */
export const notActiveProblems = ({ status, tag }: Standing): Problem[] =>
  status === 'active'
    ? []
    : [{ field: 'status', code: 'wrong_state', message: `${tag} ${IN_THE_WAY[status]}` }];

export const readOnlyProblems = (asset: Standing): Problem[] =>
  asset.status === 'disposed' ? notActiveProblems(asset) : [];

/** What an approver is asked to approve must not move under them. */
export const frozenValueProblems = (asset: Standing): Problem[] =>
  asset.status === 'disposed' || asset.status === 'pending_disposal' ? notActiveProblems(asset) : [];
