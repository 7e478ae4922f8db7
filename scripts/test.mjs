import { main, run, say } from './lib/run.mjs';
import { buildApp, buildServer, installBrowser, installPackages } from './lib/set-up.mjs';

main(async () => {
  await installPackages();
  await installBrowser();
  await buildServer();
  await buildApp();
  say('Rules and server');
  await run('npx', ['vitest', 'run']);
  say('The app on the Android and iOS presets');
  await run('npm', ['test', '-w', 'apps/mobile']);
  say('Journeys in Chromium');
  await run('npx', ['playwright', 'test', '--project', 'journeys']);
});
