// Runs the server's tests on real services, and the drills in short. `--full` runs only the drills, at full
// size. Other arguments go to Vitest, so a file name narrows the run.
import { availableParallelism } from 'node:os';

import { startPostgres } from './lib/postgres.mjs';
import { main, run } from './lib/run.mjs';
import { startSeaweed } from './lib/seaweed.mjs';
import { buildServer, installPackages } from './lib/set-up.mjs';

const DRILLS = 'apps/server/test/drills';

main(async () => {
  const isFull = process.argv.includes('--full');
  const chosen = process.argv.slice(2).filter((word) => word !== '--full');
  const withDrills = isFull || chosen.length === 0 || chosen.some((word) => word.includes('drills'));
  const filters = chosen.length > 0 ? chosen : [isFull ? DRILLS : 'apps/server'];
  // These tests mostly wait for other processes, so Vitest's spare core is put to use.
  const env = {
    AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true', DRILLS: isFull ? 'full' : 'short',
    VITEST_MAX_WORKERS: process.env.VITEST_MAX_WORKERS ?? availableParallelism(),
  };

  await installPackages();
  const postgres = await startPostgres();
  let seaweed;
  try {
    if (withDrills) {
      await buildServer();
      seaweed = await startSeaweed();
    }
    await run('npx', ['vitest', 'run', ...filters], {
      env: { ...env, TEST_DATABASE_URL: postgres.url, TEST_S3_URL: seaweed?.url },
    });
  } finally {
    postgres.stop();
    await seaweed?.stop();
  }
});
