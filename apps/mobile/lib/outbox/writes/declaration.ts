import type { BodyOf, Endpoint, ParamsOf, QueryOf } from '@fam/domain/api/endpoint';
import type { Asset } from '@fam/domain/assets/asset';
import type { Problem } from '@fam/domain/refusal';
import type { Known } from '../../sync/known';
import type { Effect } from '../item';

/** A request after its schemas have filled in the defaults. A create always has its id by then. */
export interface Parsed<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E> & { id: string };
}

export interface Plan
  extends Omit<Effect, 'subject' | 'refersTo' | 'changes'>, Partial<Pick<Effect, 'changes'>> {
  /** Undefined when the record is not on the device. */
  subject: string | undefined;
  refersTo?: (string | null | undefined)[];
  /** What the server would refuse, as far as the device can tell. */
  problems?: Problem[];
}

interface Options<E extends Endpoint> {
  /** Body fields that must be settled now, as the server would settle them differently days later. */
  defaults?: (known: Known, newId: () => string) => Partial<BodyOf<E>>;
  /** Shows before the server has answered. Not for forms, whose screen must stay put until they close. */
  instant?: true;
}

/** The offline behaviour of one endpoint. */
export interface QueuedWrite<E extends Endpoint = Endpoint> extends Options<E> {
  endpoint: E;
  plan(request: Parsed<E>, known: Known): Promise<Plan>;
}

export const queued = <E extends Endpoint>(endpoint: E, plan: QueuedWrite<E>['plan'], options?: Options<E>) =>
  ({ endpoint, plan, ...options }) as unknown as QueuedWrite;

export const assetSubject = ({ tag, name }: Pick<Asset, 'tag' | 'name'>) => `${tag} · ${name}`;

type Outcome = Pick<Plan, 'problems' | 'changes'>;

/** The part of a plan that needs the asset. If the device lacks it, the write is still queued, and the server judges. */
export async function withAsset(
  known: Known,
  id: string,
  outcomeOf: (asset: Asset) => Outcome | Promise<Outcome>,
): Promise<Outcome & Pick<Plan, 'subject'>> {
  const asset = await known.asset(id);
  return asset ? { subject: assetSubject(asset), ...(await outcomeOf(asset)) } : { subject: undefined };
}
