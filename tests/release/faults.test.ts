import { setTimeout } from 'node:timers/promises';

import type { BatchReceipt, TokenGrant } from '@konin-biyori/api-contract';
import { connectClient } from '@konin-biyori/backend';
import { limitAsync, range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { startPrivateCluster } from './privateCluster';
import { createAttempt, createRequester, registerUser } from '../support/apiClient';
import { startApiProcess } from '../support/apiProcess';

const LEARNER_COUNT = 1000;
const BATCHES_PER_LEARNER = 4;
const MAX_TRY_COUNT = 100;
const RETRY_DELAY_MS = 200;

const cluster = await startPrivateCluster();
afterAll(() => cluster.remove());

async function startApi(environment = {}) {
  const api = await startApiProcess({
    DATABASE_URL: cluster.url,
    ADDRESS_SIGN_INS_PER_MINUTE: '60000',
    ...environment,
  });
  onTestFinished(async () => void (await api.stop()));
  return api;
}

test('loses and doubles no acknowledged Attempt while a process dies and PostgreSQL crashes', async () => {
  const apis = await Promise.all([startApi(), startApi()]);
  const acknowledgedIds: string[] = [];
  const failureStatuses = new Set<number>();

  /** Alternates between the processes, as a load balancer would. Status 0 is a lost connection. */
  const sendUntilAccepted = limitAsync(
    async (firstIndex: number, route: string, token?: string, payload?: object) => {
      for (const index of range(firstIndex, firstIndex + MAX_TRY_COUNT)) {
        const response = await createRequester(apis[index % 2]?.url ?? '', token)(
          route,
          payload,
        ).catch(() => null);
        if (response?.status === 200) return response.body;
        failureStatuses.add(response?.status ?? 0);
        await setTimeout(RETRY_DELAY_MS);
      }
      throw new Error(`${route} failed ${MAX_TRY_COUNT} times`);
    },
    400,
  );

  async function simulateLearner(index: number): Promise<void> {
    const { token } = (await sendUntilAccepted(index, 'POST /auth/anonymous')) as TokenGrant;
    for (const batch of range(BATCHES_PER_LEARNER)) {
      const attempts = range(5).map(() => createAttempt());
      const receipt = (await sendUntilAccepted(index + batch, 'POST /attempts', token, {
        attempts,
      })) as BatchReceipt;
      acknowledgedIds.push(...receipt.acceptedIds);
    }
  }

  const learners = Promise.all(range(LEARNER_COUNT).map(simulateLearner));
  await vi.waitUntil(() => acknowledgedIds.length > 3000, { timeout: 60_000, interval: 5 });
  await apis[0].stop('SIGKILL');
  await vi.waitUntil(() => acknowledgedIds.length > 8000, { timeout: 60_000, interval: 5 });
  await cluster.crashAndRestart();
  await learners;

  const client = await connectClient(cluster.url);
  const { rows } = await client
    .query<{ id: string }>('SELECT id FROM attempts')
    .finally(() => client.end());
  expect(failureStatuses).toEqual(new Set([0, 503]));
  expect(acknowledgedIds).toHaveLength(20_000);
  expect(rows.map(({ id }) => id).sort()).toEqual(acknowledgedIds.sort());
});

test.each([
  ['oversized', JSON.stringify({ attempts: 'x'.repeat(300_000) }), 413],
  ['deeply nested', `{"attempts":${'['.repeat(100_000)}`, 400],
  ['overlong', JSON.stringify({ attempts: Array(100_000).fill(0) }), 400],
  ['prototype-polluting', '{"__proto__":{"attempts":[]}}', 400],
])('refuses 200 %s bodies at once within a 96 MB heap', async (_, payload, expected) => {
  const api = await startApi({ NODE_OPTIONS: '--max-old-space-size=96' });
  const user = await registerUser(api.url);

  const responses = await Promise.all(range(200).map(() => user.send('POST /attempts', payload)));

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([expected]));
});
