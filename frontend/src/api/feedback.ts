import type { Feedback } from '@konin-biyori/api-contract';
import * as z from 'zod';

import type { ApiClient } from './client';

export function createFeedbackApi(send: ApiClient) {
  return {
    /** Resolves only when the response names this message. */
    postFeedback: (token: string, data: Feedback) =>
      send({ method: 'POST', url: '/feedback', token, data }, z.object({ id: z.literal(data.id) })),
  };
}
