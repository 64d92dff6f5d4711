import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getAsset } from '@fam/domain/api/assets';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { listBackups } from '../backups/catalogue';
import { appliedMigrations } from '../db/migrate';
import { MIGRATIONS } from '../db/migrations/all';
import { readSettings } from '../settings';
import { describeEachEngine } from '../testing/engines';
import { useInstallation } from '../testing/installation';
import { foundCompany, runCommand, startProcess } from '../testing/process';
import { openExisting, openStorage } from './open';

describeEachEngine('stored data', (engine) => {
  const site = useInstallation(engine);
  const open = (migrations?) => openStorage(readSettings(site.env), () => {}, migrations);

  test('first start makes a private key and says so; a missing or wrong key stops later starts', async () => {
    const keyFile = site.env.FAM_KEY_FILE;
    const first = await startProcess(site.env);
    expect(first.output.stdout).toContain(
      `${keyFile}. Keep a copy elsewhere: backups are useless without it`,
    );
    expect(statSync(keyFile).mode & 0o777).toBe(0o600);
    const { token, addAsset } = await foundCompany(first);
    const asset = await addAsset('A-1');
    expect(await first.stop()).toBe(0);

    renameSync(keyFile, `${keyFile}.kept`);
    expect(await runCommand(['serve'], site.env)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^[^\n]*key file .* is missing[^\n]*$/),
    });
    expect(existsSync(keyFile)).toBe(false);
    writeFileSync(keyFile, 'ab'.repeat(32));
    expect(await runCommand(['serve'], site.env)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('does not open'),
    });

    renameSync(`${keyFile}.kept`, keyFile);
    const again = await startProcess(site.env);
    expect(await again.client(token).call(getAsset, { params: asset })).toEqual(asset);
  });

  test('a backup precedes a migration, a failed one changes nothing, and a newer format is refused', async () => {
    await (await open()).database.close();
    const step = (ddl) => ddl('create table later (id KEY primary key)');
    await expect(open({ ...MIGRATIONS, '9999-later': [step, step] })).rejects.toThrow(/already exists/);

    const { database } = await open({ ...MIGRATIONS, '9999-later': [step] });
    expect(await appliedMigrations(database.db)).toEqual([...Object.keys(MIGRATIONS), '9999-later']);
    await database.close();
    expect(listBackups(readSettings(site.env)).map(({ occasion }) => occasion)).toEqual([
      'upgrade',
      'upgrade',
    ]);
    expect(await runCommand(['serve'], site.env)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('newer release'),
    });
  });

  test('verify passes on sound data and names a ledger that has drifted', async () => {
    expect((await runCommand(['verify'], site.env)).stderr).toContain('There is no register');
    const server = await startProcess(site.env);
    await (await foundCompany(server)).addAsset('A-1');
    expect(await runCommand(['verify'], site.env)).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('1 asset in'),
    });

    const { database } = await openExisting(readSettings(site.env));
    await sql`update ledger set charge = charge + 1 where day = '2025-03-15'`.execute(database.db);
    await database.close();
    expect(await runCommand(['verify'], site.env)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('1 day, from 2025-03-15'),
    });
  });

  if (engine !== 'sqlite') return;

  test('no name, address, token or code can be found in the data folder or the log', async () => {
    const server = await startProcess({ ...site.env, LOG_LEVEL: 'debug' });
    const { token, code, admin, addAsset } = await foundCompany(server);
    await addAsset('A-1');
    await admin.get('/assets?q=Zanzibar');
    await server.stop('SIGKILL');

    const files = readdirSync(site.env.FAM_DATA_DIR).map((name) =>
      readFileSync(join(site.env.FAM_DATA_DIR, name)),
    );
    const stored = Buffer.concat(files).toString('latin1');
    const log = server.output.stderr
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(stored.length).toBeGreaterThan(100_000);
    expect(log).toContainEqual(expect.objectContaining({ method: 'POST', route: '/assets', status: 201 }));
    for (const secret of [
      'Zanzibar',
      'Quillfeather',
      'owner@example.com',
      token,
      `"${code}"`,
      'SQLite format',
    ])
      expect((stored + server.output.stderr).includes(secret), secret).toBe(false);
  });

  test('verify finds a damaged page', async () => {
    await (await open()).database.close();
    const file = join(site.env.FAM_DATA_DIR, 'register.db');
    const bytes = readFileSync(file);
    bytes[bytes.length - 2000] ^= 1;
    writeFileSync(file, bytes);
    expect(await runCommand(['verify'], site.env)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('damaged'),
    });
  });

  test('a second server on the same folder is refused, and so is a new key beside old backups', async () => {
    const server = await startProcess(site.env);
    expect((await runCommand(['serve'], site.env)).stderr).toContain('A server is running');
    await runCommand(['backup'], site.env);
    await server.stop();
    rmSync(site.env.FAM_DATA_DIR, { recursive: true });
    rmSync(site.env.FAM_KEY_FILE);
    expect((await runCommand(['serve'], site.env)).stderr).toContain('is missing');
  });
});
