import { Command, Option } from 'commander';
import type { CheckImportOptions } from './check-import';

const collect = (value: string, earlier: string[] = []) => [...earlier, value];

export const checkImportCommand = new Command('check-import')
  .description('read a CSV file as the app would, without a server, and print its rows and errors as JSON')
  .argument('<file>')
  .option('--map <field=Column>', 'take a field from this column; repeatable', collect)
  .option('--default <field=value>', 'give a field one value for the whole file; repeatable', collect)
  .addOption(new Option('--date-order <order>', 'where the dates fit several').choices(['dmy', 'mdy', 'ymd']))
  .addOption(new Option('--decimal <mark>', 'where the amounts fit both').choices(['point', 'comma']))
  .option('--encoding <name>', "the file's text encoding", 'utf-8')
  .option('--currency <code>', "the register's currency", 'USD')
  .action(async (file: string, options: CheckImportOptions) => {
    const { checkImport } = await import('./check-import');
    console.log(JSON.stringify(await checkImport(file, options), null, 2));
  });
