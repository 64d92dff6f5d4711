// npm runs this after an install in a checkout, before `npm pack`, and when installing from a git URL.
import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { buildServer, buildWeb, install, ROOT } from './checkout.mjs';

const command = process.env.npm_command ?? '';

if (!process.env.FAM_INSTALL_ONLY) {
  install({
    justInstalled: ['ci', 'install'].includes(command) && existsSync('node_modules/esbuild'),
    // For a git URL, npm installs in a temporary clone of this name, packs it, and throws it away.
    toPack: command === 'pack' || basename(ROOT).startsWith('git-clone'),
  });
  buildServer();
  buildWeb();
}
