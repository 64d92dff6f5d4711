#!/usr/bin/env node
import { Command, Option } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import type { CheckImportOptions } from './check-import';

const repeated = (value: string, earlier: string[] = []) => [...earlier, value];

// Each command loads only its own code, so that the short ones start quickly.
const program = new Command('fixed-assets')
  .description('A fixed-asset register. Settings come from the environment; docs/server.md lists them.')
  .version(manifest.version)
  .showSuggestionAfterError(false);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve')).serve());

program
  .command('demo')
  .description('serve a sample company from memory, to this machine only')
  .action(async () => (await import('./demo')).demo());

program
  .command('backup')
  .description('write an encrypted backup, even while the server runs, and print its path')
  .option('--if-due', 'only if the last one is a day old; then prune old daily backups')
  .action(async (options: { ifDue?: boolean }) => (await import('./data-commands')).backup(options));

program
  .command('restore')
  .description('replace the data with a backup, keeping what was there; the server must be stopped')
  .argument('<file>', 'the backup')
  .action(async (file: string) => (await import('./data-commands')).restore(file));

program
  .command('verify')
  .description("check the database's integrity, and recompute the ledger from the assets")
  .action(async () => (await import('./data-commands')).verify());

program
  .command('check-import')
  .description("read a CSV file as the app's import does, and print its rows and errors as JSON")
  .argument('<file>', 'the CSV file')
  .option('--map <field=Column>', 'read a field from a column; repeatable', repeated)
  .option('--default <field=value>', 'give a field one value for the whole file; repeatable', repeated)
  .addOption(new Option('--date-order <order>', 'day or month first').choices(['dmy', 'mdy', 'ymd']))
  .addOption(new Option('--decimal <mark>', 'the decimal mark').choices(['point', 'comma']))
  .option('--encoding <name>', 'such as windows-1252; UTF-8 by default')
  .option('--currency <code>', 'an ISO 4217 code', 'USD')
  .action(async (file: string, options: CheckImportOptions) =>
    (await import('./check-import')).checkImport(file, options),
  );

function reasonOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return /Could not locate the bindings file|NODE_MODULE_VERSION/.test(message)
    ? 'The database driver is not built for this version of Node. Install the package again, with its install scripts allowed.'
    : message.replace(/\s*\n\s*/g, ' ');
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(`fixed-assets: ${reasonOf(error)}`);
  process.exitCode = 1;
}
