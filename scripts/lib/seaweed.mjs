import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { freePort } from './postgres.mjs';
import { findOnPath, ROOT, run, say } from './run.mjs';

const PREFIX = path.join(ROOT, 'node_modules/.cache/seaweedfs');
const START_SECONDS = 90;

async function findProgram() {
  const program = findOnPath('weed') ?? path.join(PREFIX, 'bin/weed');
  if (existsSync(program)) return program;
  if (!findOnPath('micromamba'))
    throw new Error('SeaweedFS is needed: put weed, or micromamba, on the PATH.');
  say('Installing SeaweedFS from conda-forge');
  await run('micromamba', [
    'create',
    '-q',
    '-y',
    '-p',
    PREFIX,
    '--override-channels',
    '-c',
    'conda-forge',
    'seaweedfs',
  ]);
  return program;
}

/** A throw-away S3 server on loopback. Its URL carries the keys. */
export async function startSeaweed() {
  const program = await findProgram();
  const folder = mkdtempSync(path.join(tmpdir(), 'factory-ops-s3-'));
  const credentials = [{ accessKey: 'test-access', secretKey: 'test-secret' }];
  const config = path.join(folder, 's3.json');
  writeFileSync(config, JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }));
  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 200,
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await freePort();
    flags[`${part}.port.grpc`] = await freePort();
  }
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(program, ['server', ...args], { cwd: folder, stdio: 'ignore' });
  const ended = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await ended;
    rmSync(folder, { recursive: true });
  }

  const host = `127.0.0.1:${flags['s3.port']}`;
  for (let waited = 0; waited < START_SECONDS && child.exitCode === null; waited += 0.25) {
    if (
      await fetch(`http://${host}/healthz`).then(
        ({ ok }) => ok,
        () => false,
      )
    ) {
      return { url: `http://test-access:test-secret@${host}`, stop };
    }
    await sleep(250);
  }
  await stop();
  throw new Error('SeaweedFS did not start.');
}
