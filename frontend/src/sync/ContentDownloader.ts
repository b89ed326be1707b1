import {
  CONTENT_KINDS,
  contentRowSchemas,
  createContentRows,
  formatIssues,
} from '@konin-biyori/api-contract';
import { sumBy } from 'es-toolkit';

import type { ContentPage } from '@/api/content';
import type { ContentUpdate } from '@/storage/contentCache';
import type { ContentRelease } from '@/storage/ContentRelease';

import type { SyncContext } from './context';

function countRows(page: ContentPage): number {
  return page.removedIds.length + sumBy(CONTENT_KINDS, (kind) => page[kind].length);
}

/** Downloads the rows that changed. A retry continues after the last page that arrived. */
export class ContentDownloader {
  private pages: ContentPage[] = [];

  constructor(private readonly context: Pick<SyncContext, 'api' | 'services'>) {}

  /** Resolves to null when `current` is the server's release. */
  async download(
    current: ContentRelease | null,
    onProgress: (fraction: number) => void,
  ): Promise<ContentUpdate | null> {
    const { api } = this.context;
    const latest = await api.getContentVersion();
    if (latest.releaseId === current?.releaseId) return null;
    if (latest.version === 0) throw new Error('the server has published no content (version=0)');
    if (this.pages[0]?.releaseId !== latest.releaseId) this.pages = [];

    let page = this.pages.at(-1);
    while (page?.nextCursor !== null) {
      page = await api.getContentPage({
        since: current?.version ?? 0,
        releaseId: current?.releaseId,
        cursor: page?.nextCursor,
      });
      this.pages.push(page);
      onProgress(sumBy(this.pages, countRows) / Math.max(1, page.totalRowCount));
    }

    const { version, releaseId, isFullSnapshot } = page;
    const pages = this.pages.splice(0);
    return {
      version,
      releaseId,
      isFullSnapshot,
      rows: this.validateRows(pages),
      removedIds: pages.flatMap(({ removedIds }) => removedIds),
    };
  }

  /** An invalid row is skipped and logged. */
  private validateRows(pages: ContentPage[]) {
    return createContentRows((kind) =>
      pages
        .flatMap((page) => page[kind])
        .flatMap((row) => {
          const result = contentRowSchemas[kind].safeParse(row);
          if (result.success) return [result.data];
          const id = (row as { id?: string } | null)?.id;
          this.context.services.logWarning(
            `skipped an invalid row of ${kind} (id=${id}): ${formatIssues(result.error)}`,
          );
          return [];
        }),
    );
  }
}
