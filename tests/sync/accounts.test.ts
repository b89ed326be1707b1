import { expect, test, vi } from 'vitest';

import { listAnsweredIds, shareAccount, startSystem, syncPhones } from './phones';
import { createRequester } from '../support/apiClient';
import { launchStores, recordAnswer } from '../support/testDevice';

/** A phone whose wrong answer to q1 at 09:00 is on the server, and a new phone at 10:00. */
async function startTwoPhones() {
  const system = await startSystem();
  const device = system.createDevice();
  const phone = await launchStores(device);
  system.setTime('01-08T09:00');
  recordAnswer(phone, 'q1', false);
  await syncPhones(phone);
  system.setTime('01-08T10:00');

  async function revokeToken(): Promise<void> {
    const { token } = JSON.parse(device.state.token ?? '') as { token: string };
    await createRequester(system.server.url, token)('POST /auth/sign-out');
  }
  return {
    ...system,
    device,
    phone,
    revokeToken,
    newPhone: await launchStores(system.createDevice()),
  };
}

test("regression 11: a merge keeps both phones' Attempts", async () => {
  const { phone, newPhone, getServerRows } = await startTwoPhones();
  recordAnswer(newPhone, 'q1', true);
  recordAnswer(newPhone, 'q2', false);
  await syncPhones(newPhone);

  await shareAccount(phone, newPhone);

  expect(getServerRows(phone).attempts.size).toBe(3);
  expect(Object.fromEntries(newPhone.journal.summary.answers)).toMatchObject({
    q1: { lastCorrect: true, wrongCount: 1 },
    q2: { lastCorrect: false },
  });
});

test("merges answers that are older than the account's reset", async () => {
  const { phone, newPhone, setTime } = await startTwoPhones();
  recordAnswer(newPhone, 'q2');
  setTime('01-09T10:00');
  phone.account.resetProgress();
  await syncPhones(phone);

  await shareAccount(phone, newPhone);
  await syncPhones(phone);

  expect(await phone.journal.readRecords(0)).toMatchObject([
    { itemId: 'q2', localDate: '2027-01-08' },
  ]);
});

test("drops this phone's progress when the merge is declined", async () => {
  const { phone, newPhone } = await startTwoPhones();
  const { credentials } = await shareAccount(phone);
  recordAnswer(newPhone, 'q2');

  await newPhone.account.completeSignIn(await newPhone.account.requestSignIn(credentials), false);
  await syncPhones(newPhone);

  expect(listAnsweredIds(newPhone)).toEqual(['q1']);
});

test('never sends a pending reset for another user', async () => {
  const { phone, newPhone, getServerRows } = await startTwoPhones();
  await syncPhones(newPhone);
  newPhone.account.resetProgress();

  await shareAccount(phone, newPhone);

  expect(getServerRows(phone).attempts.size).toBe(1);
});

test('regression 10: an anonymous user with an invalid token resends everything', async () => {
  const { phone, revokeToken, getServerRows } = await startTwoPhones();
  const { userId } = phone.journal.sync;
  await revokeToken();
  recordAnswer(phone, 'q2');

  await syncPhones(phone);

  expect(phone.journal.sync.userId).not.toBe(userId);
  expect(getServerRows(phone).attempts.size).toBe(2);
});

test('asks a linked user with an invalid token to sign in', async () => {
  const { phone, revokeToken } = await startTwoPhones();
  await shareAccount(phone);
  await revokeToken();

  expect(await phone.account.syncTask.run()).toBe('signInRequired');
});

test('lets a signed-out linked user go on anonymously with their data', async () => {
  const { phone, revokeToken, getServerRows } = await startTwoPhones();
  await shareAccount(phone);
  await revokeToken();

  await phone.account.continueAnonymously();
  await syncPhones(phone);

  expect(phone.journal.sync.loginId).toBeNull();
  expect(getServerRows(phone).attempts.size).toBe(1);
});

test('regression 15: a failed token read creates no user', async () => {
  const { device, phone, server } = await startTwoPhones();
  const userId = phone.journal.sync.userId ?? '';
  vi.spyOn(device.services.tokenStorage, 'readToken').mockRejectedValueOnce(
    new Error('the keychain is locked'),
  );
  recordAnswer(phone, 'q2');

  const outcomes = [await phone.account.syncTask.run(), await phone.account.syncTask.run()];

  expect(outcomes).toEqual(['failed', 'succeeded']);
  expect(server.getUserRows(userId).attempts.size).toBe(2);
});

test('pulls the progress when the token outlives a reinstall', async () => {
  const { device, phone } = await startTwoPhones();
  await phone.writes.flush();
  device.values.clear();

  const reinstalled = await launchStores(device);
  await syncPhones(reinstalled);

  expect(listAnsweredIds(reinstalled)).toEqual(['q1']);
});

test('removes the progress from the phone only, on sign-out', async () => {
  const { phone, getServerRows } = await startTwoPhones();
  await shareAccount(phone);
  const accountRows = getServerRows(phone);

  await phone.account.signOut();
  await syncPhones(phone);

  expect(listAnsweredIds(phone)).toEqual([]);
  expect(accountRows.attempts.size).toBe(1);
});

test('deletes nothing when the account cannot be deleted on the server', async () => {
  const { phone, server } = await startTwoPhones();
  server.controls.networkMode = 'drop-request';

  await expect(phone.account.deleteAccount()).rejects.toThrow('DELETE /me failed');

  expect(listAnsweredIds(phone)).toEqual(['q1']);
});

test('does not upload the progress again when the response to a deletion is lost', async () => {
  const { phone, server } = await startTwoPhones();
  server.controls.networkMode = 'drop-response';
  await expect(phone.account.deleteAccount()).rejects.toThrow('DELETE /me failed');

  server.controls.networkMode = 'normal';
  await syncPhones(phone);

  expect(listAnsweredIds(phone)).toEqual([]);
});

test('gives a recovery code on the retry of a recovery whose response was lost', async () => {
  const { phone, newPhone, server } = await startTwoPhones();
  const { credentials, recoveryCode } = await shareAccount(phone);
  const request = { loginId: credentials.loginId, recoveryCode, newPassword: 'a new password' };
  server.controls.networkMode = 'drop-response';
  await expect(newPhone.account.requestRecovery(request)).rejects.toThrow('failed');

  server.controls.networkMode = 'normal';

  expect((await newPhone.account.requestRecovery(request)).recoveryCode).toMatch(
    /^\w{4}(-\w{4}){3}$/,
  );
});

test('does not apply a reset made anonymously to the account that was left', async () => {
  const { phone, server } = await startTwoPhones();
  const { credentials } = await shareAccount(phone);
  server.controls.networkMode = 'fail';
  await phone.account.continueAnonymously();
  phone.account.resetProgress();
  await syncPhones(phone);

  server.controls.networkMode = 'normal';
  await phone.account.completeSignIn(await phone.account.requestSignIn(credentials), true);
  await syncPhones(phone);

  expect(listAnsweredIds(phone)).toEqual(['q1']);
});

test('offers to merge progress that a reinstalled phone has not pulled yet', async () => {
  const { device, phone, newPhone } = await startTwoPhones();
  const { credentials } = await shareAccount(newPhone);
  await phone.writes.flush();
  device.values.clear();
  const { account } = await launchStores(device);

  expect(account.hasProgressToMerge(await account.requestSignIn(credentials))).toBe(true);
});
