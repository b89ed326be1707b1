import { setTimeout } from 'node:timers/promises';

import cors from '@fastify/cors';
import { createApp, ProblemError } from '@konin-biyori/backend';
import type { FastifyInstance } from 'fastify';

import { controlPage } from './controlPage';
import type { DevControls } from './DevControls';
import { FAKE_PRODUCT } from './FakeStore';

const DELAY_MS = 3000;
/** Longer than the app's request timeout. */
const TIMEOUT_DELAY_MS = 12_000;
const PRODUCT_ROUTE_PATTERN = /^\/(auth|content|me|attempts|item-states|mock-results|feedback)\b/;

function injectFaults(app: FastifyInstance, controls: DevControls): void {
  const getMode = (url: string) =>
    PRODUCT_ROUTE_PATTERN.test(url) ? controls.networkMode : 'normal';

  app.addHook('preValidation', async ({ url, socket }, reply) => {
    const mode = getMode(url);
    if (mode === 'delay') await setTimeout(DELAY_MS);
    if (mode === 'timeout') await setTimeout(TIMEOUT_DELAY_MS);
    if (mode === 'fail') throw new ProblemError(503, 'unavailable', 'networkMode is "fail"');
    if (mode === 'refuse') throw new ProblemError(401, 'invalid_token', 'networkMode is "refuse"');
    if (mode === 'drop-request') {
      reply.hijack();
      socket.destroy();
    }
  });
  app.addHook('onSend', async ({ url, method, socket }) => {
    if (getMode(url) === 'drop-response' && method !== 'OPTIONS') socket.destroy();
  });
}

async function fakeStoreRoutes(
  app: FastifyInstance,
  { controls: { store } }: { controls: DevControls },
) {
  app.addHook('onRequest', async () => {
    if (store.mode === 'failed') {
      throw new ProblemError(503, 'unavailable', 'the store mode is "failed"');
    }
  });
  app.post('/product', () =>
    store.mode === 'none' ? { status: 'none' } : { status: 'active', product: FAKE_PRODUCT },
  );
  app.post('/purchase', () => store.purchase());
  app.post('/restore', () => store.getEntitlement());
  app.post('/entitlement', () => store.getEntitlement());
}

/** The real API, plus fault injection, the fake store, the movable clock and the control page. */
export async function createDevApp(
  options: Parameters<typeof createApp>[0],
  controls: DevControls,
): Promise<FastifyInstance> {
  const app = await createApp({ getNow: controls.getNow, ...options });
  app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  injectFaults(app, controls);
  app.get('/dev/clock', () => ({ offsetMs: controls.clockOffsetMs }));
  app.register(fakeStoreRoutes, { prefix: '/dev/store', controls });
  app.register(controlPage, { controls });
  return app;
}
