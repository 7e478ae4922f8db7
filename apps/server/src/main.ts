import path from 'node:path';

import { modules } from './modules';
import { createApp } from './platform/http/create-app';
import { readSettings } from './platform/settings';
import { StartError } from './platform/start-error';
import { openServices } from './server';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const services = await openServices(settings);
  const app = await createApp({
    services,
    modules,
    webRoot: path.join(import.meta.dirname, '../../mobile/dist'),
  });
  app.addHook('onClose', () => services.database.close());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  const address = await app.listen({ host: settings.HOST, port: settings.PORT });
  process.stdout.write(`Factory Ops is running at ${address}\n`);
}

serve().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
