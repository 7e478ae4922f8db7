// npm runs this when it packs the project, also for an install from a git URL, and after every install inside it.
import { main, ROOT } from './lib/run.mjs';
import { buildApp, buildServer, installPackages } from './lib/set-up.mjs';

const isPacking =
  ['pack', 'publish'].includes(process.env.npm_command) || process.env.npm_config_local_prefix !== ROOT;

if (isPacking) {
  main(async () => {
    await installPackages();
    await buildServer();
    await buildApp();
  });
}
