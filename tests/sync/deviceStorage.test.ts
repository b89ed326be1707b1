import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { listAnsweredIds, restartPhone } from './phones';
import { createTestDevice, launchStores, recordAnswer } from '../support/testDevice';

async function startOfflinePhone(answerCount: number) {
  const device = createTestDevice('');
  const phone = await launchStores(device);
  for (const index of range(answerCount)) recordAnswer(phone, `q${index}`);
  await phone.writes.flush();
  return { device, phone, storage: device.services.keyValueStorage };
}

test('reports a failed write', async () => {
  const { phone, storage } = await startOfflinePhone(0);
  vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  recordAnswer(phone, 'q1');
  await phone.writes.flush();

  expect(phone.writes.state.getState().hasFailed).toBe(true);
});

test('stores an answer whose write failed once storage works again', async () => {
  const { device, phone, storage } = await startOfflinePhone(0);
  const setItem = vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  recordAnswer(phone, 'q1');
  await phone.writes.flush();

  setItem.mockRestore();

  expect(listAnsweredIds(await restartPhone(phone, device))).toEqual(['q1']);
});

test.each([0, 1, 2])(
  'keeps the earlier answers after a crash %i write(s) into a chunk and snapshot',
  async (writeCount) => {
    const { device, phone, storage } = await startOfflinePhone(299);
    const { setItem } = storage;
    let remainingCount = writeCount;
    storage.setItem = (key, value) =>
      (remainingCount -= 1) < 0 ? Promise.reject(new Error('crashed')) : setItem(key, value);

    recordAnswer(phone, 'last');
    phone.journal.compact();

    expect(listAnsweredIds(await restartPhone(phone, device))).toHaveLength(299);
  },
);

test('restores the same summary from a snapshot and the records after it', async () => {
  const { device, phone } = await startOfflinePhone(250);
  phone.progress.setBookmark('q1', true);
  phone.journal.compact();
  recordAnswer(phone, 'q1', false);

  expect((await restartPhone(phone, device)).journal.summary).toEqual(phone.journal.summary);
});

test('refuses data of an unknown format version', async () => {
  const { device } = await startOfflinePhone(1);
  device.values.set('progress', '{"formatVersion":2,"data":{}}');

  await expect(launchStores(device)).rejects.toThrow('key=progress');
});
