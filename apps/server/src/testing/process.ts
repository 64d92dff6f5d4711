import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createAsset } from '@fam/domain/api/assets';
import { requestCode, verifyCode } from '@fam/domain/api/auth';
import { createOrganization } from '@fam/domain/api/organizations';
import { createCategory, createDepartment, createLocation } from '@fam/domain/api/references';
import { clientOf } from './client';

type Env = Record<string, string | undefined>;

const PROGRAM = [
  process.execPath,
  fileURLToPath(new URL('../../../../dist/server/main.js', import.meta.url)),
];

const withPath = (env: Env) => ({ PATH: process.env.PATH, ...env });

/** Runs a command of the built program to its end. */
export const runCommand = (args: string[], env: Env, [command = '', ...first] = PROGRAM) =>
  new Promise<{ code: number; stdout: string; stderr: string }>((resolve) =>
    execFile(
      command,
      [...first, ...args],
      { env: withPath(env), maxBuffer: 2 ** 28 },
      (error, stdout, stderr) =>
        resolve({ code: error ? Number(error.code ?? 1) : 0, stdout: stdout.trim(), stderr: stderr.trim() }),
    ),
  );

const running = new Set<ChildProcess>();

/** For afterEach, so that a failed test leaves no server behind. */
export function killProcesses() {
  for (const child of running) child.kill('SIGKILL');
}

/** The built program as a process of its own, once it listens. */
export async function startProcess(env: Env, args = ['serve'], [command = '', ...first] = PROGRAM) {
  const child = spawn(command, [...first, ...args], {
    env: withPath(env),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  running.add(child);
  const exited = once(child, 'close').finally(() => running.delete(child));
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));

  async function printed(pattern: RegExp, from = 0): Promise<string> {
    for (;;) {
      const match = pattern.exec(output.stdout.slice(from));
      if (match) return match[1]!;
      if (!running.has(child)) throw new Error(`The server ended: ${output.stderr}`);
      await Promise.race([once(child.stdout, 'data'), exited]);
    }
  }

  const url = (await printed(/Listening on (\S+)/)).replace('localhost', env.HOST ?? 'localhost');
  return {
    url,
    pid: child.pid!,
    output,
    client: (token?: string) => clientOf(url, token),
    /** Asks for a code and reads it from the console. */
    async requestCode(email: string) {
      const from = output.stdout.length;
      await clientOf(url).call(requestCode, { body: { email } });
      return printed(/Sign-in code for \S+: (\d{6})/, from);
    },
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

/** Signs in and creates an organization through the public routes alone. */
export async function foundCompany(server: ServerProcess, email = 'owner@example.com') {
  const code = await server.requestCode(email);
  const { token } = await server.client().call(verifyCode, { body: { email, code } });
  const admin = server.client(token);
  await admin.call(createOrganization, {
    body: { name: 'Quillfeather Works', currency: 'USD', fiscalStartMonth: 1 },
  });
  const placement = {
    locationId: (await admin.call(createLocation, { body: { name: 'Plant' } })).id,
    departmentId: (await admin.call(createDepartment, { body: { name: 'Production' } })).id,
    categoryId: (await admin.call(createCategory, { body: { name: 'Machinery', defaultLifeMonths: 60 } })).id,
  };
  const terms = { purchaseDate: '2024-01-15', cost: '12000', salvageValue: '2000', usefulLifeMonths: 60 };
  const assetBody = (tag: string, fields = {}) => ({
    tag,
    name: 'Zanzibar lathe',
    ...placement,
    ...terms,
    ...fields,
  });
  const addAsset = (tag: string, fields = {}) => admin.call(createAsset, { body: assetBody(tag, fields) });
  return { token, code, admin, assetBody, addAsset };
}

/** Every item of a paged route. */
export async function allPages(client: any, endpoint: any, query = {}) {
  const items: any[] = [];
  for (let cursor; cursor !== null;) {
    const page: any = await client.call(endpoint, { query: { ...query, limit: 1000, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
