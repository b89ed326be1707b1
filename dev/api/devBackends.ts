import { randomUUID } from 'node:crypto';

import { questionSchema } from '@konin-biyori/api-contract';
import {
  connectDatabase,
  createPostgresRepositories,
  type Repositories,
} from '@konin-biyori/backend';
import { importBank, loadContentSource } from '@konin-biyori/content';

import { createMemoryRepositories } from './memoryRepositories';

type DevBackend = {
  description: string;
  repositories: Repositories;
  publishQuestion: () => void | Promise<void>;
};

function createSampleQuestion() {
  return questionSchema.parse({
    id: `sample-${randomUUID()}`,
    topicId: 'mathematics-review-arithmetic',
    sortOrder: 10_000,
    format: 'quick',
    stem: '$(-3)+7$ を計算したものはどれか。',
    choices: ['$-10$', '$-4$', '$4$', '$10$'],
    correctIndex: 2,
    explanation: '数直線で $-3$ から右へ7進むと、$4$ に着きます。',
    updatedAt: new Date().toISOString(),
  });
}

export function openMemoryBackend(): DevBackend {
  const { repositories, publishEdit } = createMemoryRepositories(loadContentSource());
  return {
    description: 'the in-memory stand-in (set DATABASE_URL to use PostgreSQL)',
    repositories,
    publishQuestion: () => publishEdit({ questions: [createSampleQuestion()] }),
  };
}

export async function openPostgresBackend(databaseUrl: string): Promise<DevBackend> {
  console.log('Importing the bank into PostgreSQL. The first import also renders the figures.');
  console.log(await importBank(databaseUrl));
  const database = connectDatabase(databaseUrl);
  return {
    description: 'PostgreSQL',
    repositories: createPostgresRepositories(database),
    async publishQuestion() {
      const { id, topicId, stem, choices, correctIndex, explanation } = createSampleQuestion();
      await database.$client.query(
        'INSERT INTO questions (id, topic_id, stem, choices, correct_index, explanation) VALUES ($1, $2, $3, $4, $5, $6)',
        [id, topicId, stem, choices, correctIndex, explanation],
      );
      await database.$client.query('INSERT INTO content_versions DEFAULT VALUES');
    },
  };
}
