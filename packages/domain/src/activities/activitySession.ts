import { array, boolean, type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, choiceField, idField, instantField, utcOffsetField } from '../entities/fields';
import { zoneFloorsPct } from '../heart/zones';
import { DAY_MS, SECOND_MS } from '../time/durations';
import { type LocalDay, localDayOf } from '../time/localDay';
import type { Moment } from '../time/moment';
import { lengthMs, overlapMs, spansOutside, type Span } from './span';

export const activityKinds = ['walk', 'run', 'cycle'] as const;

export type ActivityKind = (typeof activityKinds)[number];

export const activityLabels: Record<ActivityKind, string> = { walk: 'Walk', run: 'Run', cycle: 'Cycle' };

/** A session ends by itself after this long, which bounds its route and every query for overlaps. */
export const MAX_SESSION_MS = DAY_MS;

export const MAX_PAUSES = 1000;

const secondsField = boundedField(0, MAX_SESSION_MS / SECOND_MS);

const spanFields = { startAt: instantField.required(), endAt: instantField.required() };

export const placeInTimeFields = {
  ...spanFields,
  utcOffsetMin: utcOffsetField.required(),
  detectedBy: choiceField(['auto', 'manual']).required(),
};

const schema = object({
  id: idField.required(),
  kind: choiceField(activityKinds).required(),
  /** The user changed the kind afterwards. */
  kindEdited: boolean(),
  ...placeInTimeFields,
  pauses: array(object(spanFields).required()).max(MAX_PAUSES),
  /** Leaves out pauses. */
  durationS: secondsField.required(),
  /** Includes the resting burn of that time. Only an imported session may lack it. */
  kcal: boundedField(0, 1_000_000),
  /** The weight and maximum rate behind the figures, kept so that every phone works out the same ones. */
  weightKg: boundedField(0, 1_000_000),
  maxHr: boundedField(0, 300),
  distanceM: boundedField(0, 10_000_000),
  /** Leaves out pauses and stops. Only a route gives it. */
  movingS: secondsField,
  /** Unpaused time before the first fix, after the last or across a jump. Set only with a route. */
  untrackedS: secondsField,
  steps: boundedField(0, 1_000_000),
  avgHr: boundedField(0, 300),
  zoneSeconds: array(secondsField.required()).min(zoneFloorsPct.length).max(zoneFloorsPct.length).required(),
  importId: idField,
});

/** Its route is a record of its own with the same id, so that lists and totals never read one. */
export type ActivitySession = InferType<typeof schema>;

type Placed = Pick<ActivitySession, 'startAt' | 'endAt' | 'utcOffsetMin'>;

export const momentStarted = ({ startAt, utcOffsetMin }: Placed): Moment => ({ at: startAt, utcOffsetMin });

export const momentEnded = ({ endAt, utcOffsetMin }: Placed): Moment => ({ at: endAt, utcOffsetMin });

export const dayStarted = (session: Placed): LocalDay => localDayOf(momentStarted(session));

export const daysTouched = (session: Placed): LocalDay[] => [
  ...new Set([dayStarted(session), localDayOf(momentEnded(session))]),
];

/** The stretches between its pauses. */
export const activeSpansOf = (session: Span & { pauses?: readonly Span[] }): Span[] =>
  spansOutside(session, session.pauses ?? []);

/** An import of a workout that the app also recorded stays out of sight. */
export function withoutImportedTwins(sessions: readonly ActivitySession[]): ActivitySession[] {
  const recorded = sessions.filter(({ importId }) => !importId);
  return sessions.filter(
    (session) =>
      !session.importId || recorded.every((own) => overlapMs(own, session) <= lengthMs(session) / 2),
  );
}

export const activitySessions: Entity<ActivitySession> = {
  name: 'activitySessions',
  schema,
  columnsOf: (session) => ({ startAt: session.startAt, day: dayStarted(session) }),
  indexes: [['startAt'], ['day']],
  daysOf: daysTouched,
};
