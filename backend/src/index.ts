export { createApp } from './app';
export type { Account, AuthRepository } from './auth/repository';
export { parseConfig, parseDatabaseUrl } from './config';
export { type ContentSource, importContent } from './content/importContent';
export type { ContentRepository, PublishedRow } from './content/repository';
export { connectClient, connectDatabase, migrateDatabase } from './database/connection';
export { INSERT_ATTEMPTS_SQL } from './progress/queries';
export type { ProgressRepository, Sequenced } from './progress/repository';
export { createPostgresRepositories, type Repositories } from './repositories';
