import { expect, test, vi } from 'vitest';

import { createTopic } from '@/domain/__tests__/factories';
import type { Stores } from '@/store/createStores';

import { startSystem } from './phones';
import { createNumberedQuestion } from '../support/fixtureBank';
import { launchStores } from '../support/testDevice';

const TOPIC_ID = 'mathematics-factorization';

async function startDownloadedPhone() {
  const { server, createDevice } = await startSystem();
  const device = createDevice();
  const phone = await launchStores(device);
  await phone.content.updateTask.run();
  return { server, device, phone };
}

async function readStems({ content }: Stores): Promise<string[]> {
  const { catalog, release } = content.state.getState().content ?? {};
  const questions = await release?.readRows(
    'questions',
    catalog?.locate(TOPIC_ID)?.topic?.questionIds ?? [],
  );
  return questions?.map(({ stem }) => stem) ?? [];
}

test.each([{ correctIndex: 4 }, { stem: ' ' }])(
  'skips and logs a question with %j',
  async (overrides) => {
    const { server, device, phone } = await startDownloadedPhone();
    server.publishEdit({
      questions: [createNumberedQuestion(21, overrides), createNumberedQuestion(22)],
    });

    await phone.content.updateTask.run();

    expect((await readStems(phone)).slice(19)).toEqual(['Stem 20', 'Stem 22']);
    expect(device.state.warnings).toEqual([expect.stringContaining('id=q21')]);
  },
);

test('takes a question out of the topic that it moved from', async () => {
  const { server, phone } = await startDownloadedPhone();
  server.publishEdit({ questions: [createNumberedQuestion(1, { topicId: 'elections' })] });

  await phone.content.updateTask.run();

  expect(await readStems(phone)).not.toContain('Stem 1');
});

test('hides the questions of an inactive topic', async () => {
  const { server, phone } = await startDownloadedPhone();
  server.publishEdit({
    topics: [createTopic({ id: TOPIC_ID, subjectId: 'mathematics', isActive: false })],
  });

  await phone.content.updateTask.run();

  expect(await readStems(phone)).toEqual([]);
});

test('regression 14: a failure at any write leaves the whole old or the whole new content', async () => {
  const { server, device, phone } = await startDownloadedPhone();
  const oldStems = await readStems(phone);
  server.publishEdit({
    questions: [createNumberedQuestion(1, { stem: 'New' })],
    removedIds: ['q2', 'word-apple'],
  });
  const { keyValueStorage } = device.services;
  const { setItem } = keyValueStorage;

  let outcome = '';
  for (let failingWrite = 1; outcome !== 'succeeded'; failingWrite += 1) {
    let writeCount = 0;
    keyValueStorage.setItem = (key, value) =>
      (writeCount += 1) === failingWrite
        ? Promise.reject(new Error('disk full'))
        : setItem(key, value);
    outcome = await (await launchStores(device)).content.updateTask.run();

    expect(await readStems(await launchStores(device))).toEqual(
      outcome === 'succeeded' ? ['New', ...oldStems.slice(2)] : oldStems,
    );
  }
});

test("removes an earlier release's values at the next check", async () => {
  const { server, device, phone } = await startDownloadedPhone();
  const keyCount = device.values.size;
  server.publishEdit({ questions: [createNumberedQuestion(1, { stem: 'New' })] });

  await phone.content.updateTask.run();
  await phone.content.updateTask.run();

  expect(device.values.size).toBe(keyCount);
});

test('reads no question text at start-up', async () => {
  const { device } = await startDownloadedPhone();
  const getItem = vi.spyOn(device.services.keyValueStorage, 'getItem');

  await launchStores(device);

  expect(getItem.mock.calls.map(([key]) => device.values.get(key)).join()).not.toContain('Stem');
});

test('downloads the missing images after an interruption', async () => {
  const { server, device, phone } = await startDownloadedPhone();
  server.controls.networkMode = 'drop-request';
  await phone.content.imageTask.run();

  server.controls.networkMode = 'normal';
  await (await launchStores(device)).content.imageTask.run();

  expect([...device.imageNames]).toEqual(['ballot.png']);
});

test('keeps the stored release when a read fails after the switch', async () => {
  const { server, device, phone } = await startDownloadedPhone();
  server.publishEdit({ removedIds: ['q1'] });
  const { keyValueStorage } = device.services;
  const { getItem } = keyValueStorage;
  keyValueStorage.getItem = (key) =>
    key.includes('/subjects/') ? Promise.reject(new Error('read failed')) : getItem(key);
  await phone.content.updateTask.run();
  keyValueStorage.getItem = getItem;

  server.controls.networkMode = 'drop-request';
  await phone.content.updateTask.run();

  expect(await readStems(await launchStores(device))).toHaveLength(19);
});

test('downloads the other images when one is missing on the server', async () => {
  const { device, phone } = await startDownloadedPhone();

  await phone.content.images.downloadAll(['absent-1.png', 'absent-2.png', 'ballot.png']);

  expect([...device.imageNames]).toEqual(['ballot.png']);
});
