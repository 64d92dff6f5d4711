// npm runs this after an install in a checkout, before `npm pack`, and when installing from a git URL.
import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { buildDriver, buildServer, buildWeb, install, ROOT } from './checkout.mjs';

const { npm_command: command = '', npm_config_global: global, FAM_INSTALL_ONLY } = process.env;

// For a git URL, npm installs in a temporary clone of this name, packs it, and throws it away.
const fromGit = basename(ROOT).startsWith('git-clone');

// With --global, npm's install in the clone is global too, and the two overwrite each other's files.
if (fromGit && global === 'true') {
  console.error(
    'npm cannot install this globally from git. Run "npm pack URL", then "npm install --global FILE".',
  );
  process.exit(1);
}

if (!FAM_INSTALL_ONLY) {
  // Installing a checkout by its path links it, and fetches nothing into it.
  await install({ justInstalled: ['ci', 'install'].includes(command) && existsSync('node_modules/esbuild') });
  const toPack = fromGit || command === 'pack';
  await Promise.all([!toPack && buildDriver(), buildServer(), buildWeb()]);
}
