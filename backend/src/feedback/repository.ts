import type { Feedback } from '@konin-biyori/api-contract';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns';
import type { Database } from '../database/connection';

export type FeedbackRepository = {
  /** A repeated `(userId, id)` changes nothing. */
  addFeedback: (userId: string, feedback: Feedback) => Promise<void>;
};

const feedbackTable = pgTable('feedback', {
  userId: uuid().notNull(),
  id: uuid().notNull(),
  category: text().notNull(),
  message: text().notNull(),
  subjectName: text(),
  itemId: text(),
  createdAt: isoTimestamp().notNull(),
});

export function createPostgresFeedbackRepository(database: Database): FeedbackRepository {
  return {
    async addFeedback(userId, feedback) {
      await database
        .insert(feedbackTable)
        .values({ ...feedback, userId })
        .onConflictDoNothing();
    },
  };
}
