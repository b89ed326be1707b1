import type { ContentKind, ContentVersion } from '@konin-biyori/api-contract';

/** `data` is null for a removed row. `publishedAt` is the time of the release that changed it. */
export type PublishedRow = {
  id: string;
  kind: ContentKind;
  data: object | null;
  publishedAt: string;
};

/** One consistent read. `totalRowCount` ignores `afterId` and `limit`. */
type PublishedChanges = {
  release: ContentVersion | undefined;
  rows: PublishedRow[];
  totalRowCount: number;
};

export type ContentRepository = {
  /** Finds the release numbered `version`, or the latest one. */
  findRelease: (version?: number) => Promise<ContentVersion | undefined>;
  /** Lists the rows changed after version `since`, in id order. `since` 0 omits removed rows. */
  listChanges: (since: number, afterId: string, limit: number) => Promise<PublishedChanges>;
  findImage: (name: string) => Promise<Buffer | undefined>;
};
