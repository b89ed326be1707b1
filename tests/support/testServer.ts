import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { type ContentSource, parseConfig, type Repositories } from '@konin-biyori/backend';

import { createDevApp } from '../../dev/api/createDevApp';
import { DevControls } from '../../dev/api/DevControls';
import type { ContentEdit } from '../../dev/api/memoryContent';
import { createMemoryRepositories } from '../../dev/api/memoryRepositories';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

type ServerOptions = {
  environment?: NodeJS.Dict<string>;
  getNow?: () => Date;
  logStream?: { write: (line: string) => void };
  /** Also serves the app's browser export. */
  servesPreview?: boolean;
  publishEdit?: (edit: ContentEdit) => void;
};

/** Starts the dev API on a free loopback port. */
export async function startServer(
  repositories: Repositories,
  { environment, servesPreview, publishEdit, ...appOptions }: ServerOptions = {},
) {
  const controls = new DevControls(() => undefined);
  const config = parseConfig({ LOG_LEVEL: 'silent', ...environment });
  const app = await createDevApp({ repositories, config, ...appOptions }, controls);
  app.post<{ Body: ContentEdit }>('/test/publish', async ({ body }) => publishEdit?.(body));
  if (servesPreview) {
    app.register(fastifyStatic, { root: PREVIEW_DIRECTORY, maxAge: '1h', immutable: true });
    app.addHook('onRequest', async ({ headers, url }, reply) => {
      if (headers.accept?.includes('text/html') && url !== '/dev') {
        await reply.sendFile('index.html');
      }
    });
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function close(): Promise<void> {
    app.server.closeAllConnections();
    await app.close();
  }
  return { url, controls, close };
}

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;

export async function startMemoryServer(source: ContentSource, options?: ServerOptions) {
  const memory = createMemoryRepositories(source);
  return {
    ...memory,
    ...(await startServer(memory.repositories, { publishEdit: memory.publishEdit, ...options })),
  };
}
