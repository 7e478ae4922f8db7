import { main } from './lib/run.mjs';
import { buildApp, buildServer, installPackages } from './lib/set-up.mjs';

main(async () => {
  await installPackages();
  await buildServer();
  await buildApp();
});
