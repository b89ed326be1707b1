import { sql } from 'drizzle-orm';

import { createPostgresAuthRepository } from './auth/postgresRepository';
import type { AuthRepository } from './auth/repository';
import { createPostgresContentRepository } from './content/postgresRepository';
import type { ContentRepository } from './content/repository';
import type { Database } from './database/connection';
import { createPostgresFeedbackRepository, type FeedbackRepository } from './feedback/repository';
import { createPostgresProgressRepository } from './progress/postgresRepository';
import type { ProgressRepository } from './progress/repository';

export type Repositories = {
  auth: AuthRepository;
  content: ContentRepository;
  progress: ProgressRepository;
  feedback: FeedbackRepository;
  /** Rejects when the store cannot answer a query. */
  checkHealth: () => Promise<unknown>;
};

export function createPostgresRepositories(database: Database): Repositories {
  return {
    auth: createPostgresAuthRepository(database),
    content: createPostgresContentRepository(database),
    progress: createPostgresProgressRepository(database),
    feedback: createPostgresFeedbackRepository(database),
    checkHealth: () => database.execute(sql`SELECT 1`),
  };
}
