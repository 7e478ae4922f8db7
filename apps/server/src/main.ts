#!/usr/bin/env node
import { inspect } from 'node:util';

import { backUpTo, checkData, restoreFrom } from './operations/commands';
import { serve } from './operations/serve';
import { readSettings, type Settings } from './platform/settings';
import { StartError } from './platform/start-error';

const USAGE = `Usage: factory-ops COMMAND

  serve          Serve the API and the app (the default)
  backup FILE    Save every record and file in one zip, also while serving
  restore FILE   Load a backup into a new data folder or an empty database
  check          Verify stock levels against the ledger, and that every file exists

Settings come from the environment, such as PORT, HOST, DATA_DIR and DATABASE_URL. See docs/hosting.md.`;

function commandFor([name = 'serve', file, ...extra]: string[]): (settings: Settings) => Promise<void> {
  if (file === undefined) {
    if (name === 'serve') return serve;
    if (name === 'check') return checkData;
  } else if (extra.length === 0 && !file.startsWith('-')) {
    if (name === 'backup') return (settings) => backUpTo(settings, file);
    if (name === 'restore') return (settings) => restoreFrom(settings, file);
  }
  throw new StartError(USAGE);
}

/** The exit waits for the output, which a pipe takes in its own time. */
function finish(status: number, message: string = ''): void {
  process.stdout.write('', () => process.stderr.write(message, () => process.exit(status)));
}

async function run(words: string[]): Promise<void> {
  if (words.some((word) => word === '--help' || word === '-h')) console.log(USAGE);
  else await commandFor(words)(readSettings(process.env));
}

run(process.argv.slice(2)).then(
  () => finish(0),
  (error: unknown) => finish(1, `${error instanceof StartError ? error.message : inspect(error)}\n`),
);
