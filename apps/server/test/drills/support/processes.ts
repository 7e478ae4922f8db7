import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished, vi } from 'vitest';

const MAIN = path.join(import.meta.dirname, '../../../dist/main.js');
export const isFull = process.env.DRILLS === 'full';
export const DRILL_TIMEOUT = isFull ? 1_800_000 : 180_000;

export type Environment = Record<string, string>;

export function report(line: string) {
  process.stdout.write(`Drill: ${line}\n`);
}

export function newFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'factory-ops-drill-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Starts the built command with these settings alone. It is killed when the test ends. */
export function launch(args: string[], environment: Environment, main = MAIN) {
  const child = spawn(process.execPath, [main, ...args], { env: { PORT: '0', ...environment } });
  const run = {
    pid: child.pid!,
    output: '',
    errors: '',
    status: undefined as number | string | undefined,
    ended: once(child, 'close').then(([code, signal]) => (run.status = code ?? signal)),
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), run.ended),
  };
  child.stdout.on('data', (chunk) => (run.output += chunk));
  child.stderr.on('data', (chunk) => (run.errors += chunk));
  onTestFinished(async () => void (await run.stop('SIGKILL')));
  return run;
}

export async function command(args: string[], environment: Environment, main?: string) {
  const run = launch(args, environment, main);
  await run.ended;
  return { status: run.status, output: run.output, errors: run.errors };
}

export const until = <Result>(condition: () => Result) =>
  vi.waitUntil(condition, { timeout: 120_000, interval: 10 });

export async function serve(environment: Environment, main?: string) {
  const run = launch(['serve'], environment, main);
  const url = await until(() => {
    if (run.status !== undefined) throw new Error(`The server ended with ${run.status}: ${run.errors}`);
    return /running at (\S+)/.exec(run.output)?.[1];
  });
  return Object.assign(run, { url });
}

export type Served = Awaited<ReturnType<typeof serve>>;
