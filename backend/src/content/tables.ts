import type { ContentKind } from '@konin-biyori/api-contract';
import { boolean, date, integer, jsonb, pgTable, pgView, text, uuid } from 'drizzle-orm/pg-core';

import { bytea, isoTimestamp } from '../database/columns';

// The migrations own the constraints and defaults. These definitions only name the columns.
export const draftTables = {
  subjects: pgTable('subjects', {
    id: text().primaryKey(),
    name: text(),
    plan: text(),
    sortOrder: integer(),
    isActive: boolean(),
    scopeName: text(),
    icon: text(),
    color: text(),
    requirement: text(),
    appStoreUrl: text(),
    playStoreUrl: text(),
    examSections: jsonb(),
  }),
  topics: pgTable('topics', {
    id: text().primaryKey(),
    subjectId: text(),
    name: text(),
    level: text(),
    sortOrder: integer(),
    isActive: boolean(),
    groupName: text(),
    examSections: integer().array(),
  }),
  passages: pgTable('passages', { id: text().primaryKey(), body: text() }),
  questions: pgTable('questions', {
    id: text().primaryKey(),
    topicId: text(),
    sortOrder: integer(),
    format: text(),
    stem: text(),
    choices: text().array(),
    correctIndex: integer(),
    hasFixedOrder: boolean(),
    explanation: text(),
    passageId: text(),
    imageName: text(),
    imageAlt: text(),
  }),
  words: pgTable('words', {
    id: text().primaryKey(),
    subjectId: text(),
    headword: text(),
    meaning: text(),
    example: text(),
    exampleTranslation: text(),
    dayIndex: integer(),
    orderInDay: integer(),
  }),
  textbookPages: pgTable('textbook_pages', {
    id: text().primaryKey(),
    subjectId: text(),
    chapter: text(),
    title: text(),
    order: integer('sort_order'),
    body: text(),
    practiceTopicId: text(),
  }),
  examSittings: pgTable('exam_sittings', {
    id: text().primaryKey(),
    name: text(),
    date: date(),
    applicationStartDate: date(),
    applicationEndDate: date(),
    isConfirmed: boolean(),
  }),
};

export const images = pgTable('images', { name: text().primaryKey(), data: bytea().notNull() });

const wireRowColumns = {
  id: text().primaryKey(),
  kind: text().$type<ContentKind>().notNull(),
  data: jsonb().$type<Record<string, unknown>>().notNull(),
};

export const draftContent = pgView('draft_content', wireRowColumns).existing();

export const importedContent = pgTable('imported_content', wireRowColumns);

export const publishedContent = pgTable('published_content', {
  ...wireRowColumns,
  data: jsonb().$type<object>(),
  version: integer().notNull(),
});

export const contentVersions = pgTable('content_versions', {
  version: integer().primaryKey(),
  releaseId: uuid().notNull(),
  publishedAt: isoTimestamp().notNull(),
});
