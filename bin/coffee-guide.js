#!/usr/bin/env node
import { program } from 'commander';
import { readConfig } from '../server/src/config.js';
import { VERSION } from '../server/src/version.js';

const SETTINGS_HELP = `
Settings come from the environment; docs/server.md lists them all.
  PORT, HOST        where to listen (3000, 127.0.0.1)
  DATA_DIR          the SQLite file and the photos (./data)
  DATABASE_URL      use PostgreSQL in place of SQLite
  SMTP_URL          the mail server for sign-in codes (unset: they are printed)
  MODERATOR_EMAILS  comma-separated`;

// Each command loads only its own code, so that it starts quickly.
const run =
  (file, name) =>
  async (...args) => {
    const command = (await import(`../server/src/commands/${file}.js`))[name];
    await command(readConfig(), ...args.slice(0, -2));
  };

program
  .name('coffee-guide')
  .description('Find and review cafés, brew well at home, scan a bag and learn your own taste.')
  .version(VERSION)
  .showHelpAfterError()
  .addHelpText('afterAll', SETTINGS_HELP);

program.command('start').description('serve the app and its API').action(run('serve', 'serve'));

program
  .command('demo')
  .description('serve with a fixed user and sample content, keeping nothing')
  .action(run('serve', 'serveDemo'));

program
  .command('import-shops')
  .description('load cafés from OpenStreetMap data, also while the server runs')
  .argument('<source>', 'a file or URL: .osm.pbf, .osm, Overpass JSON or GeoJSON')
  .action(run('importShops', 'importShops'));

program
  .command('backup')
  .description('copy the database and the photos to a new folder, also while the server runs')
  .argument('<folder>', 'where to write; to restore, start with this folder as DATA_DIR')
  .action(run('backup', 'backup'));

program
  .command('copy-to-postgres')
  .description("copy DATA_DIR's SQLite data into the empty PostgreSQL database at DATABASE_URL")
  .action(run('copyToPostgres', 'copyToPostgres'));

try {
  // With no arguments it serves. A default command would take a misspelt one for its argument.
  await program.parseAsync(process.argv.length > 2 ? process.argv : [...process.argv, 'start']);
} catch (error) {
  console.error(error.message || error);
  // A start that failed half-way may have left connections open.
  process.exit(1);
}
