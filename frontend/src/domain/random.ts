/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** A linear congruential generator seeded with the FNV-1a hash of `seed`. */
export function createSeededRandom(seed: string): RandomSource {
  let state = 2_166_136_261;
  for (const character of seed) state = Math.imul(state ^ character.charCodeAt(0), 16_777_619);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

export function shuffleItems<Item>(items: readonly Item[], getRandom: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
