import { execFile } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../db/database';
import { readMeta, writeMeta } from '../db/meta';
import { unlessBusy } from '../db/postgres';
import type { Settings } from '../settings';
import type { Storage } from '../storage/open';
import { DAY_MS, pruneBackups } from './catalogue';
import { takeBackup } from './take-backup';

const CHECK_MS = 60_000;
const RETRY_MS = 15 * 60_000;

async function isDue(db: Db): Promise<boolean> {
  const last = await readMeta(db, 'lastGoodBackup');
  // A last backup in the future, from a clock that was wrong, must not hold off the next.
  return last === null || Math.abs(Date.now() - Date.parse(last)) >= DAY_MS;
}

/** Takes the daily backup and prunes old ones, unless another server has it done or in hand. Returns its path. */
export async function backUpIfDue(settings: Settings, storage: Storage): Promise<string | null> {
  const { db } = storage.database;
  let path = null;
  const work = async () => {
    if (!(await isDue(db))) return;
    path = await takeBackup(settings, storage, 'daily');
    pruneBackups(settings, await readMeta(db, 'epoch'), new Date());
  };
  await (settings.databaseUrl ? unlessBusy(db, 'daily backup', work) : work());
  return path;
}

/**
 * Runs `backup --if-due` whenever a day has passed, until `signal` aborts. It is a process of its own
 * because SQLite's driver would hold up every request while it copies.
 */
export async function keepBackingUp(db: Db, program: string, log: FastifyBaseLogger, signal: AbortSignal) {
  while (!signal.aborted) {
    let pause = CHECK_MS;
    try {
      if (await isDue(db)) {
        pause = RETRY_MS;
        const { stdout } = await promisify(execFile)(process.execPath, [program, 'backup', '--if-due'], {
          signal,
        });
        log.info(stdout.trim());
      }
    } catch (error) {
      if (signal.aborted) return;
      const { stderr, message: reason } = error as Error & { stderr?: string };
      const message = stderr?.replace(/^fixed-assets: /, '').trim() || reason;
      log.error(`daily backup: ${message}`);
      // Where the database itself is out of reach, the log is the only place left to say so.
      if (pause === RETRY_MS)
        await writeMeta(db, 'backupFailure', JSON.stringify({ at: new Date().toISOString(), message })).catch(
          () => {},
        );
    }
    await setTimeout(pause, null, { signal }).catch(() => {});
  }
}
