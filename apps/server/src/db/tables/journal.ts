import type { EventKind, EventType } from '@fam/domain/activity/events';

export interface JournalTables {
  /** Append-only: the database refuses updates and deletes. */
  events: {
    id: string;
    orgId: string;
    seq: number;
    assetId: string | null;
    /** A member. */
    actorId: string;
    kind: EventKind;
    type: EventType;
    subject: string;
    /** JSON */
    before: string | null;
    /** JSON */
    after: string | null;
    at: string;
  };
  /** Deleted assets, so that copies of the register drop them too. */
  tombstones: { orgId: string; seq: number; assetId: string; num: number };
  idempotencyRecords: {
    userId: string;
    key: string;
    fingerprint: string;
    /** JSON */
    outcome: string;
    createdAt: string;
  };
  /** Facts about the whole database. `epoch` changes when it is restored. */
  meta: { name: 'epoch' | 'keyCheck' | 'lastGoodBackup' | 'backupFailure'; value: string };
  rateLimits: { key: string; windowStart: number; hits: number };
}
