import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';

export type Occasion = 'daily' | 'manual' | 'upgrade' | 'replaced';

export const DAY_MS = 24 * 60 * 60 * 1000;
const ALWAYS_KEPT = 7;
const NAME = /^register-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d\.\d{3})Z-([a-z]+)-(\w+)\.backup$/;

/** Tells one history's backups from those of a register that was replaced, or that shares the folder. */
const lineOf = (epoch: string | null) => epoch?.slice(-8) ?? 'unknown';

/** An instant as part of a file's name. */
export const stampOf = (at: Date) => at.toISOString().replaceAll(':', '');

export const backupPath = ({ backupDir }: Settings, at: Date, occasion: Occasion, epoch: string | null) =>
  join(backupDir, `register-${stampOf(at)}-${occasion}-${lineOf(epoch)}.backup`);

const namesIn = (folder: string) =>
  existsSync(folder) && statSync(folder).isDirectory() ? readdirSync(folder) : [];

/** Latest first. */
export const listBackups = ({ backupDir }: Settings) =>
  namesIn(backupDir)
    .sort()
    .reverse()
    .flatMap((name) => {
      const [, day, hour, minute, second, occasion, line] = NAME.exec(name) ?? [];
      const takenAt = Date.parse(`${day}T${hour}:${minute}:${second}Z`);
      return day ? [{ path: join(backupDir, name), takenAt, occasion, line }] : [];
    });

/** Removes this register's daily backups that are past the retention, and what an interrupted backup left. */
export function pruneBackups(settings: Settings, epoch: string | null, now: Date): void {
  const isOlder = (time: number, days: number) => time < now.getTime() - days * DAY_MS;
  const daily = listBackups(settings).filter(
    ({ occasion, line }) => occasion === 'daily' && line === lineOf(epoch),
  );
  for (const { path, takenAt } of daily.slice(ALWAYS_KEPT))
    if (isOlder(takenAt, settings.backupDays)) rmSync(path);

  for (const name of namesIn(settings.backupDir).filter((name) =>
    /^register-.*\.backup\.partial/.test(name),
  )) {
    const path = join(settings.backupDir, name);
    if (isOlder(statSync(path).mtimeMs, 1)) rmSync(path);
  }
}
