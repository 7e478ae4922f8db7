import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { ROOT } from './run.mjs';

/** Bundles our own code. The server's dependencies stay outside, since some carry binaries. */
export async function bundleServer() {
  const folder = path.join(ROOT, 'apps/server');
  const dependencies = ['apps/server', 'packages/domain'].flatMap((workspace) => Object.keys(JSON.parse(readFileSync(path.join(ROOT, workspace, 'package.json'), 'utf8')).dependencies));
  rmSync(path.join(folder, 'dist'), { recursive: true, force: true });
  await build({
    absWorkingDir: folder,
    entryPoints: ['src/main.ts'],
    outdir: 'dist',
    bundle: true,
    // What the source imports late is loaded late.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: dependencies.filter((name) => !name.startsWith('@factory-ops/')),
  });
}
