import type { ItemState } from '@konin-biyori/api-contract';

/** The answer fields follow the newer `updatedAt`, and the bookmark the newer `bookmarkUpdatedAt`. */
function mergeItemState(stored: ItemState, incoming: ItemState): ItemState {
  const isBookmarkNewer = (incoming.bookmarkUpdatedAt ?? '') > (stored.bookmarkUpdatedAt ?? '');
  const { bookmarked, bookmarkUpdatedAt } = isBookmarkNewer ? incoming : stored;
  return {
    ...(incoming.updatedAt > stored.updatedAt ? incoming : stored),
    bookmarked,
    bookmarkUpdatedAt,
  };
}

/** Returns one state per item, leaving out whatever is not newer than `resetAt`. */
export function mergeItemStates(
  storedStates: ItemState[],
  incomingStates: ItemState[],
  resetAt: string | null,
): ItemState[] {
  const isAfterReset = (timestamp: string | null) =>
    resetAt === null || (timestamp ?? '') > resetAt;
  const statesByItemId = new Map(storedStates.map((state) => [state.itemId, state]));
  for (const state of incomingStates) {
    if (!isAfterReset(state.updatedAt) && !isAfterReset(state.bookmarkUpdatedAt)) continue;
    const incoming = isAfterReset(state.bookmarkUpdatedAt)
      ? state
      : { ...state, bookmarked: false, bookmarkUpdatedAt: null };
    const stored = statesByItemId.get(state.itemId);
    statesByItemId.set(state.itemId, stored ? mergeItemState(stored, incoming) : incoming);
  }
  return [...statesByItemId.values()];
}
