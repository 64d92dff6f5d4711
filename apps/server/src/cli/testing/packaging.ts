import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import manifest from '../../../../../package.json' with { type: 'json' };
import { ROOT } from '../../../../../scripts/checkout.mjs';

// The npm that started the tests leaves its own project and command in the environment.
const cleanEnv = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(?!config_)|^npm_config_local_prefix$|^NODE_ENV$/i.test(name),
  ),
);

const run = (cwd: string, [command = '', ...args]: string[], env = {}) =>
  promisify(execFile)(command, args, { cwd, env: { ...cleanEnv, ...env } });

/** `npm pack` of this checkout. Returns the file. */
export async function packedFile(folder: string): Promise<string> {
  await run(ROOT, ['npm', 'pack', '--pack-destination', folder]);
  return join(folder, `${manifest.name}-${manifest.version}.tgz`);
}

/**
 * This checkout as a git repository, whose URL is returned. npm clones it, installs in the clone, and builds the
 * server there. To save five minutes, the repository carries the web build and lists none of the tools that make it.
 */
export async function gitRepository(folder: string): Promise<string> {
  const repository = join(folder, 'repository');
  for (const path of ['.gitignore', 'package-lock.json', 'apps', 'packages', 'scripts', 'dist/web'])
    cpSync(join(ROOT, path), join(repository, path), {
      recursive: true,
      filter: (source) => !source.includes('/apps/') || basename(source) !== 'node_modules',
    });
  const { overrides, devDependencies, ...kept } = manifest;
  const workspaces = ['packages/*', 'apps/server'];
  writeFileSync(
    join(repository, 'package.json'),
    JSON.stringify({ ...kept, workspaces, devDependencies: { esbuild: devDependencies.esbuild } }),
  );
  for (const command of [
    'init',
    'add --all',
    'add --force dist/web',
    '-c user.name=Test -c user.email=test@example.com -c commit.gpgsign=false commit --message=Snapshot',
  ])
    await run(repository, ['git', ...command.split(' ')]);
  return `git+${pathToFileURL(repository)}`;
}

/** Installs into a new project and returns its `fixed-assets` command. The driver comes compiled from this checkout. */
export async function installFrom(source: string, folder: string): Promise<string[]> {
  const project = join(folder, 'project');
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{}');
  const driver = join(ROOT, 'node_modules/better-sqlite3-multiple-ciphers');
  await run(driver, ['tar', '-czf', join(folder, 'driver.tar.gz'), 'build/Release/better_sqlite3.node']);
  await run(project, ['npm', 'install', '--prefer-offline', '--no-audit', '--engine-strict', source], {
    npm_config_download: 'file:///driver.tar.gz',
    npm_config_better_sqlite3_multiple_ciphers_local_prebuilds: folder,
  });
  return [join(project, 'node_modules/.bin/fixed-assets')];
}
