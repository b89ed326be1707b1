import {
  type Attempt,
  batchReceiptSchema,
  type ItemState,
  type MockResult,
  progressPageSchema,
  resetResponseSchema,
} from '@konin-biyori/api-contract';

import type { ApiClient } from './client';

export function createProgressApi(send: ApiClient) {
  return {
    postAttempts: (token: string, attempts: Attempt[]) =>
      send({ method: 'POST', url: '/attempts', token, data: { attempts } }, batchReceiptSchema),
    putItemStates: (token: string, itemStates: ItemState[]) =>
      send({ method: 'PUT', url: '/item-states', token, data: { itemStates } }, batchReceiptSchema),
    postMockResults: (token: string, mockResults: MockResult[]) =>
      send(
        { method: 'POST', url: '/mock-results', token, data: { mockResults } },
        batchReceiptSchema,
      ),
    getProgressPage: (token: string, cursor: string | null) =>
      send({ method: 'GET', url: '/me/progress', token, params: { cursor } }, progressPageSchema),
    resetProgress: (token: string, requestedAt?: string) =>
      send(
        { method: 'DELETE', url: '/me/progress', token, params: { requestedAt } },
        resetResponseSchema,
      ),
  };
}
