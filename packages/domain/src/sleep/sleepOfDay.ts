import { lengthMs, overlaps, type Span } from '../activities/span';
import { sum } from '../lists';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { type LocalDay, midnightOf } from '../time/localDay';
import { type Moment, wallTimeOf } from '../time/moment';
import { joinSpans } from '../wearables/sample';
import { sleepEfficiencyPct, type SleepNight } from './sleepNight';

/** A night or a nap, as shown. */
export interface Sleep extends Pick<
  SleepNight,
  'date' | 'asleepMin' | 'inBedMin' | 'efficiencyPct' | 'awakenings'
> {
  bedtime?: Moment;
  waking?: Moment;
  /** Earliest first. A broken night has several. */
  parts: SleepNight[];
  /** Its parts and the overlapping copies that they hide, which go when it goes. */
  recordIds: string[];
}

export interface SleepOfDay {
  date: LocalDay;
  night?: Sleep;
  naps: Sleep[];
}

export const LONGEST_NAP_MS = 3 * HOUR_MS;
export const LONGEST_BREAK_MS = 3 * HOUR_MS;
const END_OF_MORNING_MIN = 10 * 60;

export const isTimed = (record: SleepNight): record is SleepNight & Span =>
  record.startAt !== undefined && record.endAt !== undefined;

const endOf = ({ endAt, utcOffsetMin = 0 }: SleepNight & Span): Moment => ({ at: endAt, utcOffsetMin });

const couldBeNight = (record: SleepNight): boolean =>
  !isTimed(record) ||
  lengthMs(record) >= LONGEST_NAP_MS ||
  wallTimeOf(endOf(record)) < midnightOf(record.date) + END_OF_MORNING_MIN * MINUTE_MS;

const areCopies = (first: SleepNight, second: SleepNight): boolean =>
  isTimed(first) && isTimed(second) ? overlaps(first, second) : couldBeNight(first) && couldBeNight(second);

/** The watch's record hides an imported one of the same time, and a longer one hides a shorter. */
function withoutCopies(records: readonly SleepNight[]): SleepNight[] {
  const imported = ({ importId }: SleepNight): number => Number(importId !== undefined);
  const lengthOf = (record: SleepNight): number =>
    isTimed(record) ? lengthMs(record) : record.asleepMin * MINUTE_MS;
  const ranked = [...records].sort(
    (a, b) => imported(a) - imported(b) || lengthOf(b) - lengthOf(a) || (a.id < b.id ? -1 : 1),
  );
  const kept: SleepNight[] = [];
  for (const record of ranked) if (!kept.some((other) => areCopies(record, other))) kept.push(record);
  return kept.sort((a, b) => (a.startAt ?? 0) - (b.startAt ?? 0));
}

function sleepOf(date: LocalDay, parts: SleepNight[], hidden: readonly SleepNight[]): Sleep {
  const total = (field: 'inBedMin' | 'awakenings'): number | undefined => {
    const known = parts.flatMap((part) => part[field] ?? []);
    return known.length === parts.length ? sum(known) : undefined;
  };
  const asleepMin = sum(parts.map((part) => part.asleepMin));
  const [inBedMin, awakenings] = [total('inBedMin'), total('awakenings')];
  const timed = parts.filter(isTimed);
  const [first, last] = [timed[0], timed.at(-1)];
  const copies = hidden.filter((copy) => parts.some((part) => areCopies(copy, part)));
  return {
    date,
    asleepMin,
    inBedMin,
    efficiencyPct: inBedMin === undefined ? undefined : sleepEfficiencyPct(asleepMin, inBedMin),
    awakenings: awakenings === undefined ? undefined : awakenings + parts.length - 1,
    bedtime: first && {
      at: first.startAt,
      utcOffsetMin: first.startUtcOffsetMin ?? endOf(first).utcOffsetMin,
    },
    waking: last && endOf(last),
    parts,
    recordIds: [...parts, ...copies].map(({ id }) => id),
  };
}

/** Of the sleep that ended on one day, the night is the longest stretch with those close to it. The rest are naps. */
export function sleepOfDay(date: LocalDay, records: readonly SleepNight[]): SleepOfDay {
  const own = records.filter((record) => record.date === date);
  const visible = withoutCopies(own);
  const hidden = own.filter((record) => !visible.includes(record));
  const candidates = visible.filter(couldBeNight);
  const [longest] = [...candidates].sort((a, b) => b.asleepMin - a.asleepMin);
  const whole = joinSpans(candidates.filter(isTimed), LONGEST_BREAK_MS).find(
    (span) => longest && isTimed(longest) && overlaps(span, longest),
  );
  const parts = candidates.filter(
    (record) => record === longest || (whole && isTimed(record) && overlaps(whole, record)),
  );
  return {
    date,
    night: longest && sleepOf(date, parts, hidden),
    naps: visible.filter((record) => !parts.includes(record)).map((nap) => sleepOf(date, [nap], hidden)),
  };
}
