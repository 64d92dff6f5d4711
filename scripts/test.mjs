// Every check, in turn. All of them run even after a failure, so that one run shows everything.
import { spawnSync } from 'node:child_process';
import { buildServer, buildWeb, install, ROOT } from './checkout.mjs';

install();
(await import('tsx/esm/api')).register();
const load = (/** @type {string} */ path) => import(new URL(`../${path}`, import.meta.url).href);
const hasChromium = Boolean((await load('e2e/support/chromium.ts')).findChromium());
const hasPostgres = Boolean((await load('apps/server/src/testing/postgres.ts')).findPostgres());

const skipped = [
  ...(hasChromium ? [] : ['the browser tests (Chromium is not installed)']),
  ...(hasPostgres ? [] : ['the PostgreSQL tests (PostgreSQL is not installed)']),
];
if (process.env.CI && skipped.length > 0) {
  console.error(`CI cannot run ${skipped.join(' or ')}.`);
  process.exit(1);
}

buildServer();
buildWeb();

const failed = [
  'npx eslint .',
  'npx tsc -p .',
  'npx tsc -p apps/mobile',
  'npx vitest run',
  'npm test -w @fam/mobile',
  'npm run export:native -w @fam/mobile',
  ...(hasChromium ? [`npx playwright test --retries=${process.env.CI ? 1 : 0}`] : []),
].filter((command) => {
  console.log(`\n> ${command}`);
  return spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit' }).status !== 0;
});

for (const suite of skipped) console.log(`Skipped ${suite}.`);
for (const command of failed) console.error(`Failed: ${command}`);
process.exitCode = failed.length > 0 ? 1 : 0;
