import { screen } from '@testing-library/react-native';

import { launchApp, phone, tap, tapButtons, typeText } from './phone';
import { PASSWORD } from '../support/apiClient';
import { createTestDevice, launchStores, recordAnswer } from '../support/testDevice';

/** Links the account "hana15" on another phone that has answered q2. Returns the recovery code. */
async function createAccountElsewhere(): Promise<string> {
  const otherPhone = await launchStores(createTestDevice(phone.server.url));
  recordAnswer(otherPhone, 'q2');
  await otherPhone.account.syncTask.run();
  return otherPhone.account.linkAccount({ loginId: 'hana15', password: PASSWORD });
}

test('shows a recovery code after linking', async () => {
  launchApp('/account/link');

  await typeText('Login ID', 'hana15');
  await typeText('New password', PASSWORD);
  await tapButtons('Link account');

  expect(await screen.findByText(/^\w{4}(-\w{4}){3}$/)).toBeOnTheScreen();
});

test('says when a login id is taken', async () => {
  await createAccountElsewhere();
  launchApp('/account/link');

  await typeText('Login ID', 'HANA15');
  await typeText('New password', PASSWORD);
  await tapButtons('Link account');

  expect(await screen.findByText('That login ID is already taken.')).toBeOnTheScreen();
});

test("offers to merge this phone's progress on sign-in", async () => {
  await createAccountElsewhere();
  const earlierRun = await launchStores(phone.device);
  recordAnswer(earlierRun, 'q1');
  await earlierRun.writes.flush();
  launchApp('/account/sign-in');

  await typeText('Login ID', ' ｈａｎａ１５');
  await typeText('Password', PASSWORD);
  await tapButtons('Sign in', 'Merge');

  await tap('tab', 'Study');
  expect(await screen.findByRole('button', { name: 'Mathematics, 10%' })).toBeOnTheScreen();
});

test('signs in with a recovery code', async () => {
  const recoveryCode = await createAccountElsewhere();
  launchApp('/account/recover');

  await typeText('Login ID', 'hana15');
  await typeText('Recovery code', recoveryCode.toLowerCase());
  await typeText('New password', 'another password');
  await tapButtons('Set new password', 'I have saved it');

  expect(await screen.findByText('Progress is saved to this account')).toBeOnTheScreen();
});

test('warns about unsent rows before signing out', async () => {
  const earlierRun = await launchStores(phone.device);
  await earlierRun.content.updateTask.run();
  await earlierRun.account.linkAccount({ loginId: 'hana15', password: PASSWORD });
  recordAnswer(earlierRun, 'q1');
  await phone.server.runControl('network/drop-request');
  launchApp('/account');

  await tapButtons('Sign out');

  expect(
    await screen.findByText('1 change has not been sent. Signing out now loses it.'),
  ).toBeOnTheScreen();
});

test('deletes an anonymous account', async () => {
  launchApp('/account');

  await tapButtons('Delete account', 'Delete');

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
});
