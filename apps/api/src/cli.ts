#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { OperatorError } from './operator-error';
import { readSettings, SETTINGS_HELP } from './settings';

const settings = () => readSettings(process.env);

const program = new Command('callboard')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Run callboard --help for the commands.')
  .addHelpText('after', `\nSettings, from the environment:\n${SETTINGS_HELP}`);

program
  .command('demo')
  .description('serve a seeded demo from DATA_DIR/demo, with simulated artists')
  .action(async () => (await import('./cli/demo')).serveDemo(process.env));

program
  .command('serve')
  .description('migrate the database, then serve the API and the web app')
  .action(async () => (await import('./cli/serve')).serveRealData(settings()));

program
  .command('import-artists')
  .description('add or update artists from CSV, XLSX or JSON Lines: all of them, or none')
  .argument('<file>')
  .action(async (file: string) => (await import('./cli/import')).importFile(settings(), file));

program
  .command('backup')
  .description('write the database and the media to a new file, also while the server runs')
  .argument('<file>')
  .action(async (file: string) => (await import('./cli/backup')).backUp(settings(), file));

program
  .command('restore')
  .description('unpack a backup into an empty DATA_DIR')
  .argument('<file>')
  .action(async (file: string) => (await import('./cli/restore')).restore(settings(), file));

try {
  await program.parseAsync();
} catch (error) {
  // A system call's own message names the path and the cause, such as a folder that is read-only.
  const isFixable =
    error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(
    isFixable ? `callboard: ${error.message}` : (await import('./log')).describeError(error),
  );
  process.exit(1);
}
