/** Sorts by the first of each item's keys that differs, least first. */
export const rankedBy = (items, keysOf) =>
  items
    .map((item) => ({ item, keys: keysOf(item) }))
    .sort((one, other) => {
      const index = one.keys.findIndex((key, at) => key !== other.keys[at]);
      if (index < 0) return 0;
      return one.keys[index] < other.keys[index] ? -1 : 1;
    })
    .map(({ item }) => item);
