import { act, fireEvent, screen } from '@testing-library/react-native';

import { answerQuestions, launchApp, phone, restartApp, tap, tapButtons, typeText } from './phone';
import { createNumberedQuestion } from '../support/fixtureBank';
import { launchStores } from '../support/testDevice';

const TOPIC_URL = '/topic/mathematics-factorization';

test('acceptance 9: answers and feedback made offline are sent on reconnection', async () => {
  launchApp(TOPIC_URL);
  await tapButtons('Start');
  await phone.server.runControl('network/drop-request');

  await answerQuestions('Key', 'Key', 'Key', 'Key', 'Key');
  await restartApp('/settings');
  await tapButtons('Contact');
  await typeText('Message', 'Written on a plane');
  await tapButtons('Send');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  await tapButtons('Back');
  expect(await screen.findByText(/Offline.*6 waiting/)).toBeOnTheScreen();

  await phone.server.runControl('network/normal');
  act(phone.device.signalReconnect);

  expect(await screen.findByText(/Nothing waiting/)).toBeOnTheScreen();
  await tapButtons('Contact');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('acceptance 10: Check for updates adds a published question to its topic', async () => {
  launchApp('/settings');
  await screen.findByText('Content version 1');
  await phone.server.publishEdit({ questions: [createNumberedQuestion(21)] });

  await tapButtons(/^Check for updates/);

  expect(await screen.findByText('Content updated')).toBeOnTheScreen();
  await tap('tab', 'Study');
  await tapButtons(/^Mathematics/);
  expect(await screen.findByRole('button', { name: /^Factorization.*0 \/ 21/ })).toBeOnTheScreen();
});

test.each([
  ['normal', 'Your content is up to date'],
  ['drop-request', 'You are offline. Your current content still works'],
  ['fail', 'The update failed. Please try again later'],
])('with the network on "%s", Check for updates says "%s"', async (mode, expected) => {
  launchApp('/settings');
  await screen.findByText('Content version 1');
  await phone.server.runControl(`network/${mode}`);

  await tapButtons(/^Check for updates/);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('acceptance 11: Reset returns the percentages to 0% and empties Review', async () => {
  launchApp(TOPIC_URL);
  await tapButtons('Start');
  await answerQuestions('Key', 'Distractor A');
  await restartApp('/settings');

  await tapButtons('Reset my progress', 'Reset');

  await tap('tab', 'Study');
  expect(await screen.findByRole('button', { name: 'Mathematics, 0%' })).toBeOnTheScreen();
  await tap('tab', 'Review');
  expect(await screen.findByText('No wrong answers')).toBeOnTheScreen();
});

test.each([
  ['acceptance 12: an empty message', ''],
  ['regression 6: a message of two ideographic spaces', '\u3000\u3000'],
])('%s disables Send, and a tap shows the error', async (_, message) => {
  launchApp('/contact');
  if (message) await typeText('Message', message);

  fireEvent.press(await screen.findByRole('button', { name: 'Send' }));

  expect(await screen.findByText('Enter a message')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('regression 6: a message that is over the limit only during composition is sent whole', async () => {
  const start = 'あ'.repeat(998);
  launchApp('/contact');

  await typeText('Message', `${start}がっこう`);
  await typeText('Message', `${start}学校`);
  await tapButtons('Send');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.getByText(`${start}学校`)).toBeOnTheScreen();
});

test('attaches the question to a report', async () => {
  launchApp('/question/q3');
  await tapButtons('Report a mistake');

  await typeText('Message', 'The key is wrong');
  await tapButtons('Send');
  await screen.findByText('Sent');

  const { outbox } = await launchStores(phone.device);
  expect(Object.values(outbox.state.getState())).toMatchObject([{ category: 'bug', itemId: 'q3' }]);
});

test('asks before discarding a typed message', async () => {
  launchApp('/contact');
  await typeText('Message', 'Half a thought');

  await tapButtons('Back');

  expect(await screen.findByText('Discard your message?')).toBeOnTheScreen();
});

test('runs the crash reporter only while diagnostics are allowed', async () => {
  const { state } = phone.device;
  launchApp('/privacy');
  await screen.findByText('Send diagnostics');
  expect(state.isCrashReporterRunning).toBe(false);

  await tap('switch', 'Send diagnostics');
  expect(state.isCrashReporterRunning).toBe(true);

  await tap('switch', 'Send diagnostics');
  expect(state.isCrashReporterRunning).toBe(false);
});

test('keeps the chosen language after a restart', async () => {
  launchApp('/settings');
  await tapButtons(/^Language/);
  await tap('radio', '日本語');

  await restartApp();

  expect(await screen.findByText('受験科目')).toBeOnTheScreen();
});
