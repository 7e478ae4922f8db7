import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { findOnPath, installFromDebian, isRoot } from './run.mjs';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function findPrograms() {
  const debian = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort().reverse() : [];
  const initdb =
    debian.map((version) => path.join(DEBIAN_FOLDER, version, 'bin/initdb')).find(existsSync) ??
    findOnPath('initdb');
  return initdb && path.dirname(initdb);
}

/** A throw-away PostgreSQL cluster on loopback. */
export async function startPostgres() {
  if (!findPrograms() && isRoot) await installFromDebian('postgresql');
  const programs = findPrograms();
  if (!programs) throw new Error('PostgreSQL 15 or later is needed: install it, and put initdb on the PATH.');

  const folder = mkdtempSync(path.join(tmpdir(), 'factory-ops-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = isRoot ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (isRoot) chownSync(folder, user.uid, user.gid);
  const command = (program, ...args) => [
    path.join(programs, program),
    ['-D', path.join(folder, 'data'), ...args],
    { ...user, cwd: folder },
  ];

  const port = await freePort();
  const control = (...args) =>
    command(
      'pg_ctl',
      '-l',
      path.join(folder, 'log'),
      '-o',
      `-p ${port} -h 127.0.0.1 -k ${folder}`,
      '-w',
      ...args,
    );
  const call = promisify(execFile);
  await call(
    ...command('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync'),
  );
  await call(...control('start'));
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    programs,
    /** Stops it as a crash would, with no checkpoint, and starts it again. */
    crash: () => call(...control('-m', 'immediate', 'restart')),
    stop() {
      execFileSync(...control('-m', 'immediate', 'stop'));
      rmSync(folder, { recursive: true });
    },
  };
}
