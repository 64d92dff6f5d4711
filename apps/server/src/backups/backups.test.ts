import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getAsset } from '@fam/domain/api/assets';
import { addAttachment } from '@fam/domain/api/attachments';
import { backupStatus } from '@fam/domain/api/operations';
import { listAssets } from '@fam/domain/api/register';
import { expect, test, vi } from 'vitest';
import { readMeta, writeMeta } from '../db/meta';
import { readSettings } from '../settings';
import { openExisting } from '../storage/open';
import { describeEachEngine } from '../testing/engines';
import { useInstallation } from '../testing/installation';
import { createDatabase } from '../testing/postgres';
import { allPages, foundCompany, runCommand, startProcess } from '../testing/process';
import { backupPath, DAY_MS, listBackups, pruneBackups } from './catalogue';

const PDF = '%PDF-1.4\nThe Zanzibar warranty\n%%EOF\n';
const eventually = <T>(check: () => Promise<T>) => vi.waitFor(check, { timeout: 30_000, interval: 100 });

describeEachEngine('backups', (engine) => {
  const site = useInstallation(engine);
  const backups = () => listBackups(readSettings(site.env));
  const firstBackup = (admin) =>
    eventually(async () => expect((await admin.call(backupStatus)).lastGoodAt).not.toBeNull());

  async function withDatabase(work) {
    const { database } = await openExisting(readSettings(site.env));
    return work(database.db).finally(database.close);
  }

  test('one taken under load brings back records, attachments and reports after the database is lost', async () => {
    const server = await startProcess(site.env);
    const { token, admin, addAsset } = await foundCompany(server);
    const asset = await addAsset('A-1', { purchaseDate: '2020-02-29' });
    const content = Buffer.from(PDF).toString('base64');
    const attachment = await admin.call(addAttachment, {
      params: asset,
      body: { name: 'Warranty.pdf', data: content },
    });
    // The load buys its assets years after this day, so these answers do not depend on where the backup cut it.
    const paths = [
      `/assets/${asset.id}`,
      `/attachments/${attachment.id}/content`,
      `/activity?assetId=${asset.id}`,
      '/reports/summary?asOf=2021-12-31',
      '/reports/register.csv?asOf=2021-12-31',
    ];
    const answers = (client) => Promise.all(paths.map(async (path) => (await client.get(path)).body));
    const before = await answers(admin);
    const epoch = await withDatabase((db) => readMeta(db, 'epoch'));

    const written: any[] = [];
    let loading = true;
    const load = (async () => {
      while (loading) written.push(await addAsset(`L-${String(written.length).padStart(6, '0')}`));
    })();
    await eventually(async () => expect(written.length).toBeGreaterThan(10));
    const acknowledged = written.length;
    const { stdout: file } = await runCommand(['backup'], site.env);
    loading = false;
    await load;
    expect(written.length).toBeGreaterThan(acknowledged);
    await server.stop();

    rmSync(site.env.FAM_DATA_DIR, { recursive: true, force: true });
    if (engine === 'postgres') site.env.DATABASE_URL = await createDatabase(process.env.TEST_POSTGRES_URL!);
    expect(await runCommand(['restore', file], site.env)).toMatchObject({ code: 0, stderr: '' });
    expect(await runCommand(['verify'], site.env)).toMatchObject({ code: 0 });
    expect(await withDatabase((db) => readMeta(db, 'epoch'))).not.toBe(epoch);

    const restored = (await startProcess(site.env)).client(token);
    expect(await answers(restored)).toEqual(before);
    expect(before[1]).toBe(PDF);
    const [, ...loaded] = await allPages(restored, listAssets);
    expect(loaded.length).toBeGreaterThanOrEqual(acknowledged);
    expect(loaded).toEqual(written.slice(0, loaded.length));
    for (const { path } of backups())
      expect(/Zanzibar|Quillfeather|PGDMP|SQLite format/.test(readFileSync(path, 'latin1'))).toBe(false);
  });

  test('restore refuses a running server, a damaged file and a wrong key, and keeps what it replaces', async () => {
    const server = await startProcess(site.env);
    const { token, admin, addAsset } = await foundCompany(server);
    await firstBackup(admin);
    const { stdout: file } = await runCommand(['backup'], site.env);
    const later = await addAsset('LATER');
    const refusal = async (backup: string, env = {}) => {
      const { code, stderr } = await runCommand(['restore', backup], { ...site.env, ...env });
      expect([code, stderr.split('\n').length]).toEqual([1, 1]);
      return stderr;
    };
    expect(await refusal(file)).toContain('A server is running');
    await server.stop();

    const bytes = readFileSync(file);
    const flipped = Buffer.from(bytes);
    flipped[bytes.length >> 1] ^= 1;
    const scratch = join(site.folder, 'scratch');
    for (const content of [flipped, bytes.subarray(0, bytes.length - 4096), '', 'Tag,Name\n'.repeat(500)]) {
      writeFileSync(scratch, content);
      expect(await refusal(scratch)).toMatch(/damaged|not a backup/);
    }
    writeFileSync(scratch, 'cd'.repeat(32));
    expect(await refusal(file, { FAM_KEY_FILE: scratch })).toContain('another key');

    const statusOfLater = async () => {
      const running = await startProcess(site.env);
      const { status } = await running.client(token).attempt(getAsset, { params: later });
      await running.stop();
      return status;
    };
    const { stdout } = await runCommand(['restore', file], site.env);
    expect(await statusOfLater()).toBe(404);
    const [, kept] = /is kept in (.*)/.exec(stdout)!;
    await runCommand(['restore', engine === 'sqlite' ? join(kept, 'register.db') : kept], site.env);
    expect(await statusOfLater()).toBe(200);
  });

  test('a missed day is caught up at start, once, and a failure is shown to admins', async () => {
    const server = await startProcess(site.env);
    const { token, admin } = await foundCompany(server);
    await firstBackup(admin);
    await server.stop();
    const lastGoodAt = new Date(Date.now() - 3 * DAY_MS).toISOString();
    await withDatabase((db) => writeMeta(db, 'lastGoodBackup', lastGoodAt));

    const blocked = await startProcess({
      ...site.env,
      FAM_BACKUP_DIR: join(site.folder, 'key', 'not-a-folder'),
    });
    await eventually(async () =>
      expect(await blocked.client(token).call(backupStatus)).toMatchObject({
        lastGoodAt,
        failure: { message: expect.stringContaining('No backup was made') },
      }),
    );
    await blocked.stop();

    const servers = await Promise.all(
      (engine === 'postgres' ? [1, 2] : [1]).map(() => startProcess(site.env)),
    );
    await eventually(async () =>
      expect((await servers[0].client(token).call(backupStatus)).failure).toBeNull(),
    );
    expect((await runCommand(['backup', '--if-due'], site.env)).stdout).toBe('No backup is due.');
    expect(backups().map(({ occasion }) => occasion)).toEqual(['daily', 'daily']);
  });

  if (engine !== 'sqlite') return;

  test("pruning takes only this register's old daily backups, and leaves the latest seven", () => {
    const settings = readSettings(site.env);
    const now = new Date('2026-06-30T12:00:00Z');
    mkdirSync(settings.backupDir);
    const make = (days, occasion, epoch) =>
      writeFileSync(backupPath(settings, new Date(now.getTime() - days * DAY_MS), occasion, epoch), '');
    for (let days = 0; days < 40; days++) make(days, 'daily', 'ours');
    make(100, 'manual', 'ours');
    make(100, 'daily', 'theirs');
    writeFileSync(join(settings.backupDir, 'notes.txt'), '');

    pruneBackups(settings, 'ours', now);
    expect(readdirSync(settings.backupDir)).toHaveLength(31 + 3);
    pruneBackups(settings, 'ours', new Date('2028-01-01'));
    expect(readdirSync(settings.backupDir)).toHaveLength(7 + 3);
  });
});
