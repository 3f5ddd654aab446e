import { groupBy } from '@health/domain/lists';
import type { MeasurementType } from '@health/domain/readings/measurement';
import { type ReadingKind, readingKindOf } from '@health/domain/readings/readingKind';
import { MINUTE_MS } from '@health/domain/time/durations';
import { type Found, type FoundReading, only } from '../found';
import { pressureFault } from '../records/readingsOfRow';
import { joinSleepStages } from './joinSleepStages';

export type LeaveOut = (reason: string, row?: number) => void;

// A broken file can give every row the same time, and each would be compared with all the others.
const MOST_AT_ONE_TIME = 50;

const listValueTypes = ({ values }: FoundReading): MeasurementType[] =>
  Object.keys(values) as MeasurementType[];

const getReadingKind = (reading: FoundReading): ReadingKind =>
  readingKindOf(listValueTypes(reading)[0] ?? 'weight') ?? 'weight';

/** Two equal rows in one minute are two readings, unless they share a second or come from different apps. */
function isSameReading(first: FoundReading, second: FoundReading): boolean {
  const shared = listValueTypes(second).filter((type) => type in first.values);
  if (shared.some((type) => Math.abs((first.values[type] ?? 0) - (second.values[type] ?? 0)) > 0.01))
    return false;
  if (first.by !== second.by) return shared.length > 0;
  return Boolean(second.partial) || first.at % MINUTE_MS !== 0;
}

function joinReadings(readings: readonly FoundReading[], leaveOut: LeaveOut): FoundReading[] {
  return [...groupBy(readings, (reading) => `${getReadingKind(reading)}/${reading.at}`).values()].flatMap(
    (atOneTime) => {
      const joined: FoundReading[] = [];
      // The fullest go first, because they show which values belong together.
      for (const reading of atOneTime.sort((a, b) => listValueTypes(b).length - listValueTypes(a).length)) {
        const same = joined.slice(-MOST_AT_ONE_TIME).find((other) => isSameReading(other, reading));
        if (!same) joined.push({ ...reading });
        else {
          Object.assign(same, {
            values: { ...reading.values, ...same.values },
            basis: 'musclePct' in same.values ? same.basis : reading.basis,
            note: same.note ?? reading.note,
          });
          if (!reading.partial) leaveOut('The same reading is listed twice', reading.row);
        }
      }
      return joined.filter(({ values, row }) => {
        const fault = pressureFault(values);
        if (fault) leaveOut(fault, row);
        return !fault;
      });
    },
  );
}

/** Puts together what one file lists in pieces. It must be given all that the file has for a day. */
export function joinParts(found: readonly Found[], leaveOut: LeaveOut): Found[] {
  const readings = joinReadings(only('reading', found), leaveOut);
  const lackingPulse = groupBy(
    readings.filter(({ partial, values }) => partial && values.systolic && !values.pulse),
    ({ at }) => at,
  );
  const others = found.filter((item) => {
    if (item.is !== 'heartRate') return item.is !== 'reading' && item.is !== 'sleepStage';
    // A heart rate from the cuff's own app, at the time of its reading, is that reading's pulse.
    const reading = lackingPulse.get(item.at)?.find(({ by, values }) => by === item.by && !values.pulse);
    if (reading) reading.values = { ...reading.values, pulse: item.value };
    return !reading;
  });
  return others.concat(readings, joinSleepStages(only('sleepStage', found), leaveOut));
}
