/**
 * When and where a write was made, by a hybrid logical clock. Stamps sort as text.
 * The first digit ranks a user's edit (1) above any automatic write (0), whatever their times.
 */
export type Stamp = string;

export type Author = 'user' | 'automatic';

export interface StampParts {
  author: Author;
  at: number;
  /** Breaks ties between phones. */
  node: string;
}

const TIME_DIGITS = 9;
const CLOCK_TOLERANCE_MS = 5000;

export const STAMP_PATTERN = /^[01][0-9a-z]{9}[\w-]{1,16}$/;

export const formatStamp = ({ author, at, node }: StampParts): Stamp =>
  `${author === 'user' ? 1 : 0}${at.toString(36).padStart(TIME_DIGITS, '0')}${node}`;

export const parseStamp = (stamp: Stamp): StampParts => ({
  author: stamp.startsWith('1') ? 'user' : 'automatic',
  at: parseInt(stamp.slice(1, 1 + TIME_DIGITS), 36),
  node: stamp.slice(1 + TIME_DIGITS),
});

/** A write is stamped later than the version it replaces, however wrong the phone's clock is. */
export const stampAfter = (previous: Stamp | undefined, parts: StampParts): Stamp =>
  formatStamp({ ...parts, at: Math.max(parts.at, previous === undefined ? 0 : parseStamp(previous).at + 1) });

/**
 * A stamp from the future would beat every edit until then, so the server stores none.
 * This gives the stamp to use in its place, or nothing where the stamp is sound.
 */
export function correctedStamp(stamp: Stamp, held: Stamp | undefined, now: number): Stamp | undefined {
  const parts = parseStamp(stamp);
  if (parts.at <= now + CLOCK_TOLERANCE_MS) return undefined;
  const corrected = stampAfter(held, { ...parts, at: now });
  return corrected < stamp ? corrected : undefined;
}
