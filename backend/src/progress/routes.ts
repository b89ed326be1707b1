import {
  attemptSchema,
  batchReceiptSchema,
  itemStateSchema,
  mockResultSchema,
  progressPageSchema,
  progressQuerySchema,
  resetQuerySchema,
  resetResponseSchema,
} from '@konin-biyori/api-contract';
import * as z from 'zod';

import { createBatchSchema, parseBatch } from './batch';
import { createProgressPage, PROGRESS_PAGE_SIZE } from './createProgressPage';
import { mergeItemStates } from './mergeItemStates';
import { clampAttempts, clampTimestamp } from './timestamps';
import { createTokenError } from '../auth/requireUser';
import type { RoutePlugin } from '../http/types';

export const progressRoutes: RoutePlugin = (app, { repositories: { progress }, getNow }, done) => {
  const response = { 200: batchReceiptSchema };

  app.post(
    '/attempts',
    {
      config: { verifiesToken: true },
      schema: { body: z.object({ attempts: createBatchSchema(attemptSchema) }), response },
    },
    async ({ tokenHash, body }) => {
      const { validRows, receipt } = parseBatch(body.attempts, attemptSchema, 'id');
      const isTokenValid = await progress.addAttempts(
        tokenHash,
        clampAttempts(validRows, getNow()),
      );
      if (!isTokenValid) throw createTokenError();
      return receipt;
    },
  );

  app.put(
    '/item-states',
    { schema: { body: z.object({ itemStates: createBatchSchema(itemStateSchema) }), response } },
    async ({ userId, body }) => {
      const now = getNow();
      const { validRows, receipt } = parseBatch(body.itemStates, itemStateSchema, 'itemId');
      const states = validRows.map((state) => ({
        ...state,
        updatedAt: clampTimestamp(state.updatedAt, now),
        bookmarkUpdatedAt: state.bookmarkUpdatedAt && clampTimestamp(state.bookmarkUpdatedAt, now),
      }));
      await progress.updateItemStates(userId, receipt.acceptedIds, (storedStates, resetAt) =>
        mergeItemStates(storedStates, states, resetAt),
      );
      return receipt;
    },
  );

  app.post(
    '/mock-results',
    { schema: { body: z.object({ mockResults: createBatchSchema(mockResultSchema) }), response } },
    async ({ userId, body }) => {
      const { validRows, receipt } = parseBatch(body.mockResults, mockResultSchema, 'id');
      const results = validRows.map((result) => ({
        ...result,
        submittedAt: clampTimestamp(result.submittedAt, getNow()),
      }));
      await progress.addMockResults(userId, results);
      return receipt;
    },
  );

  app.get(
    '/me/progress',
    { schema: { querystring: progressQuerySchema, response: { 200: progressPageSchema } } },
    async ({ userId, query }) => {
      const afterSequence = Number(query.cursor ?? 0);
      const changes = await progress.listChanges(userId, afterSequence, PROGRESS_PAGE_SIZE + 1);
      return createProgressPage(changes, afterSequence, getNow());
    },
  );

  app.delete(
    '/me/progress',
    { schema: { querystring: resetQuerySchema, response: { 200: resetResponseSchema } } },
    async ({ userId, query }) => {
      const now = getNow();
      const requestedAt = clampTimestamp(query.requestedAt ?? now.toISOString(), now);
      return { resetAt: await progress.resetProgress(userId, requestedAt) };
    },
  );

  done();
};
