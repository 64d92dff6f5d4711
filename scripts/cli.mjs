// `fixed-assets` for a checkout: installs and builds what is missing, then runs the command.
import { buildDriver, buildServer, buildWeb, install } from './checkout.mjs';

await install();
await Promise.all([
  buildDriver(),
  buildServer(),
  ['serve', 'demo'].includes(process.argv[2] ?? '') && buildWeb(),
]);

// npm starts scripts in the checkout, but the user's paths are relative to where they typed the command.
process.chdir(process.env.INIT_CWD ?? '.');
await import(new URL('../dist/server/main.js', import.meta.url).href);
