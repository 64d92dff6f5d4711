// Every check. All of them run even after a failure, so that one run shows everything.
import { buildDriver, buildServer, buildWeb, install, shell } from './checkout.mjs';

await install();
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

/** @type {string[]} */
const failed = [];

/** Runs commands one after another. Each prints its output when it ends, since others run beside it. */
async function check(/** @type {string[]} */ ...commands) {
  for (const command of commands) {
    const start = Date.now();
    const { passed, output } = await shell(command);
    if (!passed) failed.push(command);
    console.log(`\n> ${command} (${Math.round((Date.now() - start) / 1000)} s)\n${output}`);
  }
}

console.log('Running every check, which takes about ten minutes.');
const built = Promise.all([buildDriver(), buildServer(), buildWeb()]);
await Promise.all([
  check('npx prettier --check .', 'npx eslint .', 'npx tsc -p .', 'npx tsc -p apps/mobile')
    .then(() => built)
    .then(() => check('npm run export:native -w @fam/mobile', 'npm test -w @fam/mobile')),
  built.then(() => check('npx vitest run')),
  hasChromium && built.then(() => check(`npx playwright test --retries=${process.env.CI ? 1 : 0}`)),
]);

for (const suite of skipped) console.log(`Skipped ${suite}.`);
for (const command of failed) console.error(`Failed: ${command}`);
process.exitCode = failed.length > 0 ? 1 : 0;
