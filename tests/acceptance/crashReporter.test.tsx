import { waitFor } from '@testing-library/react-native';

import { createCrashReporter } from '@/services/crashReporter';

test('sends Sentry only the errors between start and stop', async () => {
  const sentBodies: unknown[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation((_, request) => {
    sentBodies.push(request?.body);
    return Promise.resolve({ status: 200, headers: new Headers() } as Response);
  });
  const reporter = createCrashReporter('https://key@sentry.invalid/1');

  reporter.captureError(new Error('before consent'));
  reporter.start();
  reporter.captureError(new Error('with consent'));
  await waitFor(() => expect(sentBodies).toHaveLength(1));
  reporter.stop();
  reporter.captureError(new Error('after withdrawal'));
  reporter.start();
  reporter.captureError(new Error('with new consent'));

  await waitFor(() =>
    expect(sentBodies).toEqual([
      expect.stringContaining('with consent'),
      expect.stringContaining('with new consent'),
    ]),
  );
  reporter.stop();
});
