import { generateNKeysBetween } from "fractional-indexing";

interface Ordered {
  id: string;
  orderKey: string;
}

/** Compares by code unit, as SQLite does; `localeCompare` would misorder fractional keys. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function createKeysAfter(lastKey: string | null, keyCount: number): string[] {
  return generateNKeysBetween(lastKey, null, keyCount);
}

/**
 * Returns the new keys that put row `id` at `index` among `siblings`, which are sorted and exclude it.
 * Two devices can generate equal keys, and no key fits between those, so such followers get new keys too.
 */
export function computeMoveKeys(siblings: readonly Ordered[], id: string, index: number): Ordered[] {
  const previousKey = siblings[index - 1]?.orderKey ?? null;
  const followers = siblings.slice(index);
  const tiedIds = followers.filter((row) => row.orderKey === previousKey).map((row) => row.id);
  const nextKey = followers[tiedIds.length]?.orderKey ?? null;
  const keys = generateNKeysBetween(previousKey, nextKey, tiedIds.length + 1);
  return [id, ...tiedIds].map((rowId, keyIndex) => ({ id: rowId, orderKey: keys[keyIndex] }));
}
