import { connectDatabase, importContent, migrateDatabase } from '@konin-biyori/backend';

import { loadContentSource } from './loadContentSource';

/** Migrates the database, imports the reviewed bank, and returns a report. */
export async function importBank(databaseUrl: string): Promise<string> {
  await migrateDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl);
  try {
    const { writtenCount, deletedCount, keptIds, isPublished } = await importContent(
      database,
      loadContentSource(),
    );
    return [
      ...keptIds.map((id) => `Kept the editor's version of ${id}`),
      `Imported the bank: ${writtenCount} row(s) written, ${deletedCount} deleted, ${isPublished ? 'published' : 'nothing to publish'}`,
    ].join('\n');
  } finally {
    await database.$client.end();
  }
}
