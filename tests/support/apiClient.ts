import { randomUUID } from 'node:crypto';

import type { Attempt, ItemState, ProgressPage, TokenGrant } from '@konin-biyori/api-contract';

export const PASSWORD = 'correct horse battery';

/** Returns a function that sends a request such as `POST /attempts` and parses the JSON response. */
export function createRequester(baseUrl: string, token?: string) {
  return async function sendRequest<Body = Record<string, unknown>>(
    route: string,
    payload?: unknown,
  ) {
    const [method, path = ''] = route.split(' ');
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(payload !== undefined && { 'content-type': 'application/json' }),
      },
      body: typeof payload === 'string' ? payload : JSON.stringify(payload),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: JSON.parse((await response.text()) || '{}') as Body,
    };
  };
}

export async function registerUser(baseUrl: string) {
  const { body: grant } = await createRequester(baseUrl)<TokenGrant>('POST /auth/anonymous');
  const send = createRequester(baseUrl, grant.token);
  const pullProgress = async (cursor = '0') =>
    (await send<ProgressPage>(`GET /me/progress?cursor=${cursor}`)).body;
  return { ...grant, send, pullProgress };
}

export function createCredentials() {
  return { loginId: `user-${randomUUID()}`, password: PASSWORD };
}

/** A time on a fixed day in the past. */
export function formatHour(hour: number): string {
  return new Date(Date.UTC(2025, 0, 8, hour)).toISOString();
}

export function createAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    id: randomUUID(),
    itemId: 'q1',
    itemType: 'question',
    isCorrect: true,
    chosenIndex: 1,
    answeredAt: formatHour(9),
    localDate: '2025-01-08',
    ...overrides,
  };
}

export function createItemState(overrides: Partial<ItemState> = {}): ItemState {
  return {
    itemId: 'q1',
    lastCorrect: true,
    correctCount: 1,
    wrongCount: 0,
    bookmarked: false,
    bookmarkUpdatedAt: null,
    updatedAt: formatHour(9),
    ...overrides,
  };
}
