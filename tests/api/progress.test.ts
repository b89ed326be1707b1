import { randomUUID } from 'node:crypto';

import { range, sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { describeContract } from './describeContract';
import { createAttempt, createItemState, formatHour, registerUser } from '../support/apiClient';

const RESET_AT_TEN = `DELETE /me/progress?requestedAt=${formatHour(10)}`;

const createAttempts = (count: number) => ({ attempts: range(count).map(() => createAttempt()) });

describeContract((baseUrl) => {
  test('stores a repeated Attempt once, unchanged', async () => {
    const user = await registerUser(baseUrl);
    const attempt = createAttempt();

    await user.send('POST /attempts', { attempts: [attempt, attempt] });
    await user.send('POST /attempts', { attempts: [{ ...attempt, isCorrect: false }] });

    expect((await user.pullProgress()).attempts).toEqual([attempt]);
  });

  test('rejects an invalid row alone, and names its field', async () => {
    const user = await registerUser(baseUrl);
    const [valid, invalid] = [createAttempt(), createAttempt({ localDate: '2027-02-30' })];

    const { body } = await user.send('POST /attempts', { attempts: [valid, invalid] });

    expect(body).toEqual({
      acceptedIds: [valid.id],
      rejectedRows: [{ id: invalid.id, reason: 'localDate: Invalid ISO date' }],
    });
  });

  test("hides one user's rows from another", async () => {
    const [owner, otherUser] = [await registerUser(baseUrl), await registerUser(baseUrl)];

    await owner.send('POST /attempts', {
      attempts: [{ ...createAttempt(), userId: otherUser.userId }],
    });

    expect((await otherUser.pullProgress()).attempts).toEqual([]);
  });

  test.each(['DELETE /me/progress', 'DELETE /me'])(
    "%s leaves another user's rows",
    async (route) => {
      const [owner, otherUser] = [await registerUser(baseUrl), await registerUser(baseUrl)];
      const batch = createAttempts(1);
      await otherUser.send('POST /attempts', batch);
      await owner.send('POST /attempts', batch);

      await otherUser.send(route);

      expect((await owner.pullProgress()).attempts).toHaveLength(1);
    },
  );

  test('refuses Attempts as soon as their token is revoked', async () => {
    const user = await registerUser(baseUrl);
    await user.send('POST /attempts', createAttempts(1));

    await user.send('POST /auth/sign-out');

    expect((await user.send('POST /attempts', createAttempts(1))).status).toBe(401);
  });

  test('clamps a future Attempt to the present', async () => {
    const user = await registerUser(baseUrl);

    await user.send('POST /attempts', {
      attempts: [createAttempt({ answeredAt: '2999-01-01T00:00:00Z' })],
    });

    const { attempts, serverTime } = await user.pullProgress();
    expect(Date.parse(attempts[0]?.answeredAt ?? '')).toBeLessThanOrEqual(Date.parse(serverTime));
  });

  test('keeps the order of clamped Attempts', async () => {
    const user = await registerUser(baseUrl);
    const attempts = [
      createAttempt({ itemId: 'second', answeredAt: '2999-01-02T00:00:00Z' }),
      createAttempt({ itemId: 'first', answeredAt: '2999-01-01T00:00:00Z' }),
    ];

    await user.send('POST /attempts', { attempts });

    expect(sortBy((await user.pullProgress()).attempts, ['answeredAt'])).toMatchObject([
      { itemId: 'first' },
      { itemId: 'second' },
    ]);
  });

  test('keeps the ItemState with the newer updatedAt', async () => {
    const user = await registerUser(baseUrl);
    const newer = createItemState({ lastCorrect: false, updatedAt: formatHour(10) });

    await user.send('PUT /item-states', { itemStates: [newer] });
    await user.send('PUT /item-states', {
      itemStates: [createItemState({ updatedAt: formatHour(9) })],
    });

    expect((await user.pullProgress()).itemStates).toEqual([newer]);
  });

  test('keeps a bookmark when a newer answer arrives without it', async () => {
    const user = await registerUser(baseUrl);

    await user.send('PUT /item-states', {
      itemStates: [createItemState({ bookmarked: true, bookmarkUpdatedAt: formatHour(9) })],
    });
    await user.send('PUT /item-states', {
      itemStates: [createItemState({ updatedAt: formatHour(10) })],
    });

    expect((await user.pullProgress()).itemStates).toMatchObject([
      { bookmarked: true, updatedAt: formatHour(10) },
    ]);
  });

  test('returns a changed ItemState after the cursor that covered it', async () => {
    const user = await registerUser(baseUrl);
    await user.send('PUT /item-states', { itemStates: [createItemState()] });
    const { cursor } = await user.pullProgress();

    await user.send('PUT /item-states', {
      itemStates: [createItemState({ updatedAt: formatHour(10) })],
    });

    expect((await user.pullProgress(cursor)).itemStates).toHaveLength(1);
  });

  test('deletes on reset only what is not newer', async () => {
    const user = await registerUser(baseUrl);
    await user.send('POST /attempts', {
      attempts: [10, 11].map((hour) => createAttempt({ answeredAt: formatHour(hour) })),
    });
    await user.send('PUT /item-states', {
      itemStates: [
        createItemState({
          bookmarked: true,
          bookmarkUpdatedAt: formatHour(9),
          updatedAt: formatHour(11),
        }),
      ],
    });
    await user.send('POST /mock-results', {
      mockResults: [
        {
          id: randomUUID(),
          subjectId: 'mathematics',
          score: 50,
          isHalfLength: false,
          submittedAt: formatHour(9),
          localDate: '2025-01-08',
        },
      ],
    });

    await user.send(RESET_AT_TEN);

    expect(await user.pullProgress()).toMatchObject({
      attempts: [{ answeredAt: formatHour(11) }],
      itemStates: [{ bookmarked: false }],
      mockResults: [],
    });
  });

  test('does not store a row from before the reset that arrives late', async () => {
    const user = await registerUser(baseUrl);
    await user.send(RESET_AT_TEN);

    await user.send('POST /attempts', createAttempts(1));
    await user.send('PUT /item-states', { itemStates: [createItemState()] });

    expect(await user.pullProgress()).toMatchObject({ attempts: [], itemStates: [] });
  });

  test('never lowers resetAt', async () => {
    const user = await registerUser(baseUrl);
    await user.send(RESET_AT_TEN);

    expect((await user.send(`DELETE /me/progress?requestedAt=${formatHour(8)}`)).body).toEqual({
      resetAt: formatHour(10),
    });
  });

  test('skips no row of eight concurrent writers', async () => {
    const user = await registerUser(baseUrl);
    let isWriting = true;
    const writers = range(8).map(async () => {
      for (let batch = 0; batch < 20; batch += 1) {
        await user.send('POST /attempts', createAttempts(5));
      }
    });
    void Promise.all(writers).finally(() => (isWriting = false));

    let pulledCount = 0;
    for (let cursor = '0', isDone = false; !isDone;) {
      const wasWriting = isWriting;
      const page = await user.pullProgress(cursor);
      pulledCount += page.attempts.length;
      cursor = page.cursor;
      isDone = !wasWriting && !page.hasMore;
    }

    expect(pulledCount).toBe(800);
  });
});
