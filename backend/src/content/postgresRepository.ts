import { and, desc, eq, gt, isNotNull } from 'drizzle-orm';

import type { ContentRepository } from './repository';
import { contentVersions, images, publishedContent } from './tables';
import type { Database, Transaction } from '../database/connection';

async function selectRelease(executor: Database | Transaction, version?: number) {
  const [release] = await executor
    .select()
    .from(contentVersions)
    .where(version === undefined ? undefined : eq(contentVersions.version, version))
    .orderBy(desc(contentVersions.version))
    .limit(1);
  return release;
}

export function createPostgresContentRepository(database: Database): ContentRepository {
  return {
    findRelease: (version) => selectRelease(database, version),

    listChanges: (since, afterId, limit) =>
      database.transaction(
        async (transaction) => {
          const { id, kind, data, version } = publishedContent;
          const isChanged = since === 0 ? isNotNull(data) : gt(version, since);
          return {
            release: await selectRelease(transaction),
            totalRowCount: await transaction.$count(publishedContent, isChanged),
            rows: await transaction
              .select({ id, kind, data, publishedAt: contentVersions.publishedAt })
              .from(publishedContent)
              .innerJoin(contentVersions, eq(contentVersions.version, version))
              .where(and(isChanged, gt(id, afterId)))
              .orderBy(id)
              .limit(limit),
          };
        },
        { isolationLevel: 'repeatable read' },
      ),

    async findImage(name) {
      const [image] = await database.select().from(images).where(eq(images.name, name));
      return image?.data;
    },
  };
}
