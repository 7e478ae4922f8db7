// npm runs this when it packs the project, also for an install from a git URL, and after every install inside it.
import { main, ROOT } from './lib/run.mjs';
import { buildApp, buildServer, installPackages } from './lib/set-up.mjs';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isPacking = command === 'pack' || command === 'publish' || project !== ROOT;

if (isPacking) {
  main(async () => {
    await installPackages();
    await buildServer();
    await buildApp();
  });
}
