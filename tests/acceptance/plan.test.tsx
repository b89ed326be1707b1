import { act, screen, waitFor } from '@testing-library/react-native';

import {
  answerQuestions,
  installApp,
  launchApp,
  phone,
  restartApp,
  tapButtons,
  typeText,
} from './phone';

const LOCKED_TITLE = 'Part of the foundation plan';
const MORE_THAN_A_PERIOD_MS = 31 * 86_400_000;

async function buyPlan(): Promise<void> {
  launchApp();
  await tapButtons('Foundation English, Locked', 'Buy');
  await screen.findByText('Textbook');
}

test('acceptance 7: a purchase opens the locked subject and its textbook', async () => {
  await buyPlan();

  await tapButtons(/^Textbook/, 'Page 1');

  expect(await screen.findByText('Paid body 1')).toBeOnTheScreen();
});

test('acceptance 8: Restore unlocks the plan after a reinstall', async () => {
  await buyPlan();
  installApp();
  // A store may report a purchase to a new installation only once it is restored.
  phone.device.services.billing.getEntitlement = () => Promise.resolve({ status: 'none' });
  await restartApp();

  await tapButtons('Foundation English, Locked', 'Restore');

  expect(await screen.findByText('Textbook')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Buy', 'Awaiting approval'],
  ['active', 'Restore', 'No purchases found'],
  ['failed', 'Buy', 'The store could not complete that. Please try again.'],
])('with the store on "%s", %s shows "%s"', async (mode, buttonName, expected) => {
  launchApp('/paywall');
  await screen.findByText('¥480 / month');
  await phone.server.runControl(`billing/${mode}`);

  await tapButtons(buttonName);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each(['none', 'failed'])(
  'says that the store is not available when it is on "%s"',
  async (mode) => {
    await phone.server.runControl(`billing/${mode}`);

    launchApp('/paywall');

    expect(await screen.findByText('Store not available')).toBeOnTheScreen();
  },
);

test('shows a busy state while the product loads', async () => {
  phone.device.services.billing.getProduct = () => new Promise(jest.fn());

  launchApp('/paywall');

  expect(await screen.findByRole('button', { name: 'Loading' })).toBeBusy();
});

test('disables Buy during a purchase', async () => {
  const { billing } = phone.device.services;
  const { purchase } = billing;
  let finishPurchase: (() => void) | undefined;
  billing.purchase = () =>
    new Promise<void>((resolve) => (finishPurchase = resolve)).then(purchase);
  launchApp('/paywall');

  await tapButtons('Buy');

  expect(await screen.findByRole('button', { name: 'Buy', busy: true })).toBeDisabled();
  // A pending mutation holds a timer, which would keep Jest from exiting.
  finishPurchase?.();
  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
});

test('changes nothing after a cancelled purchase', async () => {
  await phone.server.runControl('billing/cancelled');
  const purchase = jest.spyOn(phone.device.services.billing, 'purchase');
  launchApp('/paywall');

  await tapButtons('Buy', 'Close');
  await act(() => purchase.mock.results[0]?.value as Promise<unknown>);

  expect(
    await screen.findByRole('button', { name: 'Foundation English, Locked' }),
  ).toBeOnTheScreen();
});

test('unlocks once a pending purchase is approved', async () => {
  await phone.server.runControl('billing/pending');
  launchApp();
  await tapButtons('Foundation English, Locked', 'Buy');
  await screen.findByText('Awaiting approval');

  await phone.server.runControl('plan/approve');
  act(phone.device.signalReconnect);

  expect(await screen.findByText('Textbook')).toBeOnTheScreen();
});

test('keeps the plan while the store cannot be reached', async () => {
  await buyPlan();
  await phone.server.runControl('billing/failed');

  await restartApp('/page/page-1');

  expect(await screen.findByText('Paid body 1')).toBeOnTheScreen();
});

test('locks an open quiz when the plan expires', async () => {
  await buyPlan();
  await tapButtons(/^Nouns/, 'Start');
  await screen.findByText('Paid stem');

  phone.now += MORE_THAN_A_PERIOD_MS;

  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('hides wrong answers from Review during a lapse, and keeps them', async () => {
  await buyPlan();
  await tapButtons(/^Nouns/, 'Start');
  await answerQuestions('Distractor A');

  await phone.server.runControl('plan/lapse');
  await restartApp('/review');
  expect(await screen.findByText('No wrong answers')).toBeOnTheScreen();

  await phone.server.runControl('plan/approve');
  act(phone.device.signalReconnect);
  expect(await screen.findByRole('button', { name: 'Paid stem' })).toBeOnTheScreen();
});

test.each([
  '/subject/foundation-english',
  '/subject/foundation-english/textbook',
  '/topic/nouns',
  '/question/plural',
  '/page/page-1',
])('locks the deep link %s', async (url) => {
  launchApp(url);

  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('finds no locked text by search', async () => {
  launchApp('/search');

  await typeText('Search', 'paid');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('returns to the last page read', async () => {
  await buyPlan();
  await tapButtons(/^Textbook/, 'Page 1', 'Next');

  await restartApp('/subject/foundation-english/textbook');
  await tapButtons('Resume');

  expect(await screen.findByText('Paid body 2')).toBeOnTheScreen();
});
