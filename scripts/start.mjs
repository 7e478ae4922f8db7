import { main, run, say } from './lib/run.mjs';
import { buildApp, buildServer, installPackages } from './lib/set-up.mjs';

main(async () => {
  await installPackages();
  await buildServer();
  await buildApp();
  say('Opening the database');
  await run(process.execPath, ['apps/server/dist/main.js']);
});
