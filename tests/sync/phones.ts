import { onTestFinished } from 'vitest';

import type { Stores } from '@/store/createStores';

import { createCredentials } from '../support/apiClient';
import { createFixtureBank } from '../support/fixtureBank';
import { createTestDevice, launchStores, type TestDevice } from '../support/testDevice';
import { startMemoryServer } from '../support/testServer';

/** A server and its phones, on one clock that moves a millisecond each time it is read. */
export async function startSystem(environment?: NodeJS.Dict<string>, bank = createFixtureBank()) {
  let now = Date.parse('2027-01-08T08:00+09:00');
  const getTime = () => (now += 1);
  const server = await startMemoryServer(bank, { environment, getNow: () => new Date(getTime()) });
  onTestFinished(server.close);

  return {
    server,
    /** `time` is in Asia/Tokyo, as in `01-08T09:00`. */
    setTime: (time: string) => (now = Date.parse(`2027-${time}+09:00`)),
    advanceTime: (durationMs: number) => (now += durationMs),
    createDevice: () => createTestDevice(server.url, getTime),
    getServerRows: (phone: Stores) => server.getUserRows(phone.journal.sync.userId ?? ''),
  };
}

export async function restartPhone(phone: Stores, device: TestDevice): Promise<Stores> {
  await phone.writes.flush();
  return launchStores(device);
}

export async function syncPhones(...phones: Stores[]): Promise<void> {
  for (const phone of phones) await phone.account.syncTask.run();
}

/** Links the first phone's user, and signs the others in to it with a merge. */
export async function shareAccount(owner: Stores, ...others: Stores[]) {
  const credentials = createCredentials();
  const recoveryCode = await owner.account.linkAccount(credentials);
  for (const { account } of others) {
    await account.completeSignIn(await account.requestSignIn(credentials), true);
  }
  await syncPhones(owner, ...others);
  return { credentials, recoveryCode };
}

export function listAnsweredIds({ journal }: Stores): string[] {
  return [...journal.summary.answers.keys()].sort();
}
