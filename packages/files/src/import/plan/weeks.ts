import { DAY_MS, HOUR_MS } from '@health/domain/time/durations';
import { wallTimeOf } from '@health/domain/time/moment';
import { spreadSteps } from '@health/domain/wearables/stepMinutes';
import type { ParsedRecord } from '../parsedRecord';

// Shifts the day boundary to 18:00, so that the stages of one night share a partition.
const SLEEP_DAY_SHIFT_MS = 6 * HOUR_MS;

/** Returns the partition key of `record`. Files are unordered, so records are staged and processed by week. */
export const getWeekIndex = (record: ParsedRecord): number =>
  Math.floor((wallTimeOf(record) + (record.is === 'sleepStage' ? SLEEP_DAY_SHIFT_MS : 0)) / (7 * DAY_MS));

/** Splits a step interval that crosses a week boundary into minutes, so that each partition is complete. */
export function splitAtWeekBoundary(record: ParsedRecord): ParsedRecord | ParsedRecord[] {
  if (record.is !== 'steps' || getWeekIndex(record) >= getWeekIndex({ ...record, at: record.endAt }))
    return record;
  return spreadSteps(record, record.endAt, record.value).map((minute) => ({
    ...record,
    ...minute,
    endAt: minute.at,
  }));
}
