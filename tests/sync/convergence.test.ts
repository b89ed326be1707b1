import { mapValues, pick } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { type Api, createApi } from '@/api';
import type { Stores } from '@/store/createStores';
import { syncUserData } from '@/sync/syncUserData';

import { restartPhone, shareAccount, startSystem, syncPhones } from './phones';
import { launchStores, recordAnswer } from '../support/testDevice';

const DAY_MS = 86_400_000;

const phoneIndex = fc.constantFrom(0, 1, 2);
const itemId = fc.constantFrom('q1', 'q2', 'q3');
const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('answer'),
      phoneIndex,
      itemId,
      isCorrect: fc.boolean(),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('bookmark'),
      phoneIndex,
      itemId,
      bookmarked: fc.boolean(),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('reset'), phoneIndex }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('restart'), phoneIndex }) },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      phoneIndex,
      lostCallIndex: fc.nat(7),
      isRequestLost: fc.boolean(),
    }),
  },
);
const skewArbitrary = fc.constantFrom(0, 4000, -4000, 3 * DAY_MS, -3 * DAY_MS);

class LostMessageError extends Error {}

/** Syncs once, losing the request or the response of the call at `lostCallIndex`. */
async function syncWithLoss(
  phone: Stores,
  lostCallIndex: number,
  isRequestLost: boolean,
): Promise<void> {
  let callIndex = -1;
  const api = mapValues(
    createApi(phone.services.apiUrl),
    (send: (...request: never[]) => Promise<unknown>) =>
      async (...request: never[]) => {
        callIndex += 1;
        if (callIndex !== lostCallIndex) return send(...request);
        if (!isRequestLost) await send(...request);
        throw new LostMessageError();
      },
  ) as Api;
  await syncUserData({ ...phone, api }, () => undefined).catch((error) =>
    expect(error).toBeInstanceOf(LostMessageError),
  );
}

/** What one device that saw every step in real order would hold. */
function createModel() {
  return {
    answers: {} as Record<
      string,
      { lastCorrect: boolean; correctCount: number; wrongCount: number }
    >,
    bookmarkedIds: new Set<string>(),
  };
}

function describePhone({ journal: { summary } }: Stores): ReturnType<typeof createModel> {
  return {
    answers: mapValues(Object.fromEntries(summary.answers), (answer) =>
      pick(answer, ['lastCorrect', 'correctCount', 'wrongCount']),
    ),
    bookmarkedIds: new Set(
      [...summary.bookmarks].filter(([, { bookmarked }]) => bookmarked).map(([id]) => id),
    ),
  };
}

test('three phones converge with nothing lost, doubled or revived', async () => {
  const { createDevice, advanceTime } = await startSystem();

  async function createClient(clockSkewMs: number) {
    const device = createDevice();
    device.state.clockSkewMs = clockSkewMs;
    return { device, phone: await launchStores(device) };
  }

  const property = fc.asyncProperty(
    fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async (skews, steps) => {
      const clients = await Promise.all([
        createClient(skews[0]),
        createClient(skews[1]),
        createClient(skews[2]),
      ]);
      await shareAccount(clients[0].phone, clients[1].phone, clients[2].phone);
      let model = createModel();

      for (const step of steps) {
        advanceTime(10_000);
        const client = clients[step.phoneIndex];
        const { phone } = client;
        if (step.type === 'answer') {
          recordAnswer(phone, step.itemId, step.isCorrect);
          const { correctCount = 0, wrongCount = 0 } = model.answers[step.itemId] ?? {};
          model.answers[step.itemId] = {
            lastCorrect: step.isCorrect,
            correctCount: correctCount + Number(step.isCorrect),
            wrongCount: wrongCount + Number(!step.isCorrect),
          };
        } else if (step.type === 'bookmark') {
          phone.progress.setBookmark(step.itemId, step.bookmarked);
          model.bookmarkedIds[step.bookmarked ? 'add' : 'delete'](step.itemId);
        } else if (step.type === 'reset') {
          phone.account.resetProgress();
          model = createModel();
        } else if (step.type === 'restart') {
          client.phone = await restartPhone(phone, client.device);
        } else {
          await syncWithLoss(phone, step.lostCallIndex, step.isRequestLost);
        }
      }

      const phones = clients.map(({ phone }) => phone);
      await syncPhones(...phones, ...phones);
      expect(phones.map(describePhone)).toEqual([model, model, model]);
      expect(phones.map(({ journal }) => journal.sync.queuedCount)).toEqual([0, 0, 0]);
    },
  );

  await fc.assert(property, { seed: 20_270_108, numRuns: 80 });
});
