import { ASSET_VERSION_HEADER } from '@fam/domain/api/endpoint';
import type { Answer, Input } from '../api/http';
import type { Change } from './changes';
import type { Effect, OutboxItem } from './item';

// A device's own writes never conflict with each other: each reply says which version it moved the
// asset from and to, and whatever was based on the first is from then on based on the second.

export function versionMoveOf({ headers }: Answer): Change[] {
  const [key, from, to] = String(headers[ASSET_VERSION_HEADER] ?? '').split(' ');
  return key && to
    ? [{ kind: 'asset', key, record: null, version: { from: Number(from), to: Number(to) } }]
    : [];
}

/** It is the same object when none of the changes moves its version. */
export const rebased = (effect: Effect, changes: readonly Change[]): Effect =>
  changes.reduce(
    (current, { key, version }) =>
      version && current.basis?.assetId === key && current.basis.version === version.from
        ? { ...current, basis: { assetId: key, version: version.to } }
        : current,
    effect,
  );

export const rebasedItems = (items: readonly OutboxItem[], changes: readonly Change[]): OutboxItem[] =>
  items.flatMap((item) => {
    const effect = item.state === 'sent' ? item.effect : rebased(item.effect, changes);
    return effect === item.effect ? [] : [{ ...item, effect }];
  });

/** A delete has no body, so it carries its version in the query. */
export const withVersion = (input: Input, version: number | undefined): Input =>
  version === undefined
    ? input
    : input.body
      ? { ...input, body: { ...input.body, version } }
      : { ...input, query: { ...input.query, version } };
