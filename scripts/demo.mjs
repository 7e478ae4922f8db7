import { main, run } from './lib/run.mjs';
import { buildApp, buildServer, installPackages } from './lib/set-up.mjs';

// A real database, file store or carrier that the environment names is no place for the sample factory.
const OWN_DATA = {
  DATA_DIR: 'data-demo',
  DATABASE_URL: '',
  S3_URL: '',
  SMTP_URL: '',
  SMS_URL: '',
  SECRET_KEY: '',
};

main(async () => {
  await installPackages();
  await buildServer();
  await buildApp();
  await run(process.execPath, ['--import', 'tsx', 'apps/server/src/demo/main.ts']);
  await run(process.execPath, ['apps/server/dist/main.js'], { env: OWN_DATA });
});
