import { groupBy } from '@health/domain/lists';
import { DAY_MS } from '@health/domain/time/durations';
import type { Moment } from '@health/domain/time/moment';

export interface Comparison<Item> {
  getMoment(item: Item): Moment;
  isSame(imported: Item, existing: Item): boolean;
}

/**
 * Compares each file with `existing` and with earlier files, never with itself. Each existing item matches at
 * most one item per file, so two identical rows are both imported, and only once.
 */
export function removeDuplicates<Item>(
  files: readonly (readonly Item[])[],
  existing: readonly Item[],
  { getMoment, isSame }: Comparison<Item>,
  countItem: (item: Item, isNew: boolean) => void,
): Item[] {
  const getDayIndex = (item: Item): number => Math.floor(getMoment(item).at / DAY_MS);
  const itemsByDay: Map<number, Item[]> = groupBy(existing, getDayIndex);
  return files.flatMap((file) => {
    const matchedItems = new Set<Item>();
    function matchDuplicate(item: Item, toleranceMs: number): boolean {
      const { at } = getMoment(item);
      const duplicate = [0, -1, 1]
        .flatMap((shift) => itemsByDay.get(getDayIndex(item) + shift) ?? [])
        .find(
          (other) =>
            Math.abs(getMoment(other).at - at) <= toleranceMs &&
            !matchedItems.has(other) &&
            isSame(item, other),
        );
      if (duplicate) matchedItems.add(duplicate);
      return duplicate !== undefined;
    }
    // Matches exact timestamps first, so that a date-only item cannot consume another item's match.
    const newItems = new Set(
      file.filter((item) => !matchDuplicate(item, 0)).filter((item) => !matchDuplicate(item, Infinity)),
    );
    for (const item of file) countItem(item, newItems.has(item));
    for (const [day, items] of groupBy(newItems, getDayIndex))
      itemsByDay.set(day, (itemsByDay.get(day) ?? []).concat(items));
    return [...newItems];
  });
}
