import { groupBy } from '@health/domain/lists';
import { DAY_MS } from '@health/domain/time/durations';
import type { Moment } from '@health/domain/time/moment';

export interface Comparison<Item> {
  momentOf(item: Item): Moment;
  isSame(found: Item, held: Item): boolean;
}

/**
 * Compares each file with the account and with the files before it, never with itself.
 * One held item answers for one item of a file, so two equal helpings are both kept, and neither twice.
 */
export function withoutDuplicates<Item>(
  files: readonly (readonly Item[])[],
  held: readonly Item[],
  { momentOf, isSame }: Comparison<Item>,
  count: (item: Item, isNew: boolean) => void,
): Item[] {
  const dayOf = (item: Item): number => Math.floor(momentOf(item).at / DAY_MS);
  const known: Map<number, Item[]> = groupBy(held, dayOf);
  return files.flatMap((file) => {
    const answered = new Set<Item>();
    function claim(item: Item, withinMs: number): boolean {
      const { at } = momentOf(item);
      const twin = [0, -1, 1]
        .flatMap((shift) => known.get(dayOf(item) + shift) ?? [])
        .find(
          (other) =>
            Math.abs(momentOf(other).at - at) <= withinMs && !answered.has(other) && isSame(item, other),
        );
      if (twin) answered.add(twin);
      return twin !== undefined;
    }
    // Exact times go first, so that an item with no time cannot take another's twin.
    const fresh = new Set(file.filter((item) => !claim(item, 0)).filter((item) => !claim(item, Infinity)));
    for (const item of file) count(item, fresh.has(item));
    for (const [day, items] of groupBy(fresh, dayOf)) known.set(day, (known.get(day) ?? []).concat(items));
    return [...fresh];
  });
}
