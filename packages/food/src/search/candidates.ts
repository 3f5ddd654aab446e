import { EXACT, type QueryWord } from './queryWords';
import type { Shelf } from './shelf';

// Shelves are sorted commonest first, so a keystroke need only score the start of a long list.
const MAX_WHOLE_WORD = 100;
const MAX_OTHER = 60;

/** Bit n of a food's mask is set where it has word n. */
function masksOf(words: readonly QueryWord[], { ids, terms }: Shelf): Record<'any' | 'whole', Uint32Array> {
  const any = new Uint32Array(ids.length);
  const whole = new Uint32Array(ids.length);
  words.forEach(({ matches }, n) => {
    const mark = (masks: Uint32Array, positions: readonly number[]): void =>
      positions.forEach((position) => (masks[position] = (masks[position] ?? 0) | (1 << n)));
    matches.forEach((quality, term) => {
      const positions = terms.get(term) ?? [];
      mark(any, positions);
      if (quality === EXACT) mark(whole, positions);
    });
  });
  return { any, whole };
}

/** Positions of the foods worth scoring: those with every required word, or all but one if `oneMayMiss`. */
export function candidatesFor(
  words: readonly QueryWord[],
  shelf: Shelf,
  habits: ReadonlyMap<string, number>,
  oneMayMiss: boolean,
): number[] {
  const required = words.filter((word) => word.required);
  const { any, whole } = masksOf(required, shelf);
  const everyWord = 2 ** required.length - 1;
  const room = { whole: MAX_WHOLE_WORD, other: MAX_OTHER };
  const positions: number[] = [];
  for (let position = 0, count = any.length; position < count; position++) {
    const found = any[position];
    if (!found) continue;
    const missing = everyWord - found;
    const missesSeveral = (missing & (missing - 1)) !== 0;
    if (oneMayMiss ? missesSeveral : missing !== 0) continue;
    const hasRoom = (whole[position] === found ? room.whole-- : room.other--) > 0;
    if (hasRoom || habits.has(shelf.ids[position] ?? '')) positions.push(position);
  }
  return positions;
}
