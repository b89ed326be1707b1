import { sql } from 'drizzle-orm';
import { bigint, boolean, date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns';

const ownerColumns = {
  userId: uuid().notNull(),
  sequence: bigint({ mode: 'number' })
    .notNull()
    .default(sql`nextval('progress_sequence')`),
};

export const attempts = pgTable('attempts', {
  ...ownerColumns,
  id: uuid().notNull(),
  itemId: text().notNull(),
  itemType: text({ enum: ['question', 'word'] }).notNull(),
  isCorrect: boolean().notNull(),
  chosenIndex: integer(),
  answeredAt: isoTimestamp().notNull(),
  localDate: date().notNull(),
});

export const itemStates = pgTable('item_states', {
  ...ownerColumns,
  itemId: text().notNull(),
  lastCorrect: boolean(),
  correctCount: integer().notNull(),
  wrongCount: integer().notNull(),
  bookmarked: boolean().notNull(),
  bookmarkUpdatedAt: isoTimestamp(),
  updatedAt: isoTimestamp().notNull(),
});

export const mockResults = pgTable('mock_results', {
  ...ownerColumns,
  id: uuid().notNull(),
  subjectId: text().notNull(),
  score: integer().notNull(),
  isHalfLength: boolean().notNull(),
  submittedAt: isoTimestamp().notNull(),
  localDate: date().notNull(),
});
