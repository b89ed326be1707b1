import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { createApi } from '@/api';
import { calculateStreak } from '@/domain/streak';
import { syncUserData } from '@/sync/syncUserData';

import { listAnsweredIds, restartPhone, shareAccount, startSystem, syncPhones } from './phones';
import { launchStores, recordAnswer } from '../support/testDevice';

async function startRegisteredPhone(environment?: NodeJS.Dict<string>) {
  const system = await startSystem(environment);
  const device = system.createDevice();
  const phone = await launchStores(device);
  await syncPhones(phone);
  return { ...system, device, phone, api: createApi(system.server.url) };
}

test('regression 1: a change of time zone leaves the streak and the chart', async () => {
  const { device, phone, setTime } = await startRegisteredPhone();
  for (const time of ['01-08T09:00', '01-09T23:00', '01-10T23:00']) {
    setTime(time);
    recordAnswer(phone, 'q1');
  }

  device.state.timeZone = 'America/Los_Angeles';
  const { journal, calendar } = await restartPhone(phone, device);

  expect(calculateStreak(journal.summary.dailyCounts, calendar.getState().today).currentDays).toBe(
    3,
  );
  expect(journal.summary.dailyCounts).toEqual(phone.journal.summary.dailyCounts);
});

test('regression 7: lost responses double nothing after a restart', async () => {
  const { api, device, phone, server, getServerRows } = await startRegisteredPhone();
  server.controls.networkMode = 'drop-request';
  for (const number of range(5)) recordAnswer(phone, `q${number}`);
  phone.queueFeedback({ category: 'bug', message: 'text' });
  await syncPhones(phone);
  server.controls.networkMode = 'normal';
  const loseResponse = () => Promise.reject(new Error('response lost'));
  const lossyApi: typeof api = {
    ...api,
    postAttempts: (...request) => api.postAttempts(...request).then(loseResponse),
    postFeedback: (...request) => api.postFeedback(...request).then(loseResponse),
  };
  await expect(syncUserData({ ...phone, api: lossyApi }, vi.fn())).rejects.toThrow('response lost');

  const restarted = await restartPhone(phone, device);
  await syncPhones(restarted);

  expect([getServerRows(phone).attempts.size, getServerRows(phone).feedback.size]).toEqual([5, 1]);
  expect(restarted.journal.sync.queuedCount).toBe(0);
  expect(Object.values(restarted.outbox.state.getState())).toMatchObject([{ state: 'sent' }]);
});

test('regression 8: changes made during a sync go out next', async () => {
  const { api, phone, getServerRows } = await startRegisteredPhone();
  phone.progress.setBookmark('q1', true);
  const putItemStates: typeof api.putItemStates = (...request) => {
    phone.progress.setBookmark('q1', false);
    recordAnswer(phone, 'q2');
    return api.putItemStates(...request);
  };

  await syncUserData({ ...phone, api: { ...api, putItemStates } }, vi.fn());
  await syncPhones(phone);

  expect(phone.journal.summary.bookmarks.get('q1')?.bookmarked).toBe(false);
  expect(getServerRows(phone).itemStates.get('q1')?.row.bookmarked).toBe(false);
  expect(getServerRows(phone).attempts.size).toBe(1);
});

test("regression 9: a reset keeps another phone's later answer, also when replayed", async () => {
  const { phone: phoneA, createDevice, setTime, getServerRows } = await startRegisteredPhone();
  const phoneB = await launchStores(createDevice());
  await shareAccount(phoneA, phoneB);
  setTime('01-08T09:00');
  recordAnswer(phoneB, 'q1');
  setTime('01-08T10:00');
  phoneA.account.resetProgress();
  setTime('01-08T11:00');
  recordAnswer(phoneB, 'q2');

  await syncPhones(phoneB, phoneA);
  phoneA.journal.updateSync({ isResetPending: true });
  await syncPhones(phoneA, phoneB);

  expect([phoneA, phoneB].map(listAnsweredIds)).toEqual([['q2'], ['q2']]);
  expect([...getServerRows(phoneA).attempts.values()]).toMatchObject([{ row: { itemId: 'q2' } }]);
});

test.each(['refuse', 'fail', 'drop-request'] as const)(
  'regression 10: Attempts stay queued under "%s" and arrive later',
  async (mode) => {
    const { phone, server, getServerRows } = await startRegisteredPhone();
    for (const number of range(5)) recordAnswer(phone, `q${number}`);
    server.controls.networkMode = mode;
    await syncPhones(phone);
    expect(phone.journal.sync.queuedCount).toBe(5);

    server.controls.networkMode = 'normal';
    await syncPhones(phone);

    expect(getServerRows(phone).attempts.size).toBe(5);
  },
);

test('keeps the queue after a 429', async () => {
  const { phone } = await startRegisteredPhone({ USER_REQUESTS_PER_MINUTE: '1' });
  recordAnswer(phone, 'q1');

  await syncPhones(phone);

  expect(phone.journal.sync.queuedCount).toBe(1);
});

test('keeps a row that the response does not name', async () => {
  const { api, phone } = await startRegisteredPhone();
  recordAnswer(phone, 'q1');
  const postAttempts = () => Promise.resolve({ acceptedIds: [], rejectedRows: [] });

  await expect(syncUserData({ ...phone, api: { ...api, postAttempts } }, vi.fn())).rejects.toThrow(
    'does not name',
  );

  expect(phone.journal.sync.queuedCount).toBe(1);
});

test('discards a pull that was in flight during a reset', async () => {
  const { api, phone } = await startRegisteredPhone();
  recordAnswer(phone, 'q1');
  const getProgressPage = vi
    .fn(api.getProgressPage)
    .mockImplementationOnce((...request) =>
      api.getProgressPage(...request).finally(() => phone.account.resetProgress()),
    );

  await syncUserData({ ...phone, api: { ...api, getProgressPage } }, vi.fn());

  expect(listAnsweredIds(phone)).toEqual([]);
});

test("takes the server's time for an answer made with the clock set ahead", async () => {
  const { device, phone, advanceTime } = await startRegisteredPhone();
  device.state.clockSkewMs = 86_400_000;
  recordAnswer(phone, 'q1', false);
  await syncPhones(phone);

  advanceTime(60_000);
  recordAnswer(phone, 'q1', true);
  await syncPhones(phone);

  expect((await restartPhone(phone, device)).journal.summary.answers.get('q1')).toMatchObject({
    lastCorrect: true,
    correctCount: 1,
    wrongCount: 1,
  });
});

test('brings a mock score to a second phone', async () => {
  const { phone, createDevice } = await startRegisteredPhone();
  const newPhone = await launchStores(createDevice());
  phone.progress.recordMockResult({
    id: phone.services.createUuid(),
    subjectId: 'mathematics',
    score: 55,
    isHalfLength: false,
    localDate: '2027-01-08',
  });

  await shareAccount(phone, newPhone);

  expect([...newPhone.journal.summary.mockResults.values()]).toMatchObject([{ score: 55 }]);
});

test('brings a history of several pages to a second phone', async () => {
  const { phone, createDevice, advanceTime } = await startRegisteredPhone();
  const newPhone = await launchStores(createDevice());
  for (const index of range(1500)) recordAnswer(phone, `q${index % 70}`, index % 3 > 0);
  advanceTime(60_000);

  await shareAccount(phone, newPhone);

  expect(newPhone.journal.summary).toEqual(phone.journal.summary);
});
