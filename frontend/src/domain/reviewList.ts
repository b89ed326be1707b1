import type { Catalog, CatalogSubject, ItemLocation } from './catalog';
import type { ProgressSummary } from './progressSummary';

export type ReviewListName = 'wrong' | 'bookmarks';
export type ReviewEntry = ItemLocation & { itemId: string; time: number };

/** Lists the published, unlocked items of a review list, newest first. */
export function listReviewEntries(
  listName: ReviewListName,
  { answers, bookmarks }: ProgressSummary,
  catalog: Catalog,
  canOpen: (subject: CatalogSubject) => boolean,
): ReviewEntry[] {
  const entries: ReviewEntry[] = [];
  function addEntry(itemId: string, time: number) {
    const location = catalog.locate(itemId);
    if (location && canOpen(location.subject)) {
      entries.push({ subject: location.subject, topic: location.topic, itemId, time });
    }
  }

  if (listName === 'wrong') {
    for (const [itemId, answer] of answers) {
      if (!answer.lastCorrect) addEntry(itemId, answer.answeredAt);
    }
  } else {
    for (const [itemId, bookmark] of bookmarks) {
      if (bookmark.bookmarked) addEntry(itemId, bookmark.updatedAt);
    }
  }
  return entries.sort((first, second) => second.time - first.time);
}
