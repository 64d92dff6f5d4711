#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };

// Each command loads only its own code, so that the short ones start quickly.
const program = new Command('fixed-assets')
  .description('A fixed-asset register. Settings come from the environment; docs/server.md lists them.')
  .version(manifest.version);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve')).serve());

program
  .command('demo')
  .description('serve a sample company from memory, to this machine only')
  .action(async () => (await import('./demo')).demo());

try {
  await program.parseAsync();
} catch (error) {
  console.error(`fixed-assets: ${error instanceof Error ? error.message.replace(/\s*\n\s*/g, ' ') : error}`);
  process.exitCode = 1;
}
