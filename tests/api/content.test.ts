import { randomBytes } from 'node:crypto';

import type { ContentChangesEnvelope, ContentRows } from '@konin-biyori/api-contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { describeContract } from './describeContract';
import { createRequester } from '../support/apiClient';
import { createFixtureBank, createNumberedQuestion } from '../support/fixtureBank';
import { PNG_BYTES } from '../support/pngPixel';

// Random text does not compress, so these questions need several pages.
const bank = createFixtureBank();
bank.rows.questions = range(300).map((number) =>
  createNumberedQuestion(number, { explanation: randomBytes(1000).toString('hex') }),
);

describeContract((baseUrl) => {
  const send = createRequester(baseUrl);

  async function downloadPages() {
    const responses = [];
    for (let query: string | null = ''; query !== null;) {
      const response: { headers: Headers; body: ContentChangesEnvelope & ContentRows } = await send(
        `GET /content/changes?since=0${query}`,
      );
      responses.push(response);
      query = response.body.nextCursor && `&cursor=${response.body.nextCursor}`;
    }
    return responses;
  }

  test('delivers every question exactly once across pages', async () => {
    const questionIds = (await downloadPages()).flatMap(({ body }) =>
      body.questions.map(({ id }) => id),
    );

    expect(questionIds.sort()).toEqual(bank.rows.questions.map(({ id }) => id).sort());
  });

  test('compresses each page to at most 100 KB', async () => {
    const sizes = (await downloadPages()).map(({ headers }) =>
      Number(headers.get('content-length')),
    );

    expect(Math.max(...sizes)).toBeLessThanOrEqual(100_000);
  });

  test('returns nothing to a client at the current release', async () => {
    const { body } = await send<ContentChangesEnvelope>('GET /content/version');

    expect(
      (await send(`GET /content/changes?since=1&releaseId=${body.releaseId}`)).body,
    ).toMatchObject({ isFullSnapshot: false, totalRowCount: 0, nextCursor: null });
  });

  test.each(['since=1&releaseId=another-database', 'since=7'])(
    'returns a full snapshot for %s',
    async (query) => {
      expect((await send(`GET /content/changes?${query}`)).body.isFullSnapshot).toBe(true);
    },
  );

  test('refuses the cursor of another release', async () => {
    expect(await send('GET /content/changes?cursor=earlier~0~q1')).toMatchObject({
      status: 409,
      body: { code: 'release_changed' },
    });
  });

  test("serves an image's bytes", async () => {
    const response = await fetch(`${baseUrl}/content/images/ballot.png`);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(PNG_BYTES);
  });

  test.each([
    ['/content/images/ballot.png', 'public, max-age=31536000, immutable'],
    ['/content/images/absent.png', 'no-store'],
    ['/content/version', 'no-store'],
  ])('sends %s with cache-control %s', async (path, expected) => {
    expect((await fetch(baseUrl + path)).headers.get('cache-control')).toBe(expected);
  });
}, bank);
