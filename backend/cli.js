#!/usr/bin/env node
import { program } from 'commander';
import { describeSettings, SetupError } from './config.js';
import { Refusal } from './refusal.js';

/** Loads a command only when it runs, so that `serve` carries nothing of the demo. */
const run =
  (name) =>
  async (...args) =>
    (await import(`./commands/${name}.js`))[name](...args);

program
  .name('neighbourhood-books')
  .description('Families within 2 km lend each other children’s books.')
  .addHelpText('afterAll', `\nSettings, read from the environment:\n${describeSettings()}`);

program
  .command('serve')
  .description('migrate the database, then serve the API, the portal and the web app')
  .action(run('serve'));

program
  .command('demo')
  .description('serve a made-up neighbourhood from a throwaway folder, and print its keys')
  .option('--lan', 'let the phone app reach it from this network')
  .action(run('demo'));

program
  .command('add-family')
  .description('register a parent whom you have verified in person, and print their key last')
  .requiredOption('--email <address>', 'the parent’s e-mail address')
  .requiredOption('--name <name>', 'the family name that neighbours see')
  .action(run('addFamily'));

program
  .command('backup')
  .description('write a consistent copy of the SQLite database, even while the server runs')
  .argument('<file>', 'a new file, which will not hold the server secret')
  .action(run('backup'));

program
  .command('restore')
  .description('put a backup into a DATA_DIR that has no database')
  .argument('<file>', 'a file that backup wrote')
  .option('--secret <file>', 'your copy of server-secret, unless SERVER_SECRET is set')
  .action(run('restore'));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
  program.error(error.message);
}
