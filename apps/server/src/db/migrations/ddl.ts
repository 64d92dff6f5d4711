import { sql } from 'kysely';
import type { Db } from '../database';
import { isPostgres } from '../engine';

/** Runs one statement of a migration. */
export type Ddl = (statement: string, only?: 'sqlite' | 'postgres') => Promise<void>;

/**
 * Migrations are SQL that both engines read, with three words of their own: KEY is text that sorts by
 * code point (ids, days, instants), SERIAL is a rising primary key, and BYTES is binary.
 */
const WORDS = {
  sqlite: { KEY: 'text', SERIAL: 'integer primary key autoincrement', BYTES: 'blob' },
  postgres: { KEY: 'text collate "C"', SERIAL: 'bigserial primary key', BYTES: 'bytea' },
};

export function ddlFor(db: Db): Ddl {
  const engine = isPostgres(db) ? 'postgres' : 'sqlite';
  return async (statement, only = engine) => {
    if (only !== engine) return;
    const text = statement.replace(/\b(KEY|SERIAL|BYTES)\b/g, (word) => WORDS[engine][word as 'KEY']);
    await sql.raw(text).execute(db);
  };
}
