// Runs the server's tests on real services. Arguments go to Vitest, so a file name narrows the run.
import { startPostgres } from './lib/postgres.mjs';
import { main, run } from './lib/run.mjs';
import { installPackages } from './lib/set-up.mjs';

main(async () => {
  await installPackages();
  const postgres = await startPostgres();
  const chosen = process.argv.length > 2 ? process.argv.slice(2) : ['apps/server'];
  try {
    await run('npx', ['vitest', 'run', ...chosen], { env: { TEST_DATABASE_URL: postgres.url } });
  } finally {
    postgres.stop();
  }
});
