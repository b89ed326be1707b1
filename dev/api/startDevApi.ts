import { parseConfig, parseDatabaseUrl } from '@konin-biyori/backend';

import { createDevApp } from './createDevApp';
import { openMemoryBackend, openPostgresBackend } from './devBackends';
import { DevControls } from './DevControls';

/** Starts the dev API with the full bank, and returns its port. */
export async function startDevApi(): Promise<number> {
  const config = parseConfig({ LOG_LEVEL: 'warn', ...process.env });
  const { description, repositories, publishQuestion } = process.env.DATABASE_URL
    ? await openPostgresBackend(parseDatabaseUrl(process.env))
    : openMemoryBackend();
  const app = await createDevApp({ repositories, config }, new DevControls(publishQuestion));
  await app.listen({ host: config.host, port: config.port });
  console.log(`API: http://localhost:${config.port}, on ${description}`);
  console.log(`Controls: http://localhost:${config.port}/dev`);
  return config.port;
}
