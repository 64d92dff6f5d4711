import { spawn } from 'node:child_process';
import { devNull } from 'node:os';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { pendingMigrations } from '../db/migrate';
import { hasOtherServers } from '../db/postgres';
import { newId } from '../ids';
import { OperatorError } from '../operator-error';
import type { Storage } from '../storage/open';
import { checkSeal, seal, unseal } from './sealed-file';

// A PostgreSQL backup is pg_dump's archive, sealed on its way to the disk.

function run(program: string, args: string[], databaseUrl?: string) {
  const env = { ...process.env };
  if (databaseUrl) {
    // Other users can read a command line, so the password goes by the environment.
    const withoutPassword = databaseUrl.replace(
      /^(\w+:\/\/[^:/@]*):([^/]*)@/,
      (_, user: string, password: string) => {
        env.PGPASSWORD = decodeURIComponent(password);
        return `${user}@`;
      },
    );
    args = [...args, '--no-password', `--dbname=${withoutPassword}`];
  }
  const child = spawn(program, args, { env });
  const complaint = text(child.stderr);
  const done = new Promise<void>((resolve, reject) => {
    child.on('error', () =>
      reject(new OperatorError(`${program} is not on the PATH. Install PostgreSQL's client programs.`)),
    );
    child.on('close', async (code) =>
      code === 0
        ? resolve()
        : reject(new OperatorError((await complaint).trim() || `${program} was stopped.`)),
    );
  });
  // A program that has failed says why itself; the broken pipe adds nothing.
  child.stdin.on('error', () => {});
  return { stdin: child.stdin, stdout: child.stdout, done };
}

/** Waits for all, so that no program is left running, then reports the first failure in the order given. */
async function allOf(...steps: Promise<unknown>[]): Promise<void> {
  for (const step of await Promise.allSettled(steps)) if (step.status === 'rejected') throw step.reason;
}

/** Runs pg_restore over a sealed archive, which writes SQL. */
function readArchive(file: string, key: Buffer, args: string[]) {
  const reader = run('pg_restore', args);
  // pg_restore stops reading once it has what was asked for, so its exit code is what counts.
  const fed = unseal(file, key, reader.stdin).catch(() => {});
  return { sql: reader.stdout, done: allOf(reader.done, fed) };
}

export async function dumpPostgres(url: string, { key }: Storage, file: string): Promise<void> {
  const dump = run('pg_dump', ['--format=custom', '--compress=1', '--no-owner', '--no-privileges'], url);
  const sealed = seal(dump.stdout, key, file);
  await allOf(sealed, dump.done);
  await checkSeal(file, key);
  await readArchive(file, key, [`--file=${devNull}`]).done;
}

async function migrationsIn(file: string, key: Buffer): Promise<string[]> {
  const archive = readArchive(file, key, ['--file=-', '--data-only', '--table=migrations']);
  const [script] = await Promise.all([text(archive.sql), archive.done]);
  return script.match(/^\d{4}-\S+$/gm) ?? [];
}

async function tablesOf(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname = current_schema()`.execute(
    db,
  );
  return rows.map(({ name }) => name);
}

/** Replaces the tables in one transaction, once `keepReplaced` has saved them. Returns what that returned. */
export async function restorePostgres(
  url: string,
  { database, key }: Storage,
  file: string,
  keepReplaced: () => Promise<string>,
) {
  if (await hasOtherServers(database.db))
    throw new OperatorError('A server is running on this database. Stop every one first.');
  await checkSeal(file, key);
  pendingMigrations(await migrationsIn(file, key));
  const tables = await tablesOf(database.db);
  const replaced = tables.length > 0 ? await keepReplaced() : null;

  const archive = readArchive(file, key, [
    '--file=-',
    '--clean',
    '--if-exists',
    '--no-owner',
    '--no-privileges',
  ]);
  // Awaited below, unless psql fails first.
  archive.done.catch(() => {});
  async function* script() {
    yield 'begin;\nset client_min_messages = error;\n';
    for (const table of tables) yield `drop table if exists ${table} cascade;\n`;
    yield* archive.sql;
    await archive.done;
    yield `reset search_path;\nupdate meta set value = '${newId()}' where name = 'epoch';\ncommit;\nanalyze;\n`;
  }
  const psql = run('psql', ['--no-psqlrc', '--quiet', '--set=ON_ERROR_STOP=1', `--output=${devNull}`], url);
  await allOf(psql.done, pipeline(script, psql.stdin));
  return replaced;
}
