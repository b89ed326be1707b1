import { createHash } from 'node:crypto';

import { CONTENT_KINDS, type ContentRows, type ContentVersion } from '@konin-biyori/api-contract';
import type { ContentRepository, ContentSource, PublishedRow } from '@konin-biyori/backend';
import { sortBy } from 'es-toolkit';

export type ContentEdit = Partial<ContentRows> & { removedIds?: string[] };

export function createMemoryContent(source: ContentSource) {
  const releases: ContentVersion[] = [];
  const rowsById = new Map<string, PublishedRow & { version: number }>();

  /** The release id is a hash of the history, so a restart on unchanged files keeps it. */
  function publishEdit(edit: ContentEdit): void {
    const version = releases.length + 1;
    const publishedAt = new Date().toISOString();
    const releaseId = createHash('sha256')
      .update(JSON.stringify([releases.at(-1)?.releaseId, edit]))
      .digest('hex')
      .slice(0, 32);
    releases.push({ version, releaseId, publishedAt });
    for (const kind of CONTENT_KINDS) {
      for (const data of edit[kind] ?? []) {
        rowsById.set(data.id, { id: data.id, kind, data, version, publishedAt });
      }
    }
    for (const row of (edit.removedIds ?? []).flatMap((id) => rowsById.get(id) ?? [])) {
      rowsById.set(row.id, { ...row, data: null, version });
    }
  }
  publishEdit(source.rows);

  const repository: ContentRepository = {
    findRelease: async (version = releases.length) => releases[version - 1],

    async listChanges(since, afterId, limit) {
      const changedRows = [...rowsById.values()].filter(({ data, version }) =>
        since === 0 ? data !== null : version > since,
      );
      const rows = sortBy(
        changedRows.filter(({ id }) => id > afterId),
        ['id'],
      ).slice(0, limit);
      return { release: releases.at(-1), totalRowCount: changedRows.length, rows };
    },

    findImage: async (name) => source.imageLoaders.get(name)?.(),
  };
  return { repository, publishEdit };
}
