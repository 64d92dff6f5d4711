import { createAssetTables } from './0001/assets';
import { createAuditTables } from './0001/audits';
import { createFieldTables } from './0001/field';
import { createJournalTables } from './0001/journal';
import { createPeopleTables } from './0001/people';
import { createReferenceTables } from './0001/references';
import { createWorkTables } from './0001/work';
import type { Ddl } from './ddl';

export type Migrations = Record<string, ((ddl: Ddl) => Promise<void>)[]>;

/** In order of name. A released migration never changes; a change to the tables is a new entry. */
export const MIGRATIONS: Migrations = {
  '0001-register': [
    createPeopleTables,
    createReferenceTables,
    createAssetTables,
    createFieldTables,
    createWorkTables,
    createAuditTables,
    createJournalTables,
  ],
};
