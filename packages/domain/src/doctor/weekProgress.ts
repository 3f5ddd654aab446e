import type { Reading } from '../readings/reading';
import { groupIntoSittings } from '../readings/sitting';
import { MINUTE_MS } from '../time/durations';
import { daysIn } from '../time/localDay';
import { daysOfHomeWeek, type HomeWeek } from './homeWeek';
import { isSameSlot, type PartOfDay, partsOfDay, type Slot, slotOf } from './partOfDay';
import { type Average, averageOf, hasBothPressures } from './pressureAverage';

// The schedule and the least that counts: J Clin Hypertens 2018;20:1116, table 3.
export const READINGS_PER_SLOT = 2;
export const leastForResult = { days: 4, readings: 12 };
export const restBeforeMs = { first: 5 * MINUTE_MS, second: MINUTE_MS };

export interface FilledSlot extends Slot {
  /** The first two, so that measuring until the number pleases changes nothing. */
  readings: Reading[];
}

export type WeekResult = { overall: Average } & Partial<Record<PartOfDay, Average>>;

export interface WeekProgress {
  week: HomeWeek;
  /** Fourteen, in order. */
  slots: FilledSlot[];
  daysMeasured: number;
  /** Readings after day one. */
  counted: number;
  /** Absent while there are too few. */
  result?: WeekResult;
}

export const isFull = ({ readings }: FilledSlot): boolean => readings.length === READINGS_PER_SLOT;

export const readingsIn = (slots: readonly FilledSlot[]): Reading[] =>
  slots.flatMap(({ readings }) => readings);

export function progressOf(week: HomeWeek, pressures: readonly Reading[]): WeekProgress {
  const sittings = groupIntoSittings(pressures.filter(hasBothPressures)).map((sitting) => ({
    slot: slotOf(sitting),
    readings: sitting.readings,
  }));
  const slots = daysIn(daysOfHomeWeek(week)).flatMap((day) =>
    partsOfDay.map((part) => ({
      day,
      part,
      readings: sittings
        .flatMap(({ slot, readings }) => (isSameSlot(slot, { day, part }) ? readings : []))
        .slice(0, READINGS_PER_SLOT),
    })),
  );

  const afterDayOne = slots.filter(({ day }) => day !== week.startDay);
  const overall = averageOf(readingsIn(afterDayOne));
  const [morning, evening] = partsOfDay.map((wanted) =>
    averageOf(readingsIn(afterDayOne.filter(({ part }) => part === wanted))),
  );
  const daysMeasured = new Set(slots.flatMap(({ day, readings }) => readings.map(() => day))).size;
  const enough = overall && overall.count >= leastForResult.readings && daysMeasured >= leastForResult.days;
  return {
    week,
    slots,
    daysMeasured,
    counted: overall?.count ?? 0,
    result: enough ? { overall, morning, evening } : undefined,
  };
}
