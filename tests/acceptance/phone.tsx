import path from 'node:path';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';

import { type RemoteServer, ServerProcess } from '../support/ServerProcess';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const ROUTES_DIRECTORY = path.join(__dirname, '../../frontend/src/app');
const DELIBERATE_TAP_INTERVAL_MS = 1000;

/** Each test gets a new server and a new phone. The phone's clock moves only when it is told to. */
export const phone = {} as { server: RemoteServer; device: TestDevice; now: number };

const serverProcess = new ServerProcess('fixture');
afterAll(() => serverProcess.stop());

/** Replaces the phone's storage, as a reinstall does. */
export function installApp(): void {
  phone.device = createTestDevice(phone.server.url, () => phone.now);
}

beforeEach(async () => {
  phone.server = await serverProcess.startServer();
  phone.now = Date.now();
  installApp();
});

export function createAppElement(initialUrl: string) {
  return (
    <AppProviders services={phone.device.services}>
      <ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={initialUrl} />
    </AppProviders>
  );
}

export function launchApp(initialUrl = '/'): void {
  render(createAppElement(initialUrl));
}

export async function restartApp(initialUrl?: string): Promise<void> {
  await screen.unmountAsync();
  launchApp(initialUrl);
}

export async function tap(
  role: string,
  name: string | RegExp,
  intervalMs = DELIBERATE_TAP_INTERVAL_MS,
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  phone.now += intervalMs;
  fireEvent.press(control, { nativeEvent: {} });
}

export async function tapButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await tap('button', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Answers one question with each choice, and moves on. */
export async function answerQuestions(...choices: string[]): Promise<void> {
  for (const choice of choices) {
    await tap('radio', choice);
    await tapButtons('Next');
  }
}
