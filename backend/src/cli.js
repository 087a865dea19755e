#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Command, Option } from 'commander';
import dotenv from 'dotenv';
import { readSettings } from './config/settings.js';
import { OperatorError } from './utils/OperatorError.js';
import { oneLine } from './utils/plainText.js';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

/** The settings for one command. Every command but `serve` needs a local database. */
function settingsFor(command) {
  dotenv.config({ quiet: true });
  const settings = readSettings(process.env);
  if (command.name() === 'demo' || command.opts().demo) {
    return { ...settings, dataDir: join(settings.dataDir, 'demo'), platformUrl: undefined };
  }
  if (settings.platformUrl && command.name() !== 'serve') {
    throw new OperatorError(
      `"${command.name()}" works on the local database, but PLATFORM_URL is set, so the data is at ${new URL(settings.platformUrl).host}. Use that platform's own tools.`,
    );
  }
  return settings;
}

/** Loads a command only when it is run, so that `list` does not wait for Express. */
const action =
  (name) =>
  async (...parameters) => {
    const settings = settingsFor(parameters.at(-1));
    const { run } = await import(`./commands/${name}.command.js`);
    await run(settings, ...parameters);
  };

const demoOption = () => new Option('--demo', "use the demo's data");

const program = new Command('school-pickup')
  .description("The backend of School Pickup Planning, and the school office's commands.")
  .version(version)
  .addHelpText(
    'after',
    '\nSettings come from the environment or ./.env: PORT (3000), HOST (127.0.0.1), DATA_DIR (./data),\n' +
      'PLATFORM_URL, PUBLIC_URL, SMTP_URL and those in docs/backend.md.',
  );

const importCommand = (usage) =>
  program
    .command(usage)
    .option('--dry-run', 'only say what would change')
    .option('--yes', 'accept a risky import')
    .option('--same-child <id>', 'this id is still the same child; may be repeated', (id, ids = []) => [
      ...ids,
      id,
    ]);

program.command('demo').description('serve fictional schools, dated around today').action(action('demo'));
program.command('serve').description('serve real data, or relay to PLATFORM_URL').action(action('serve'));
importCommand('import <file>')
  .description('load or update schools, children and accounts, all or nothing')
  .action(action('import'));
importCommand('import-roster <file>')
  .description('load or update pupils and guardians from a CSV file, all or nothing')
  .option('--school <id>', 'the school, where the file has no column for it')
  .option('--add', 'withdraw nobody and end no access')
  .option('--next-year', "keep the roster for next year's school file")
  .action(action('importRoster'));
program
  .command('list <date>')
  .description("print a day's dismissal list; the date is YYYY-MM-DD")
  .addOption(new Option('--json', 'print JSON').conflicts('csv'))
  .option('--csv', 'print CSV')
  .option('--changes', 'only the children whose day is not as usual')
  .option('--school <id>', 'only this school')
  .addOption(demoOption())
  .action(action('list'));
program
  .command('invite [emails...]')
  .description('email a set-password link to each account that has no password, or to those named')
  .option('--print <file>', 'write letters to a new HTML file instead')
  .addOption(demoOption())
  .action(action('invite'));
program
  .command('reset-password <email>')
  .description('give an account a new random password and end its sessions')
  .addOption(demoOption())
  .action(action('resetPassword'));
program
  .command('backup <file>')
  .description('copy the database to a new file; safe while the server runs')
  .addOption(demoOption())
  .action(action('backup'));
program
  .command('restore <file>')
  .description('check a backup and put it in place; stop the server first')
  .addOption(demoOption())
  .action(action('restore'));

function explain(error) {
  if (error.code === 'EADDRINUSE') return `Port ${error.port} is already in use. Set PORT to another.`;
  if (error.name === 'SqliteError') return `The database could not be used: ${error.message}.`;
  return error instanceof OperatorError || error.syscall ? error.message : error.stack;
}

// Failed output, as on a full log disk, must not stop a server, but a list cut short must not exit with 0.
process.stdout.on('error', (error) => {
  // A reader that leaves, as in `list | head`, is no error.
  if (error.code === 'EPIPE' || process.exitCode) return;
  console.error(`Output could not be written (${error.code}).`);
  process.exitCode = 1;
});
// There is nowhere left to report a failure of stderr itself.
process.stderr.on('error', () => {});

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error).split('\n').map(oneLine).join('\n'));
  process.exitCode = 1;
}
