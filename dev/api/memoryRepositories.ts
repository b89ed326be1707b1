import type { ContentSource, Repositories } from '@konin-biyori/backend';

import { createMemoryAuth } from './memoryAuth';
import { createMemoryContent } from './memoryContent';
import { createMemoryProgress, createUserRows, type UserRows } from './memoryProgress';

/** The in-memory stand-in for PostgreSQL, with `source` published as version 1. */
export function createMemoryRepositories(source: ContentSource) {
  const rowsByUserId = new Map<string, UserRows>();

  function getUserRows(userId: string): UserRows {
    const rows = rowsByUserId.get(userId) ?? createUserRows();
    rowsByUserId.set(userId, rows);
    return rows;
  }

  const content = createMemoryContent(source);
  const auth = createMemoryAuth((userId) => rowsByUserId.delete(userId));
  const repositories: Repositories = {
    auth: auth.repository,
    content: content.repository,
    progress: createMemoryProgress(auth, getUserRows),
    feedback: {
      async addFeedback(userId, message) {
        const { feedback } = getUserRows(userId);
        if (!feedback.has(message.id)) feedback.set(message.id, message);
      },
    },
    checkHealth: () => Promise.resolve(),
  };
  return { repositories, publishEdit: content.publishEdit, getUserRows };
}
