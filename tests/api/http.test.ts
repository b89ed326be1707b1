import { randomUUID } from 'node:crypto';

import { connectDatabase, createPostgresRepositories } from '@konin-biyori/backend';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import {
  createAttempt,
  createCredentials,
  createRequester,
  formatHour,
  PASSWORD,
  registerUser,
} from '../support/apiClient';
import { createTestDatabase } from '../support/testDatabase';
import { startServer } from '../support/testServer';

const { database, drop, queryRows } = await createTestDatabase();
afterAll(drop);

async function startApi(
  options?: Parameters<typeof startServer>[1],
  connection = database,
): Promise<string> {
  const server = await startServer(createPostgresRepositories(connection), options);
  onTestFinished(server.close);
  return server.url;
}

function createFeedback(message: string) {
  return { id: randomUUID(), category: 'bug', message, createdAt: formatHour(9) };
}

test.each([
  ['POST /feedback', 400, 'message', createFeedback('\u3000')],
  ['POST /feedback', 400, 'category', { ...createFeedback('text'), category: 'praise' }],
  ['POST /feedback', 413, 'body must be at most 262144 bytes', createFeedback('x'.repeat(300_000))],
  ['POST /attempts', 400, 'attempts', { attempts: range(201).map(() => createAttempt()) }],
  ['POST /attempts', 400, 'JSON', '{"attempts": ['],
  ['POST /auth/link', 400, 'password', { loginId: 'hana15', password: 'short' }],
  ['GET /me/progress?cursor=abc', 400, 'cursor', undefined],
  ['GET /content/changes?since=-1', 400, 'since', undefined],
  ['GET /content/changes?cursor=abc', 400, 'cursor', undefined],
  ['DELETE /me/progress?requestedAt=today', 400, 'requestedAt', undefined],
  ['GET /absent', 404, '/absent', undefined],
])('answers an invalid %s with %i and names %s', async (route, status, field, payload) => {
  const user = await registerUser(await startApi());

  const response = await user.send(route, payload);

  expect(response.status).toBe(status);
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(response.body.detail).toContain(field);
});

test('stores a repeated message once, as text', async () => {
  const user = await registerUser(await startApi());
  const feedback = createFeedback(" '); DROP TABLE users; -- <b> ");

  await user.send('POST /feedback', feedback);
  await user.send('POST /feedback', { ...feedback, message: 'changed' });

  expect(await queryRows(`SELECT message FROM feedback WHERE id = '${feedback.id}'`)).toEqual([
    { message: "'); DROP TABLE users; -- <b>" },
  ]);
});

test.each(['attempts', 'feedback', 'tokens'])("deletes a deleted user's %s", async (table) => {
  const user = await registerUser(await startApi());
  await user.send('POST /attempts', { attempts: [createAttempt()] });
  await user.send('POST /feedback', createFeedback('text'));

  await user.send('DELETE /me');

  expect(await queryRows(`SELECT 1 FROM ${table} WHERE user_id = '${user.userId}'`)).toEqual([]);
});

test('answers a user over the rate limit with 429 and Retry-After', async () => {
  const user = await registerUser(
    await startApi({ environment: { USER_REQUESTS_PER_MINUTE: '1' } }),
  );
  await user.pullProgress();

  const { status, headers } = await user.send('GET /me/progress');

  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test("does not count a classmate's requests against a user", async () => {
  const baseUrl = await startApi({ environment: { USER_REQUESTS_PER_MINUTE: '1' } });
  const [user, classmate] = [await registerUser(baseUrl), await registerUser(baseUrl)];
  await classmate.pullProgress();

  expect((await user.send('GET /me/progress')).status).toBe(200);
});

test('limits the registrations from one address', async () => {
  const baseUrl = await startApi({ environment: { ADDRESS_SIGN_INS_PER_MINUTE: '1' } });
  await registerUser(baseUrl);

  expect((await createRequester(baseUrl)('POST /auth/anonymous')).body.code).toBe('rate_limited');
});

test('counts failed sign-ins across API processes', async () => {
  const credentials = createCredentials();
  const sendToFirst = createRequester(await startApi());
  await Promise.all(range(10).map(() => sendToFirst('POST /auth/sign-in', credentials)));

  expect((await createRequester(await startApi())('POST /auth/sign-in', credentials)).status).toBe(
    429,
  );
});

test.each(['GET /health', 'GET /me/progress'])(
  'answers %s with 503 while the database is down',
  async (route) => {
    const closedConnection = connectDatabase('postgres://unused');
    await closedConnection.$client.end();

    expect(
      (await createRequester(await startApi({}, closedConnection), 'token')(route)).status,
    ).toBe(503);
  },
);

test('logs no token, password or message, even when a query fails', async () => {
  const lines: string[] = [];
  const user = await registerUser(
    await startApi({
      environment: { LOG_LEVEL: 'debug' },
      logStream: { write: (line) => lines.push(line) },
    }),
  );
  await queryRows(
    "ALTER TABLE feedback ADD CONSTRAINT forced_failure CHECK (message <> 'private words')",
  );

  await user.send('POST /auth/link', createCredentials());
  await user.send('POST /feedback', createFeedback('private words'));

  expect(lines.join()).toContain('forced_failure');
  expect(lines.join()).not.toMatch(new RegExp([user.token, PASSWORD, 'private words'].join('|')));
});

test("echoes the caller's correlation id", async () => {
  const response = await fetch(`${await startApi()}/health`, {
    headers: { 'x-correlation-id': 'request-1' },
  });

  expect(response.headers.get('x-correlation-id')).toBe('request-1');
});

test("documents an Attempt's fields in OpenAPI", async () => {
  const { body } = await createRequester(await startApi())('GET /openapi.json');

  expect(body).toHaveProperty([
    'paths',
    '/attempts',
    'post',
    'requestBody',
    'content',
    'application/json',
    'schema',
    'properties',
    'attempts',
    'items',
    'properties',
    'localDate',
  ]);
});
