/** `items.toSorted(compare).slice(0, count)`, without sorting the many that miss the cut. */
export function firstInOrder<Item>(
  items: Item[],
  count: number,
  compare: (a: Item, b: Item) => number
): Item[] {
  let kept: Item[] = [];
  let cutOff: Item | undefined;
  for (const item of items) {
    if (cutOff !== undefined && compare(item, cutOff) >= 0) continue;
    if (kept.push(item) < 2 * count) continue;
    kept = kept.sort(compare).slice(0, count);
    cutOff = kept.at(-1);
  }
  return kept.sort(compare).slice(0, count);
}
