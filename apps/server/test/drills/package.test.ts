import { execFile } from 'node:child_process';
import { existsSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, test, vi } from 'vitest';

import { ROOT } from '../../../../scripts/lib/run.mjs';
import { runCoreJob } from '../support/core-job';
import { openFactory } from './support/client';
import { command, DRILL_TIMEOUT, isFull, newFolder, report, serve } from './support/processes';

vi.setConfig({ testTimeout: DRILL_TIMEOUT * 2 });
const manifestOf = (folder) => JSON.parse(readFileSync(path.join(ROOT, folder, 'package.json'), 'utf8'));
// Vitest's own NODE_ENV would change how the app is built.
const env = { ...process.env, NODE_ENV: undefined };
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, env, maxBuffer: 1e8 });

async function installAndWork(source: string) {
  const folder = newFolder();
  writeFileSync(path.join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--prefer-offline', '--no-audit', source);
  for (const tool of ['expo', 'react-native', 'esbuild', 'typescript']) {
    expect([tool, existsSync(path.join(folder, 'node_modules', tool))]).toEqual([tool, false]);
  }
  const main = realpathSync(path.join(folder, 'node_modules/.bin/factory-ops'));
  const settings = { DATA_DIR: newFolder() };
  const factory = await openFactory(await serve(settings, main));
  await runCoreJob(factory, factory.siteId);
  const [, script] = /<script src="([^"]+)"/.exec(String(await factory.get('/app/')))!;
  expect((await factory.get(script)).length).toBeGreaterThan(0);
  expect(await command(['backup', path.join(folder, 'backup.zip')], settings, main)).toMatchObject({
    status: 0,
  });
  expect((await npm(folder, 'exec', '--offline', '--', 'factory-ops', '--help')).stdout).toMatch(/^Usage/);
}

test('the package depends on exactly what the server does', () => {
  const { '@factory-ops/domain': _bundled, ...needed } = manifestOf('apps/server').dependencies;
  expect(manifestOf('.').dependencies).toEqual({ ...manifestOf('packages/domain').dependencies, ...needed });
});

test('the packed file installs outside the checkout, and runs the core job', async () => {
  const folder = newFolder();
  await npm(ROOT, 'pack', '--pack-destination', folder);
  await installAndWork(path.join(folder, `factory-ops-${manifestOf('.').version}.tgz`));
  report('package: installed from the packed file, and ran the core job');
});

test.runIf(isFull)('the last commit installs from a git URL, and runs the core job', async () => {
  await installAndWork(`git+file://${ROOT}`);
  report('package: installed from a git URL, and ran the core job');
});
