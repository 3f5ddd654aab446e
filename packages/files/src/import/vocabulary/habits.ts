import type { DateOrder } from '../cells/writtenTime';
import type { Role } from './roles';
import { wordsOf } from './spelling';
import type { FileUnit } from './units';

/** What an app always does, but does not say in its files. */
export interface Habit {
  weightUnit?: FileUnit;
  dateOrder?: DateOrder;
  /** What a column called "value" holds. */
  value?: Role;
  /** 23:59:59 stands for "no time". */
  lastSecondIsNoTime?: true;
  /** Times carry no mark, and may be either UTC or local. */
  doubtfulClock?: true;
  /** The figures look like ours and are something else. */
  ignored?: true;
}

/** A table has a habit when it has all of these headings. */
const habits: readonly (Habit & { headings: string; json?: true })[] = [
  // openScale 2, Zepp Life and blood-pressure-monitor-fl write kilograms whatever they display.
  { headings: 'dateTime fat water muscle waist hip', weightUnit: 'kg' },
  { headings: 'fatRate bodyWaterRate', weightUnit: 'kg' },
  { headings: 'timestampUnixMs', weightUnit: 'kg' },
  // Samsung Health.
  { headings: 'start_time time_offset', weightUnit: 'kg', doubtfulClock: true },
  // Fitbit's archive is American for every account.
  { headings: 'logId weight date', json: true, weightUnit: 'lb' },
  { headings: 'logId date time', json: true, dateOrder: 'MDY', lastSecondIsNoTime: true },
  { headings: 'dateTime', json: true, dateOrder: 'MDY', doubtfulClock: true },
  { headings: 'dateTime date value error', json: true, value: 'restingHr' },
  // Fitbit's temperatures are those of the skin or the device.
  { headings: 'recorded_time temperature', ignored: true },
  { headings: 'timestamp temperature_celsius', ignored: true },
];

/** Drops the path before a JSON key or a Samsung heading, as in `value.bpm`. */
export const lastNameOf = (heading: string): string => heading.replace(/^(?:[a-z]\w+\.)+(?=[a-z]\w+$)/, '');

export function habitOf(headings: readonly string[], json: boolean): Habit {
  const keyOf = (heading: string): string => wordsOf(lastNameOf(heading)).join('');
  const present = new Set(headings.map(keyOf));
  return habits
    .filter(
      (habit) => (json || !habit.json) && habit.headings.split(' ').every((name) => present.has(keyOf(name))),
    )
    .reduce<Habit>((all, habit) => ({ ...all, ...habit }), {});
}
