import { readFileSync } from 'node:fs';

import type { TokenGrant } from '@konin-biyori/api-contract';
import { createPostgresRepositories } from '@konin-biyori/backend';
import { afterAll, describe, expect, test } from 'vitest';

import { createRequester, PASSWORD } from '../support/apiClient';
import { createTestDatabase } from '../support/testDatabase';
import { createTestDevice, launchStores } from '../support/testDevice';
import { startServer } from '../support/testServer';

// Both fixtures hold one learner: 210 Attempts, a bookmark on q2, a mock score and a message.
describe('a database of release 1.0.0', async () => {
  const { database, drop } = await createTestDatabase(
    readFileSync('tests/fixtures/database-1.0.0.sql', 'utf8'),
  );
  const server = await startServer(createPostgresRepositories(database));
  afterAll(() => server.close().then(drop));

  test("serves the account's progress after a sign-in", async () => {
    const { body: grant } = await createRequester(server.url)<TokenGrant>('POST /auth/sign-in', {
      loginId: 'fixture',
      password: PASSWORD,
    });

    const { body } = await createRequester(server.url, grant.token)('GET /me/progress');

    expect(body).toMatchObject({ attempts: { length: 210 }, mockResults: [{ score: 100 }] });
    expect(body.itemStates).toContainEqual(
      expect.objectContaining({ itemId: 'q2', bookmarked: true }),
    );
  });

  test('serves its content', async () => {
    expect(
      (await createRequester(server.url)('GET /content/changes?since=0')).body.questions,
    ).toHaveLength(22);
  });
});

describe("a phone's storage of release 1.0.0", async () => {
  const device = createTestDevice('', () => Date.parse('2027-01-08T12:00+09:00'));
  const values = JSON.parse(readFileSync('tests/fixtures/device-1.0.0.json', 'utf8')) as Record<
    string,
    string
  >;
  for (const [key, value] of Object.entries(values)) device.values.set(key, value);
  const phone = await launchStores(device);

  test('opens with its progress and its queue', async () => {
    const { summary, sync } = phone.journal;

    expect(await phone.journal.readRecords(0)).toHaveLength(213);
    expect(summary.answers.get('q2')).toMatchObject({ lastCorrect: false, wrongCount: 104 });
    expect(summary.bookmarks.get('q2')?.bookmarked).toBe(true);
    expect(sync).toMatchObject({ loginId: 'fixture', queuedCount: 1 });
  });

  test('opens with its content', async () => {
    expect(
      await phone.content.state.getState().content?.release.readRows('questions', ['q7']),
    ).toMatchObject([{ stem: 'Stem 7' }]);
  });

  test.each([
    ['settings', phone.preferences.value, { theme: 'dark' }],
    ['plan', phone.plan.state.getState(), { isActive: true }],
    [
      'saved quiz',
      phone.quizzes.sessions.get('topic~mathematics-factorization'),
      { verdicts: [true] },
    ],
    ['mock paper', phone.mockExams.exams.get('mathematics'), { choices: { q1: 'Key' } }],
    ['daily plan', phone.dailyPlans.plans.get('english'), { currentDay: 1 }],
    ['messages', Object.values(phone.outbox.state.getState()), [{ state: 'sent' }]],
  ])('opens with its %s', (_, value, expected) => {
    expect(value).toMatchObject(expected);
  });
});
