import { feedbackReceiptSchema, feedbackSchema } from '@konin-biyori/api-contract';

import type { RoutePlugin } from '../http/types';
import { clampTimestamp } from '../progress/timestamps';

export const feedbackRoutes: RoutePlugin = (app, { repositories, getNow }, done) => {
  app.post(
    '/feedback',
    { schema: { body: feedbackSchema, response: { 200: feedbackReceiptSchema } } },
    async ({ userId, body }) => {
      const createdAt = clampTimestamp(body.createdAt, getNow());
      await repositories.feedback.addFeedback(userId, { ...body, createdAt });
      return { id: body.id };
    },
  );

  done();
};
