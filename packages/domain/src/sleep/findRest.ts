import { lengthMs, overlaps, type Span, totalMs } from '../activities/span';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { joinSpans, MOVEMENT_EPOCH_S, type Sample } from '../wearables/sample';
import { LONGEST_NAP_MS } from './sleepOfDay';

export const EPOCH_MS = MOVEMENT_EPOCH_S * SECOND_MS;
export const LONGEST_RESTLESS_MS = HOUR_MS;

const BRIEF_STILL_MS = 3 * MINUTE_MS;
const BRIEF_STIR_MS = 5 * MINUTE_MS;
const LONG_STILL_MS = 10 * MINUTE_MS;
const LEAST_STILL_MS = 25 * MINUTE_MS;
const LEAST_STILL_SHARE_OF_NAP = 0.6;
/** No sleeper lies this long without stirring. */
const LIFELESS_MS = 3 * HOUR_MS;

function stillSpells(movement: readonly Sample[]): Span[] {
  const spells: Span[] = [];
  let spell = spells[0];
  for (const { at, value } of movement) {
    if (value > 0) continue;
    if (spell?.endAt === at) spell.endAt += EPOCH_MS;
    else spells.push((spell = { startAt: at, endAt: at + EPOCH_MS }));
  }
  return spells.filter((still) => lengthMs(still) >= BRIEF_STILL_MS);
}

/** The stretches that may hold sleep, and those in which the watch must have been off the wrist, whatever it believed. */
export function findRest(movement: readonly Sample[]): { rests: Span[]; lifeless: Span[] } {
  const spells = stillSpells(movement);
  const worn = spells.filter((spell) => lengthMs(spell) < LIFELESS_MS);
  const long = worn.filter((spell) => lengthMs(spell) >= LONG_STILL_MS);
  const cores = joinSpans(long, LONGEST_RESTLESS_MS).filter((core) => {
    const stillMs = totalMs(long.filter((spell) => overlaps(spell, core)));
    // Someone reading or watching a film is still now and then; someone napping is still most of the time.
    return (
      stillMs >= Math.max(LEAST_STILL_MS, LEAST_STILL_SHARE_OF_NAP * Math.min(lengthMs(core), LONGEST_NAP_MS))
    );
  });
  const widened = joinSpans([...cores, ...worn], BRIEF_STIR_MS).filter((span) =>
    cores.some((core) => overlaps(core, span)),
  );
  return {
    rests: joinSpans(widened, LONGEST_RESTLESS_MS),
    lifeless: spells.filter((spell) => lengthMs(spell) >= LIFELESS_MS),
  };
}
