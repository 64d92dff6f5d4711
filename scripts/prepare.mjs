// npm runs this after an install in a checkout, before `npm pack`, and when installing from a git URL.
import { buildServer, buildWeb, install } from './checkout.mjs';

if (!process.env.FAM_INSTALL_ONLY) {
  install({ justInstalled: ['ci', 'install'].includes(process.env.npm_command ?? '') });
  buildServer();
  buildWeb();
}
