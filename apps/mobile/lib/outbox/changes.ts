import type { Asset } from '@fam/domain/assets/asset';
import type { UsageEntry } from '@fam/domain/assets/usage';
import type { Attachment } from '@fam/domain/attachments/attachment';
import type { Audit, AuditLine } from '@fam/domain/audits/records';
import type { Disposal } from '@fam/domain/disposals/disposal';
import type { Task } from '@fam/domain/maintenance/records';
import type { Category, Department, Location, Provider } from '@fam/domain/references/records';
import { identityKey } from '@fam/domain/text';
import type { Transfer } from '@fam/domain/transfers/transfer';

// What a write does to records, as plain data. Laying a change over a record twice is the same as
// once, so it does not matter whether the server had the write already when it gave an answer.

export interface Records {
  asset: Asset;
  reading: UsageEntry;
  attachment: Attachment;
  thumbnail: { id: string; dataUri: string | null };
  transfer: Transfer;
  disposal: Disposal;
  task: Task;
  audit: Audit;
  line: AuditLine;
  locations: Location;
  departments: Department;
  categories: Category;
  providers: Provider;
}

export type Kind = keyof Records;

export interface Change {
  kind: Kind;
  key: string;
  /** The whole record as the change leaves it; null when it is removed. */
  record: object | null;
  /** The fields that the change sets. Absent when it brings the whole record. */
  set?: object;
  /** The version that the server gave the asset, for a copy that was at `from`. */
  version?: { from: number; to: number };
}

/** `at` is when the server took the change. An answer asked for after that has it already. */
export type TimedChange = Change & { at: number };

/** A line goes by what it counts, because an audit opened offline has no line ids yet. */
export function keyOf<K extends Kind>(kind: K, record: Records[K]): string {
  if (kind !== 'line') return record.id;
  const { auditId, assetId, tag } = record as AuditLine;
  return `${auditId} ${assetId ?? identityKey(tag)}`;
}

export const added = <K extends Kind>(kind: K, record: Records[K]): Change => ({
  kind,
  key: keyOf(kind, record),
  record,
});

export const removed = (kind: Kind, key: string): Change => ({ kind, key, record: null });

export function changed<K extends Kind>(kind: K, before: Records[K], after: Records[K]): Change {
  const differs = ([field, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(before[field as keyof Records[K]]);
  return { ...added(kind, after), set: Object.fromEntries(Object.entries(after).filter(differs)) };
}

function applied(record: object | undefined, change: Change): object | undefined {
  if (change.version)
    return record && (record as Asset).version === change.version.from
      ? { ...record, version: change.version.to }
      : record;
  return record && change.set ? { ...record, ...change.set } : (change.record ?? undefined);
}

/** Changes in the order they were made, ready to lay over answers of any age. */
export class Changes {
  private readonly byKind = new Map<Kind, Map<string, TimedChange[]>>();

  constructor(changes: readonly TimedChange[] = []) {
    for (const change of changes) {
      const byKey = this.byKind.get(change.kind) ?? new Map<string, TimedChange[]>();
      const earlier = byKey.get(change.key);
      if (earlier) earlier.push(change);
      else this.byKind.set(change.kind, byKey.set(change.key, [change]));
    }
  }

  /** The records that an answer from `asOf` shows out of date. */
  keysSince(kind: Kind, asOf: number): string[] {
    const entries = [...(this.byKind.get(kind) ?? [])];
    return entries.filter(([, changes]) => changes.some(({ at }) => at >= asOf)).map(([key]) => key);
  }

  /** The record, or its absence, as of `asOf`, brought up to date. It is the same object when nothing applies. */
  over<K extends Kind>(kind: K, key: string, record: Records[K] | undefined, asOf: number) {
    const changes = this.byKind.get(kind)?.get(key) ?? [];
    return changes.filter(({ at }) => at >= asOf).reduce(applied, record) as Records[K] | undefined;
  }

  /** The latest form of each record of a kind that has changed since `asOf`. */
  recordsSince<K extends Kind>(kind: K, asOf: number): Records[K][] {
    return this.keysSince(kind, asOf).flatMap((key) => this.over(kind, key, undefined, asOf) ?? []);
  }
}
