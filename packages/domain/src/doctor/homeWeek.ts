import { type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, dayField, idField } from '../entities/fields';
import { addDays, type DayRange } from '../time/localDay';

export const HOME_WEEK_DAYS = 7;

const minuteField = boundedField(0, 24 * 60 - 1).integer();

const schema = object({
  id: idField.required(),
  startDay: dayField.required(),
  /** Reminder times, in minutes after local midnight. Absent where the user wants none. */
  morningMinute: minuteField,
  eveningMinute: minuteField,
});

/** A week of home blood pressures. It holds no readings: every pressure taken on its days counts. */
export type HomeWeek = InferType<typeof schema>;

export const homeWeeks: Entity<HomeWeek> = {
  name: 'homeWeeks',
  schema,
  columnsOf: ({ startDay }) => ({ day: startDay }),
  indexes: [['day']],
};

export const daysOfHomeWeek = ({ startDay }: Pick<HomeWeek, 'startDay'>): DayRange => ({
  from: startDay,
  until: addDays(startDay, HOME_WEEK_DAYS),
});
