import type { Kysely } from 'kysely';
import type { AssetTables } from './tables/assets';
import type { AuditTables } from './tables/audits';
import type { FieldTables } from './tables/field';
import type { JournalTables } from './tables/journal';
import type { PeopleTables } from './tables/people';
import type { ReferenceTables } from './tables/references';
import type { WorkTables } from './tables/work';

export type Tables = PeopleTables &
  ReferenceTables &
  AssetTables &
  FieldTables &
  WorkTables &
  AuditTables &
  JournalTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** A view that stays as it is now while writes go on, for long reads. The caller closes it. */
  openSnapshot(): Promise<{ db: Db; close(): Promise<void> }>;
  close(): Promise<void>;
}
